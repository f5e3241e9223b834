import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { lengthenPlaceNames, LONG_PLACE_NAME } from '../../support/longNames.js';
import {
  movePhone,
  PHONE_SIZES,
  pressControl,
  setPhoneSize,
  waitForText,
} from '../../support/phone.js';
import { saveOfflineState, stallRequests } from '../../support/queryStates.js';
import { seedStreetActivity } from '../../support/streetActivity.js';

const MAP_URL = '**/map?*';

async function captureSheets({ savePhoneScreen }, page, markerLabels) {
  for (const [name, label] of Object.entries(markerLabels)) {
    await page.getByRole('button', { name: label }).first().dispatchEvent('click');
    await savePhoneScreen(page, name);
    await pressControl(page, 'Close');
  }
}

async function captureLayerChips({ savePhoneScreen }, page) {
  // Only the smaller phone has the button that reveals the chips.
  await setPhoneSize(page, PHONE_SIZES[0]);
  await pressControl(page, 'Choose map layers');
  await pressControl(page, 'Reports', 'checkbox');
  await savePhoneScreen(page, 'layers');
}

async function captureLoadStates({ savePhoneScreen, mapCenter }, page) {
  await stallRequests(page, MAP_URL, async () => {
    await movePhone(page, offsetPosition(mapCenter, 1000, 270));
    await savePhoneScreen(page, 'loading');
  });

  await page.route(MAP_URL, (route) => route.abort());
  await movePhone(page, offsetPosition(mapCenter, 1000, 90));
  await waitForText(page, "Can't reach Curbloop");
  await savePhoneScreen(page, 'error');
}

async function captureWithoutLocation(scene) {
  const { createUser, openPhone, savePhoneScreen } = scene;
  const page = await openPhone({ user: await createUser(), permission: 'blocked' });
  await lengthenPlaceNames(page);
  await page.reload();
  await waitForText(page, 'Location is off');
  await savePhoneScreen(page, 'location-denied');
  await pressControl(page, 'Search for an address');
  await page.getByLabel('Where are you going?').fill('Central Station Parking');
  await page.getByText(LONG_PLACE_NAME).first().click();
  await savePhoneScreen(page, 'destination-long-names');
  await captureSheets(scene, page, { 'car-park-long-names': new RegExp(`^${LONG_PLACE_NAME}`) });
}

export async function captureScene(scene) {
  const { createUser, openPhone, savePhoneScreen } = scene;
  const page = await openPhone({ user: await createUser({ initialPoints: 45 }) });
  await waitForText(page, 'No recent reports');
  await savePhoneScreen(page, 'empty');

  await seedStreetActivity(scene);
  await page.getByLabel('Empty spot report').first().waitFor();
  await savePhoneScreen(page, 'map');
  await captureSheets(scene, page, {
    'report-details': 'Empty spot report',
    'car-park': 'Central Station Parking',
    zone: 'Zone: Spaces free',
  });
  await saveOfflineState(page, savePhoneScreen, 'map');
  await captureLayerChips(scene, page);
  await captureLoadStates(scene, page);
  await page.close();

  await captureWithoutLocation(scene);
}
