import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { lengthenPlaceNames, LONG_STREET_NAME } from '../../support/longNames.js';
import {
  movePhone,
  PHONE_SIZES,
  pressControl,
  setAirplaneMode,
  setPhoneSize,
  waitForText,
} from '../../support/phone.js';
import { stallRequests } from '../../support/queryStates.js';

const ROUTES_URL = '**/routes?*';

async function markRoutesAsEstimates(page) {
  await page.route(ROUTES_URL, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), isEstimate: true } });
  });
}

export async function captureScene({ mapCenter, createUser, openPhone, savePhoneScreen }) {
  const origin = offsetPosition(mapCenter, 200, 279);
  const destination = offsetPosition(mapCenter, 160, 42);
  const user = await createUser();
  await user.put('/me/saved-position', origin);
  await (await createUser()).post('/reports', { ...destination, type: 'busy' });

  async function openGuidance(page) {
    await pressControl(page, /^Inbox/);
    await pressControl(page, /Parking is busy nearby/);
    await pressControl(page, 'Navigate');
  }

  const page = await openPhone({ user, position: origin, permission: 'denied' });
  await openGuidance(page);
  await savePhoneScreen(page, 'location-off');

  await stallRequests(page, ROUTES_URL, async () => {
    await pressControl(page, 'Allow location');
    await savePhoneScreen(page, 'loading');
  });
  await waitForText(page, 'Turn left');
  await savePhoneScreen(page, 'drive');

  await pressControl(page, 'Mute directions');
  await setAirplaneMode(page, true);
  await movePhone(page, offsetPosition(mapCenter, 120, 200));
  await waitForText(page, 'Off the route');
  // The route is fitted once, and a fit for the smaller phone suits both sizes.
  await setPhoneSize(page, PHONE_SIZES[0]);
  await pressControl(page, 'Show the whole route');
  await savePhoneScreen(page, 'offline-off-route');

  await page.route(ROUTES_URL, (route) => route.abort());
  await movePhone(page, origin);
  await setAirplaneMode(page, false);
  await pressControl(page, 'Walk', 'radio');
  await waitForText(page, "We couldn't get a route");
  await savePhoneScreen(page, 'error');

  await markRoutesAsEstimates(page);
  await waitForText(page, 'no street directions');
  await savePhoneScreen(page, 'estimate');

  await lengthenPlaceNames(page);
  await pressControl(page, 'Drive', 'radio');
  await waitForText(page, LONG_STREET_NAME);
  await savePhoneScreen(page, 'long-names');

  await movePhone(page, destination);
  await waitForText(page, "You've arrived");
  await savePhoneScreen(page, 'arrived');
}
