import {
  bookListing,
  getBooking,
  setUpPayouts,
  submitHostedPage,
} from '@curbloop/dev/fixtures/bookings.js';
import { submitListing, uploadTestPhoto, verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { ensureVehicle } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { PAYMENT_RETURN_URL } from '@curbloop/domain/rentals/payments.js';
import { DAY_MS } from '@curbloop/domain/time.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { device } from '../native/device.js';
import { pressControl, renderApp, typeText } from '../support/renderApp.js';
import { advanceClock, createTestUser, startTestServer } from '../support/testServer.js';

startTestServer();

async function createHost({ isVerified = true } = {}) {
  const host = await createTestUser();
  const admin = await createTestUser({ role: 'admin' });
  const listing = await submitListing(host, createUniquePosition());
  if (isVerified) await verifyListing(admin, listing);
  return { host, admin, listing };
}

async function createBookedHost() {
  const { host, listing } = await createHost();
  const driver = await createTestUser();
  await ensureVehicle(driver, { make: 'Honda', model: 'Civic', colour: 'Red' });
  return { host, driver, booking: await bookListing(driver, listing) };
}

async function createRejectedHost() {
  const { host, admin, listing } = await createHost({ isVerified: false });
  await admin.post(`/moderation/listings/${listing.id}/reject`, {
    revision: 1,
    reason: 'The photo is too dark.',
  });
  return host;
}

async function openDashboard(host, tabLabel = 'Listings') {
  await renderApp({ user: host });
  await pressControl('Profile', 'tab');
  await pressControl('Host dashboard');
  await screen.findByRole('tab', { name: 'Listings' });
  await pressControl(tabLabel, 'tab');
}

describe('listings', () => {
  it('shows the reason for a rejection', async () => {
    await openDashboard(await createRejectedHost());

    expect(await screen.findByText('From our team: The photo is too dark.')).toBeOnTheScreen();
  });

  it('resubmits a rejected listing', async () => {
    await openDashboard(await createRejectedHost());

    await pressControl('Edit');
    await pressControl('Submit again');

    expect(await screen.findByText('In review')).toBeOnTheScreen();
  });

  it('shows an edited price', async () => {
    await openDashboard((await createHost()).host);
    await pressControl('Edit');
    await pressControl('Price', 'tab');

    await typeText('Price per hour ($)', '4.35');
    await pressControl('Save changes');

    expect(await screen.findByText('$4.35/h')).toBeOnTheScreen();
  });

  it('warns that a new photo takes a live listing out of search', async () => {
    await openDashboard((await createHost()).host);
    await pressControl('Edit');
    await pressControl('Photos', 'tab');
    await pressControl('Take photo');
    await screen.findByLabelText('Photo 2');

    await pressControl('Save changes');

    expect(await screen.findByText('This needs verifying again')).toBeOnTheScreen();
  });

  it('makes a tapped photo the cover', async () => {
    const host = await createTestUser();
    const photoIds = [await uploadTestPhoto(host), await uploadTestPhoto(host)];
    const listing = await submitListing(host, { ...createUniquePosition(), photoIds });
    await openDashboard(host);
    await pressControl('Edit');
    await pressControl('Photos', 'tab');

    await pressControl('Photo 2');
    await pressControl('Save changes');

    await screen.findByText('Saved and sent for verification.');
    expect((await host.get(`/listings/${listing.id}`)).body.photoIds).toEqual(
      photoIds.toReversed(),
    );
  });

  it('pauses a listing', async () => {
    await openDashboard((await createHost()).host);

    fireEvent(await screen.findByLabelText('Take new bookings'), 'valueChange', false);

    expect(await screen.findByText('Paused')).toBeOnTheScreen();
  });

  it('blocks a date', async () => {
    const { host, listing } = await createHost();
    await openDashboard(host);
    await pressControl('Block dates');

    await pressControl('Next month');
    await pressControl(/ 15$/, 'checkbox');
    await pressControl('Save dates');

    await screen.findByText('Blocked dates saved.');
    expect((await host.get(`/listings/${listing.id}`)).body.blockedDates).toEqual([
      expect.stringMatching(/-15$/),
    ]);
  });

  it('shows the empty state after the last listing is deleted', async () => {
    await openDashboard((await createHost()).host);

    await pressControl('Delete Test driveway');
    await pressControl('Delete listing');

    expect(await screen.findByText('Earn from your empty spot')).toBeOnTheScreen();
  });
});

describe('bookings', () => {
  it("shows the driver's vehicle", async () => {
    await openDashboard((await createBookedHost()).host, 'Bookings');

    expect(await screen.findByText('Red Honda Civic')).toBeOnTheScreen();
  });

  it('refunds the driver when the host cancels', async () => {
    const { host, driver, booking } = await createBookedHost();
    await openDashboard(host, 'Bookings');

    await pressControl('Cancel booking');
    await pressControl('Cancel and refund');

    await screen.findByText('No upcoming bookings');
    expect(await getBooking(driver, booking)).toMatchObject({
      cancelledBy: 'host',
      isRefunded: true,
    });
  });
});

describe('earnings', () => {
  it('shows a paid booking as pending', async () => {
    await openDashboard((await createBookedHost()).host, 'Earnings');

    expect(await screen.findByLabelText('Pending: $6.00')).toBeOnTheScreen();
  });

  it("confirms payout setup after the processor's page", async () => {
    await openDashboard((await createHost()).host, 'Earnings');
    device.handleBrowserPage = async (pageUrl) => {
      await submitHostedPage(pageUrl, {});
      return PAYMENT_RETURN_URL;
    };

    await pressControl('Set up payouts');

    expect(await screen.findByText(/Payouts are set up/)).toBeOnTheScreen();
  });

  it('shows a transferred booking as paid', async () => {
    const { host } = await createBookedHost();
    await setUpPayouts(host);
    await advanceClock(2 * DAY_MS);

    await openDashboard(host, 'Earnings');

    expect(await screen.findByLabelText('Paid: $6.00')).toBeOnTheScreen();
  });
});

describe('photo viewer', () => {
  it("pages through a listing's photos", async () => {
    const host = await createTestUser();
    const position = createUniquePosition();
    const photoIds = [await uploadTestPhoto(host), await uploadTestPhoto(host)];
    const listing = await submitListing(host, { ...position, photoIds });
    await verifyListing(await createTestUser({ role: 'admin' }), listing);
    await renderApp({ user: await createTestUser(), position });
    await pressControl('Bookings', 'tab');
    await pressControl('Find a driveway');
    await pressControl(/^Test driveway, .* total/);

    await pressControl('View photo 1 of 2');
    await pressControl('Next photo');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });
});
