import { bookListing } from '@curbloop/dev/fixtures/bookings.js';
import { submitListing, verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { postSuspension } from '@curbloop/dev/fixtures/moderation.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { pressControl, waitForText } from '../../support/phone.js';
import { saveMutationStates, saveQueryStates } from '../../support/queryStates.js';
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
  return host;
}

export async function captureScene(scene) {
  const { createUser, openPhone, savePhoneScreen } = scene;
  const host = await createHostWithGuests(scene);
  const page = await openPhone({ user: host });

  await pressControl(page, 'Profile', 'tab');
  await pressControl(page, 'Settings');
  await saveQueryStates(page, savePhoneScreen, {
    name: 'delete-account',
    urlPattern: '**/me/deletion-impact',
    openScreen: () => pressControl(page, 'Delete account'),
  });
  await waitForText(page, 'We owe you');
  await savePhoneScreen(page, 'delete-account');
  await savePhoneScreen(page, 'delete-account-end', { isScrolledToEnd: true });
  await pressControl(page, 'Delete my account');
  await savePhoneScreen(page, 'delete-account-confirmation');
  await saveMutationStates(page, savePhoneScreen, {
    name: 'delete-account',
    urlPattern: '**/me',
    submit: () => pressControl(page, 'Delete for good'),
  });

  await postSuspension(await createUser({ role: 'admin' }), 'users', host);
  await page.reload();
  await pressControl(page, 'Profile', 'tab');
  await waitForText(page, 'Your account is suspended');
  await savePhoneScreen(page, 'profile-suspended');
  await pressControl(page, 'Settings');
  await pressControl(page, 'Delete account');
  await waitForText(page, 'For up to a year');
  await savePhoneScreen(page, 'delete-account-suspended', { isScrolledToEnd: true });
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete for good');
  await savePhoneScreen(page, 'account-deleted');
}
