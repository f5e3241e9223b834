import { eraseBookingVehicles, selectUnfinishedBookings } from '../../db/bookings/bookings.js';
import { eraseDisputeEvidence } from '../../db/bookings/disputes.js';
import {
  deleteSettledPayoutAccount,
  selectPayoutAccount,
} from '../../db/payments/payoutAccounts.js';
import { sumOwedEarnings } from '../../db/payments/transfers.js';
import { releasePhotos } from '../photos/photos.js';
import { cancelAndNotify } from './cancellation.js';
import { abandonCharge, applyDeadlines } from './lifecycle.js';
import { lockBooking } from './parties.js';

/** @typedef {{ userId: string } | { hostId: string } | { listingId: string }} BookingFilter */

function listUnfinishedBookings({ db }, { userId, hostId = userId, listingId }) {
  return selectUnfinishedBookings(db, { driverId: userId, hostId, listingId });
}

function isFutureBooking(booking, now) {
  return booking.status === 'pending_payment' || booking.start > now;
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

/** For account deletion. A payout account that is still owed money goes with its last transfer. */
export async function closeBookingRecords(transaction, userId) {
  await cancelFutureBookings(transaction, { userId });
  await eraseBookingVehicles(transaction.db, userId);
  for (const dispute of await eraseDisputeEvidence(transaction.db, userId)) {
    await releasePhotos(transaction, dispute.id);
  }
  await deleteSettledPayoutAccount(transaction.db, userId);
}

/** The bookings that deleting the account would cancel, and the earnings that would remain owed. */
export async function getBookingDeletionImpact(context, userId) {
  const now = context.clock.now();
  const unfinishedBookings = await listUnfinishedBookings(context, { userId });
  const bookings = unfinishedBookings.filter((booking) => isFutureBooking(booking, now));
  const payoutAccount = await selectPayoutAccount(context.db, userId);
  return {
    driverBookingCount: bookings.filter(({ driverId }) => driverId === userId).length,
    hostBookingCount: bookings.filter(({ hostId, confirmedAt }) => hostId === userId && confirmedAt)
      .length,
    unpaidEarningsCents: await sumOwedEarnings(context.db, userId, now),
    isPayoutReady: payoutAccount?.isReady ?? false,
  };
}
