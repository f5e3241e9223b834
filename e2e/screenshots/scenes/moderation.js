import { bookListing } from '@curbloop/dev/fixtures/bookings.js';
import { submitListing, verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { postSuspension } from '@curbloop/dev/fixtures/moderation.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { pressControl, setAirplaneMode, waitForText } from '../../support/phone.js';
import { saveQueryStates } from '../../support/queryStates.js';
import { postDevRoute } from '../../support/staffQueues.js';

async function createHostWithGuests({ server, mapCenter, createUser }) {
  const host = await createUser({ initialPoints: 1250 });
  const guest = await createUser({ role: 'admin' });
  const listing = await verifyListing(
    guest,
    await submitListing(host, offsetPosition(mapCenter, 1200, 0)),
  );
  const { end } = await bookListing(guest, listing);
  await bookListing(guest, listing, { start: end });
  await postDevRoute(server, '/clock', { advanceMs: 5 * MINUTE_MS });
  await guest.post('/reports', { ...offsetPosition(mapCenter, 160, 250), type: 'full' });
  return host;
}

export async function captureScene(scene) {
  const { createUser, openPhone, savePhoneScreen } = scene;
  const host = await createHostWithGuests(scene);
  const page = await openPhone({ user: host });

  // A demo pin can overlap the report's.
  await page.getByLabel('Full report').dispatchEvent('click');
  await pressControl(page, 'Flag this report');
  await pressControl(page, "It isn't true", 'radio');
  await savePhoneScreen(page, 'flag');
  await setAirplaneMode(page, true);
  await savePhoneScreen(page, 'flag-offline');
  await setAirplaneMode(page, false);
  await page.route('**/flags', (route) => route.abort());
  await pressControl(page, 'Send flag');
  await savePhoneScreen(page, 'flag-error');
  await page.unrouteAll();
  await pressControl(page, 'Send flag');
  await waitForText(page, 'Thanks for telling us');
  await savePhoneScreen(page, 'flag-sent');
  await pressControl(page, /^Block the reporter/);
  await savePhoneScreen(page, 'block');
  await pressControl(page, 'Block');
  await page.reload();

  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Settings');
  await saveQueryStates(page, savePhoneScreen, {
    name: 'delete-account',
    urlPattern: '**/me/deletion-impact',
    openScreen: () => pressControl(page, 'Delete account'),
  });
  await waitForText(page, 'We owe you');
  await savePhoneScreen(page, 'delete-account');
  await page.getByText('Your reports, Parking Info').scrollIntoViewIfNeeded();
  await savePhoneScreen(page, 'delete-account-end');
  await pressControl(page, 'Delete my account');
  await savePhoneScreen(page, 'delete-account-confirmation');

  await postSuspension(await createUser({ role: 'admin' }), 'users', host);
  await page.reload();
  await pressControl(page, 'Profile', 'tab');
  await waitForText(page, 'Your account is suspended');
  await savePhoneScreen(page, 'profile-suspended');
  await pressControl(page, 'Settings');
  await pressControl(page, 'Delete account');
  await page.getByText('For up to a year').scrollIntoViewIfNeeded();
  await savePhoneScreen(page, 'delete-account-suspended');
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete for good');
  await savePhoneScreen(page, 'account-deleted');
}
