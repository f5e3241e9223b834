import { submitHostedPage } from '@curbloop/dev/fixtures/bookings.js';
import { submitListing, verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { PAYMENT_RETURN_URL } from '@curbloop/domain/rentals/payments.js';
import { requireSuccess, sendRequest } from '@curbloop/dev/apiClient.js';
import { device } from '../native/device.js';
import { pressControl, renderApp } from './renderApp.js';
import { createTestUser, testServer } from './testServer.js';

/** Sets the server's clock to 12:01 on Wednesday 10 March 2027 in the test listings' zone. */
export async function resetClock() {
  const body = { now: '2027-03-10T12:01:00-05:00' };
  await requireSuccess(sendRequest(testServer.url, 'POST', '/dev/clock', { body }));
}

export async function createVerifiedListing(fields) {
  const host = await createTestUser();
  const admin = await createTestUser({ role: 'admin' });
  const listing = await submitListing(host, { ...createUniquePosition(), ...fields });
  return { host, admin, listing: await verifyListing(admin, listing) };
}

/** Sets what the user does on the processor's next checkout or onboarding page. */
export function setPaymentAttempt(attempt) {
  device.handleBrowserPage = async (checkoutUrl) => {
    await submitHostedPage(checkoutUrl, attempt);
    return PAYMENT_RETURN_URL;
  };
}

export async function openRentalSearch({ lat, lng }) {
  await renderApp({ user: await createTestUser(), position: { lat, lng } });
  await pressControl('Bookings', 'tab');
  await pressControl('Find a driveway');
}
