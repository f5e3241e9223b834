import { lengthenPlaceNames, LONG_PLACE_NAME } from '../../support/longNames.js';
import { pressControl, setAirplaneMode, waitForText } from '../../support/phone.js';

export async function captureScene({ createUser, openPhone, savePhoneScreen }) {
  const page = await openPhone({ user: await createUser() });
  const searchField = page.getByLabel('Where are you going?');
  await pressControl(page, 'Search for an address');
  await savePhoneScreen(page, 'empty');

  // A request that the handler does not answer stays pending.
  await page.route('**/geocode?query=Oak*', () => {});
  await searchField.fill('Oak');
  await page.getByLabel('Searching').waitFor();
  await savePhoneScreen(page, 'loading');

  await searchField.fill('ma');
  await waitForText(page, 'Maple Street');
  await savePhoneScreen(page, 'suggestions');

  await searchField.fill('9999 Maple St');
  await waitForText(page, 'House number not found');
  await savePhoneScreen(page, 'unknown-number');

  await searchField.fill('qqqq');
  await waitForText(page, 'No matches');
  await savePhoneScreen(page, 'no-matches');

  await lengthenPlaceNames(page);
  await searchField.fill('sta');
  await waitForText(page, LONG_PLACE_NAME);
  await savePhoneScreen(page, 'long-names');
  await page.getByText(LONG_PLACE_NAME).first().click();
  await pressControl(page, /^Destination/);
  await savePhoneScreen(page, 'recent');

  await page.route('**/geocode?*', (route) => route.abort());
  await searchField.fill('Central');
  await waitForText(page, 'Search again');
  await savePhoneScreen(page, 'error');

  await setAirplaneMode(page, true);
  await searchField.fill('Central Station');
  await waitForText(page, 'Reconnect to search');
  await savePhoneScreen(page, 'offline');
}
