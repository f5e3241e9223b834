import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { movePhone, pressControl, setAirplaneMode, waitForText } from '../../support/phone.js';
import { seedStreetActivity } from '../../support/streetActivity.js';

const MAP_URL = '**/map?*';

async function captureSheets({ savePhoneScreen, mapCenter }, page) {
  const markerLabels = {
    'report-details': 'Empty spot report',
    'car-park': 'Central Station Parking',
    zone: 'Zone: Spaces free',
  };
  for (const [name, label] of Object.entries(markerLabels)) {
    await page.getByRole('button', { name: label }).first().dispatchEvent('click');
    await savePhoneScreen(page, name);
    await pressControl(page, 'Close');
  }

  await movePhone(page, { ...mapCenter, speedMetersPerSecond: 10 });
  await pressControl(page, 'Report');
  await savePhoneScreen(page, 'report');
  await pressControl(page, 'Post report');
  await savePhoneScreen(page, 'speed-check');
  await pressControl(page, "I'm not the driver");
  await waitForText(page, 'Report posted');
  await savePhoneScreen(page, 'report-posted');
  await page.getByText('Report posted').waitFor({ state: 'detached' });
}

async function captureSearch({ savePhoneScreen }, page) {
  await pressControl(page, 'Search for an address');
  await page.getByLabel('Where are you going?').fill('qqqq');
  await waitForText(page, 'No matches');
  await savePhoneScreen(page, 'search-empty');
  await page.getByLabel('Where are you going?').fill('sta');
  await waitForText(page, 'Central Station');
  await savePhoneScreen(page, 'search');
  await pressControl(page, /^Central Station,/);
  await savePhoneScreen(page, 'location-denied');
  await pressControl(page, 'Destination: Central Station');
  await savePhoneScreen(page, 'search-recent');
}

async function captureLoadStates({ savePhoneScreen, mapCenter }, page) {
  await page.route(MAP_URL, () => {});
  await movePhone(page, offsetPosition(mapCenter, 1000, 270));
  await savePhoneScreen(page, 'loading');

  await page.route(MAP_URL, (route) => route.abort());
  await movePhone(page, offsetPosition(mapCenter, 1000, 90));
  await waitForText(page, "Can't reach Curbloop");
  await savePhoneScreen(page, 'error');
}

export async function captureScene(scene) {
  const { createUser, openPhone, savePhoneScreen } = scene;
  await seedStreetActivity(scene);

  const page = await openPhone({ user: await createUser({ initialPoints: 45 }) });
  await page.getByLabel('Empty spot report').first().waitFor();
  await savePhoneScreen(page, 'map');
  await captureSheets(scene, page);
  await setAirplaneMode(page, true);
  await savePhoneScreen(page, 'offline');
  await setAirplaneMode(page, false);
  await captureLoadStates(scene, page);
  await page.close();

  await captureSearch(scene, await openPhone({ user: await createUser(), permission: 'blocked' }));
}
