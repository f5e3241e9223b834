import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { lengthenPlaceNames, LONG_STREET_NAME } from '../../support/longNames.js';
import { movePhone, pressControl, setAirplaneMode, waitForText } from '../../support/phone.js';
import { saveOfflineState, stallRequests } from '../../support/queryStates.js';
import { seedStreetActivity } from '../../support/streetActivity.js';

const OPTIONS_URL = '**/parking-options?*';

async function captureListStates({ mapCenter, savePhoneScreen }, page) {
  await page.route(OPTIONS_URL, () => {});
  await pressControl(page, '1 h', 'radio');
  await savePhoneScreen(page, 'options-loading');

  await page.route(OPTIONS_URL, (route) => route.abort());
  await pressControl(page, '3 h', 'radio');
  await waitForText(page, "Couldn't load this");
  await savePhoneScreen(page, 'options-error');
  await page.unroute(OPTIONS_URL);

  await movePhone(page, offsetPosition(mapCenter, 9000, 0));
  await pressControl(page, '4 h', 'radio');
  await waitForText(page, 'No parking found nearby');
  await savePhoneScreen(page, 'options-empty');

  await movePhone(page, mapCenter);
  await setAirplaneMode(page, true);
  await pressControl(page, '2 h', 'radio');
  await savePhoneScreen(page, 'options-offline-uncached');
  await lengthenPlaceNames(page);
  await setAirplaneMode(page, false);
  await waitForText(page, LONG_STREET_NAME);
  await savePhoneScreen(page, 'options-long-names');
}

async function captureTrip({ createUser, savePhoneScreen }, page, [firstReport, secondReport]) {
  await pressControl(page, 'Go to best free spot');
  await waitForText(page, 'End');
  await savePhoneScreen(page, 'trip');

  for (const driver of [await createUser(), await createUser()]) {
    await driver.post(`/reports/${firstReport.id}/outcomes`, firstReport);
  }
  await page.getByRole('button', { name: /^Next option/ }).waitFor();
  await savePhoneScreen(page, 'trip-spot-gone');

  await pressControl(page, /^Next option/);
  await movePhone(page, { lat: secondReport.lat, lng: secondReport.lng });
  await waitForText(page, 'Did you find a space?');
  await savePhoneScreen(page, 'trip-arrived');

  await page.route(OPTIONS_URL, (route) => route.abort());
  await stallRequests(page, OPTIONS_URL, async () => {
    await pressControl(page, 'Already taken');
    await savePhoneScreen(page, 'next-option-loading');
  });
  await waitForText(page, "We can't reach Curbloop");
  await savePhoneScreen(page, 'next-option-error');
}

export async function captureScene(scene) {
  const { createUser, openPhone, savePhoneScreen } = scene;
  const reports = await seedStreetActivity(scene);
  const page = await openPhone({ user: await createUser({ initialPoints: 15 }) });

  await pressControl(page, 'Find parking');
  await waitForText(page, 'Go to best free spot');
  await savePhoneScreen(page, 'options');
  await saveOfflineState(page, savePhoneScreen, 'options');
  await savePhoneScreen(page, 'options-end', { isScrolledToEnd: true });

  await captureListStates(scene, page);
  await captureTrip(scene, page, reports);
  await page.close();

  const pageWithoutLocation = await openPhone({ user: await createUser(), permission: 'blocked' });
  await pressControl(pageWithoutLocation, 'Find parking');
  await savePhoneScreen(pageWithoutLocation, 'options-location-off');
}
