import { publishUserChange } from '../events.js';
import { notifyUser } from '../notifications/notify.js';

const REFUND_TEXT = 'Your payment and any points you used are being returned.';

/** Event name to the `[title, body]` that each party receives. */
const NOTICES = {
  confirmed: {
    driver: ['Booking confirmed', 'Your spot is booked. Open the booking to see the address.'],
    host: ['New booking', 'A driver has booked your spot.'],
  },
  extended: {
    driver: ['Booking extended', 'Your extra time is confirmed.'],
    host: ['Booking extended', 'A driver has paid to stay longer.'],
  },
  instructions_changed: {
    driver: ['Your parking instructions changed', 'Open your booking to see the new ones.'],
  },
  cancelled_by_driver: {
    driver: ['Booking cancelled', REFUND_TEXT],
    host: ['Booking cancelled', 'A driver has cancelled. That time can be booked again.'],
  },
  cancelled_late: {
    driver: ['Booking cancelled', 'Free cancellation had ended, so there is no refund.'],
    host: ['Booking cancelled', 'A driver cancelled late. You are still paid for the booking.'],
  },
  cancelled_by_host: {
    driver: ['The host cancelled your booking', REFUND_TEXT],
  },
  cancelled_by_staff: {
    driver: ['We had to cancel your booking', REFUND_TEXT],
    host: ['Booking cancelled', 'We cancelled a booking at your spot and refunded the driver.'],
  },
  payment_rejected: {
    driver: [
      'Payment refunded',
      "We couldn't use one of your payments, so it is refunded in full.",
    ],
  },
  earnings_held: {
    host: ['Your earnings are waiting', 'Set up payouts so that we can send them to you.'],
  },
  dispute_opened: {
    host: ["A driver can't park at your spot", 'Open your dashboard to see their photo.'],
  },
  dispute_approved: {
    driver: ['Your refund is approved', REFUND_TEXT],
    host: ['Booking refunded', "We refunded a driver who couldn't park at your spot."],
  },
  dispute_rejected: {
    driver: ['We reviewed your report', "We couldn't approve a refund for this booking."],
    host: ['Report closed', "We reviewed the driver's report. You are paid as usual."],
  },
};

export async function notifyParties(transaction, booking, eventName) {
  const recipients = {
    driver: { userId: booking.driverId, type: 'booking' },
    host: { userId: booking.hostId, type: 'hosting' },
  };
  for (const [role, [title, body]] of Object.entries(NOTICES[eventName])) {
    await notifyUser(transaction, { ...recipients[role], refId: booking.id, title, body });
  }
}

export function publishBookingChange(transaction, booking) {
  publishUserChange(transaction, booking.driverId, 'bookings', booking.id);
  if (booking.confirmedAt) publishUserChange(transaction, booking.hostId, 'hosting', booking.id);
}
