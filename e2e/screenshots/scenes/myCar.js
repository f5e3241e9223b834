import { postParkingInfo } from '@curbloop/dev/fixtures/community.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { lengthenPlaceNames, LONG_NOTE } from '../../support/longNames.js';
import {
  movePhone,
  pressBack,
  pressControl,
  setAirplaneMode,
  waitForText,
} from '../../support/phone.js';
import { stallRequests } from '../../support/queryStates.js';

async function captureNearbyInfo({ mapCenter, createUser, savePhoneScreen }, page) {
  function saveScreenEnd(name) {
    return savePhoneScreen(page, name, { isScrolledToEnd: true });
  }

  await page.route('**/map?*', (route) => route.abort());
  await stallRequests(page, '**/map?*', async () => {
    await pressControl(page, 'I parked here');
    await saveScreenEnd('info-loading');
  });
  await waitForText(page, "We can't reach Curbloop");
  await saveScreenEnd('info-error');
  await page.unroute('**/map?*');

  await setAirplaneMode(page, true);
  await pressControl(page, 'Retry');
  await saveScreenEnd('info-offline');
  await setAirplaneMode(page, false);
  await waitForText(page, 'Nobody has added');
  await saveScreenEnd('info-empty');

  await postParkingInfo(await createUser(), {
    ...mapCenter,
    text: ''.padEnd(500, `${LONG_NOTE} `),
  });
  await page.reload();
  await pressControl(page, 'My car');
  await waitForText(page, LONG_NOTE);
  await saveScreenEnd('info-long-names');
}

export async function captureScene(scene) {
  const { mapCenter, createUser, openPhone, savePhoneScreen } = scene;
  const page = await openPhone({ user: await createUser() });
  await pressControl(page, 'My car');
  await savePhoneScreen(page, 'save');
  await captureNearbyInfo(scene, page);

  await pressBack(page);
  await movePhone(page, offsetPosition(mapCenter, 150, 120));
  await savePhoneScreen(page, 'map');
  await pressControl(page, 'My car');
  await savePhoneScreen(page, 'details');

  await lengthenPlaceNames(page);
  await page.reload();
  await pressControl(page, 'My car');
  await pressControl(page, '2 h');
  await page.getByLabel('Note', { exact: true }).fill(LONG_NOTE);
  await savePhoneScreen(page, 'details-long-names');
  await pressControl(page, 'I parked somewhere else');
  await savePhoneScreen(page, 'replace');
}
