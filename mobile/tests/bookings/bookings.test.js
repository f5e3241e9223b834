import { bookListing } from '@curbloop/dev/fixtures/bookings.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { HOUR_MS, SECOND_MS } from '@curbloop/domain/time.js';
import { screen, waitFor } from '@testing-library/react-native';
import { device, setAirplaneMode } from '../native/device.js';
import { createVerifiedListing, resetClock, setPaymentAttempt } from '../support/bookings.js';
import { closeApp, pressControl, renderApp } from '../support/renderApp.js';
import { advanceClock, createTestUser, startTestServer } from '../support/testServer.js';

startTestServer();
beforeEach(resetClock);

const AT_TWO = { start: '2027-03-10T14:00:00-05:00' };

/** Starts the app as a driver who has paid 4.00 and 200 points for two hours. */
async function renderWithBooking(fields) {
  const fixture = await createVerifiedListing();
  const driver = await createTestUser({ initialPoints: 200 });
  const booking = await bookListing(driver, fixture.listing, {
    applyPointsDiscount: true,
    ...fields,
  });
  return { ...fixture, driver, booking, ...(await renderApp({ user: driver })) };
}

async function openBooking() {
  await pressControl('Bookings', 'tab');
  await pressControl(/^Test driveway, /);
}

function waitForReminderTitles({ reminders }, expectedTitles) {
  return waitFor(() => {
    const titles = [...reminders.values()].map(({ title }) => title.replace(/\s/g, ' '));
    expect(titles).toEqual(expectedTitles);
  });
}

describe('a booking', () => {
  it('moves from Upcoming through Active to Past', async () => {
    await renderWithBooking(AT_TWO);
    await pressControl('Bookings', 'tab');

    for (const heading of ['Upcoming', 'Active', 'Past']) {
      expect(await screen.findByText(heading)).toBeOnTheScreen();
      await advanceClock(2 * HOUR_MS);
    }
  });

  it('is listed with a Retry that stays when the past bookings fail to load', async () => {
    const { localNotifications } = await renderWithBooking(AT_TWO);
    await waitFor(() => expect(localNotifications.reminders.size).toBe(3));
    device.getNetworkFault = ({ path }) => (path === '/bookings' ? 'unreachable' : null);

    await pressControl('Bookings', 'tab');
    const retryLabel = await screen.findByText("Couldn't load more. Retry");
    await advanceClock(SECOND_MS);

    expect(retryLabel).toBeOnTheScreen();
  });

  it('offers another driveway on "Book again" when its listing is paused', async () => {
    const { host, listing } = await renderWithBooking();
    await host.post(`/listings/${listing.id}/pause`);
    await advanceClock(3 * HOUR_MS);
    await openBooking();

    await pressControl('Book again');

    expect(await screen.findByText('Find another driveway')).toBeOnTheScreen();
  });

  it('offers another driveway to a driver who still has a booking at the paused one', async () => {
    const { host, driver, listing, booking } = await renderWithBooking(AT_TWO);
    await bookListing(driver, listing, { start: booking.end });
    await driver.post(`/bookings/${booking.id}/cancel`);
    await host.post(`/listings/${listing.id}/pause`);
    await pressControl('Bookings', 'tab');
    await pressControl(/Cancelled/);

    await pressControl('Book again');

    expect(await screen.findByText('Find another driveway')).toBeOnTheScreen();
  });

  it('starts guidance from Navigate', async () => {
    await renderWithBooking();
    await pressControl('Bookings', 'tab');

    await pressControl('Navigate');

    expect(await screen.findByLabelText(/^Mute/)).toBeOnTheScreen();
  });

  it('shows its address and newly released instructions after an offline restart', async () => {
    await renderWithBooking(AT_TWO);
    await advanceClock(HOUR_MS);
    await closeApp('9051');
    setAirplaneMode(true);

    await renderApp();
    await openBooking();

    expect(await screen.findByText('742 Evergreen Terrace')).toBeOnTheScreen();
    expect(screen.getByText('The gate code is 9051.')).toBeOnTheScreen();
  });
});

describe('cancelling', () => {
  it('shows the returned money and points', async () => {
    await renderWithBooking(AT_TWO);
    await openBooking();

    await pressControl('Cancel booking');
    await pressControl('Cancel and refund');

    expect(
      await screen.findByText(
        '$4.00 has been refunded to your card. You have your 200 points back.',
      ),
    ).toBeOnTheScreen();
  });
});

describe('extending', () => {
  it('is disabled when the connection drops while the sheet is open', async () => {
    await renderWithBooking();
    await openBooking();
    await pressControl('Extend');
    await screen.findByText(/^Extend for/);

    setAirplaneMode(true);

    expect(
      await screen.findByRole('button', { name: /^Extend for/, disabled: true }),
    ).toBeOnTheScreen();
  });

  it('moves the end and its reminder once paid', async () => {
    const { localNotifications } = await renderWithBooking();
    await openBooking();
    setPaymentAttempt({ outcome: 'succeeded' });

    await pressControl('Extend');
    await pressControl('Increase extra time');
    await pressControl('Extend for $3.00');
    await pressControl('Pay $3.00');

    expect(
      await screen.findByText('Payment received. Your booking is extended.'),
    ).toBeOnTheScreen();
    await waitForReminderTitles(localNotifications, ['Your parking ends at 3:05 PM']);
  });
});

describe('reminders', () => {
  it('are scheduled for the instructions, the start and the end', async () => {
    const { localNotifications } = await renderWithBooking(AT_TWO);

    await waitForReminderTitles(localNotifications, [
      'Your parking instructions are ready',
      'Your spot is ready at 2:00 PM',
      'Your parking ends at 4:00 PM',
    ]);
  });

  it('are removed when the host cancels', async () => {
    const { host, booking, localNotifications } = await renderWithBooking(AT_TWO);
    await waitFor(() => expect(localNotifications.reminders.size).toBe(3));

    await host.post(`/bookings/${booking.id}/cancel`);

    await waitForReminderTitles(localNotifications, []);
  });
});

describe("Can't park here", () => {
  it('says that the host sees the photo and note', async () => {
    await renderWithBooking();
    await openBooking();

    await pressControl("Can't park here");

    expect(await screen.findByText(/The host sees your photo and note/)).toBeOnTheScreen();
  });

  it('lists the nearest alternatives at once', async () => {
    const { listing } = await renderWithBooking();
    await createVerifiedListing({ ...offsetPosition(listing, 400, 0), title: 'Corner carport' });
    await openBooking();

    await pressControl("Can't park here");
    await pressControl('Take photo');
    await screen.findByLabelText('Photo 1');
    await pressControl('Send and find another spot');

    expect(
      await screen.findByRole('button', { name: /^Corner carport, \$6.00 total/ }),
    ).toBeOnTheScreen();
    expect(screen.getByText('Now for 2 h')).toBeOnTheScreen();
  });
});
