import { bookListing } from '@curbloop/dev/fixtures/bookings.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { HOUR_MS } from '@curbloop/domain/time.js';
import { screen, waitFor } from '@testing-library/react-native';
import { setAirplaneMode } from '../native/device.js';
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
  return { ...fixture, booking, ...(await renderApp({ user: driver })) };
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
  it('shows its address and instructions after an offline restart', async () => {
    await renderWithBooking();
    await closeApp('9051');
    setAirplaneMode(true);

    await renderApp();
    await openBooking();

    expect(await screen.findByText('742 Evergreen Terrace')).toBeOnTheScreen();
    expect(screen.getByText('The gate code is 9051.')).toBeOnTheScreen();
  });

  it('shows its instructions once free cancellation ends', async () => {
    await renderWithBooking(AT_TWO);
    await openBooking();
    await screen.findByText(/^Shown when free cancellation ends, at 1:00\sPM/);

    await advanceClock(HOUR_MS);

    expect(await screen.findByText('The gate code is 9051.')).toBeOnTheScreen();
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

  it('keeps the booking when the deadline passes while the dialog is open', async () => {
    await renderWithBooking(AT_TWO);
    await openBooking();
    await pressControl('Cancel booking');
    await advanceClock(HOUR_MS);

    await pressControl('Cancel and refund');

    expect(await screen.findByText(/we haven't cancelled your booking/)).toBeOnTheScreen();
  });
});

describe('extending', () => {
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

  it('says when another booking follows', async () => {
    const { listing, booking } = await renderWithBooking();
    await bookListing(await createTestUser(), listing, { start: booking.end });
    await openBooking();

    await pressControl('Extend');

    expect(await screen.findByText('No more time available')).toBeOnTheScreen();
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
  async function sendReport() {
    await openBooking();
    await pressControl("Can't park here");
    await pressControl('Take photo');
    await screen.findByLabelText('Photo 1');
    await pressControl('Send and find another spot');
    await screen.findByText('Driveways available nearby');
  }

  it('asks for a photo', async () => {
    await renderWithBooking();
    await openBooking();
    await pressControl("Can't park here");

    await pressControl('Send and find another spot');

    expect(await screen.findByText('Add a photo that shows the problem.')).toBeOnTheScreen();
  });

  it('lists the nearest alternatives at once', async () => {
    const { listing } = await renderWithBooking();
    await createVerifiedListing({ ...offsetPosition(listing, 400, 0), title: 'Corner carport' });

    await sendReport();

    expect(
      await screen.findByRole('button', { name: /^Corner carport, \$6.00 total/ }),
    ).toBeOnTheScreen();
  });

  it('shows the refund when staff approve', async () => {
    const { admin } = await renderWithBooking();
    await sendReport();
    const dispute = (await admin.get('/moderation/disputes')).body.items.at(-1);

    await admin.post(`/moderation/disputes/${dispute.id}/approve`);

    expect(await screen.findByText(/^\$4.00 has been refunded/)).toBeOnTheScreen();
  });
});
