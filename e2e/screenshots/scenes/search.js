import { pressControl, setAirplaneMode, waitForText } from '../../support/phone.js';

export async function captureScene({ createUser, openPhone, savePhoneScreen }) {
  const page = await openPhone({ user: await createUser() });
  const searchField = page.getByLabel('Where are you going?');
  await pressControl(page, 'Search for an address');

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

  await page.route('**/geocode?*', (route) => route.abort());
  await searchField.fill('Central');
  await waitForText(page, 'Search again');
  await savePhoneScreen(page, 'error');

  await setAirplaneMode(page, true);
  await searchField.fill('Central Station');
  await waitForText(page, 'Reconnect to search');
  await savePhoneScreen(page, 'offline');
}
