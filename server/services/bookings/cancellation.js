import { RuleError } from '@curbloop/domain/errors.js';
import {
  canTransition,
  getRefundDeadline,
  isRefundable,
} from '@curbloop/domain/rentals/bookingRules.js';
import { selectUnfinishedBookings } from '../../db/bookings/bookings.js';
import { selectBookingDetails } from '../../db/bookings/details.js';
import { runInTransaction } from '../transaction.js';
import { abandonCharge, applyCancellation, applyDeadlines } from './lifecycle.js';
import { notifyParties } from './notices.js';
import { getPartyBooking, lockBooking } from './parties.js';

async function cancelAndNotify(transaction, booking, { cancelledBy, isRefunded }) {
  await applyCancellation(transaction, booking, { cancelledBy, isRefunded });
  if (!booking.confirmedAt) return;
  const eventName = isRefunded ? `cancelled_by_${cancelledBy}` : 'cancelled_late';
  await notifyParties(transaction, booking, eventName);
}

/**
 * Cancels as the driver or as the host. A host's cancellation is always refunded.
 *
 * @param {boolean} options.expectsRefund The driver was told that cancelling costs nothing, which a
 *   passing deadline or an arriving payment can make untrue.
 * @throws {RuleError} `booking_closed` or `refund_deadline_passed`
 */
export function cancelBooking(context, user, bookingId, { expectsRefund }) {
  return runInTransaction(context, async (transaction) => {
    await getPartyBooking(transaction, user, bookingId);
    const booking = await applyDeadlines(
      transaction,
      await lockBooking(transaction, bookingId, user),
    );
    const cancelledBy = booking.hostId === user.id ? 'host' : 'driver';
    const isRefunded =
      cancelledBy === 'host' || !booking.confirmedAt || isRefundable(booking, context.clock.now());
    if (expectsRefund && !isRefunded && canTransition(booking, 'cancel')) {
      throw new RuleError(
        'refund_deadline_passed',
        `the refund deadline was ${getRefundDeadline(booking).toISOString()}`,
      );
    }
    await cancelAndNotify(transaction, booking, { cancelledBy, isRefunded });
    return selectBookingDetails(transaction.db, user.id, bookingId);
  });
}

/** @typedef {{ userId: string } | { hostId: string } | { listingId: string }} BookingFilter */

export function listUnfinishedBookings({ db }, { userId, hostId = userId, listingId }) {
  return selectUnfinishedBookings(db, { driverId: userId, hostId, listingId });
}

/**
 * The users to lock, together with the caller's own, before `cancelFutureBookings`.
 *
 * @param {BookingFilter} filter `userId` matches both roles.
 */
export async function listBookingPartyIds(context, filter) {
  const bookings = await listUnfinishedBookings(context, filter);
  return [...new Set(bookings.flatMap((booking) => [booking.driverId, booking.hostId]))];
}

/**
 * Cancels and refunds the bookings that are unpaid or have not started. An active booking runs to
 * its paid end.
 *
 * @param {BookingFilter} filter
 */
export async function cancelFutureBookings(transaction, filter) {
  for (const { id } of await listUnfinishedBookings(transaction, filter)) {
    const booking = await applyDeadlines(transaction, await lockBooking(transaction, id));
    if (['pending_payment', 'confirmed'].includes(booking.status)) {
      await cancelAndNotify(transaction, booking, { cancelledBy: 'staff', isRefunded: true });
    } else if (booking.chargeId) {
      await abandonCharge(transaction, booking);
    }
  }
}
