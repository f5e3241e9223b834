import { pressControl, waitForText } from '../../support/phone.js';
import { saveOfflineState, stallRequests } from '../../support/queryStates.js';

const PHOTO_URL_PATTERN = '**/media/*';

export async function captureScene({ createUser, openPhone, savePhoneScreen }) {
  const page = await openPhone({ user: await createUser() });
  await page.route(PHOTO_URL_PATTERN, (route) => route.abort());
  await stallRequests(page, PHOTO_URL_PATTERN, async () => {
    await pressControl(page, 'Bookings', 'tab');
    await pressControl(page, 'Find a driveway');
    await pressControl(page, /^Demo: wide paved driveway, .* total/);
    await savePhoneScreen(page, 'gallery-loading');
    await pressControl(page, 'View photo 1 of 2');
    await savePhoneScreen(page, 'viewer-loading');
  });
  await waitForText(page, "Couldn't load this");
  await savePhoneScreen(page, 'viewer-error');
  await saveOfflineState(page, savePhoneScreen, 'viewer');

  await page.unroute(PHOTO_URL_PATTERN);
  await pressControl(page, 'Retry');
  await pressControl(page, 'Next photo');
  await savePhoneScreen(page, 'viewer');
}
