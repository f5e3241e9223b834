import { eraseBookingVehicles } from '../../db/bookings/bookings.js';
import { eraseDisputeEvidence } from '../../db/bookings/disputes.js';
import {
  deleteSettledPayoutAccount,
  selectPayoutAccount,
} from '../../db/payments/payoutAccounts.js';
import { sumOwedEarnings } from '../../db/payments/transfers.js';
import { releasePhotos } from '../photos/photos.js';
import { cancelFutureBookings, listUnfinishedBookings } from './cancellation.js';

function isFutureBooking(booking, now) {
  return booking.status === 'pending_payment' || booking.start > now;
}

/** For account deletion. A payout account that is still owed money goes with its last transfer. */
export async function eraseBookingData(transaction, userId) {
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
