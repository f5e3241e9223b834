import { RuleError } from '@curbloop/domain/errors.js';
import {
  canTransition,
  getRefundDeadline,
  isRefundable,
} from '@curbloop/domain/rentals/bookingRules.js';
import { selectBookingDetails } from '../../db/bookings/details.js';
import { runInTransaction } from '../transaction.js';
import { applyCancellation, applyDeadlines } from './lifecycle.js';
import { getPartyBooking, lockBooking } from './parties.js';
import { notifyParties } from './notifications.js';

export async function cancelAndNotify(transaction, booking, { cancelledBy, isRefunded }) {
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
    const booking = await applyDeadlines(transaction, await lockBooking(transaction, bookingId));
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
