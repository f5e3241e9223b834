import { areInstructionsReleased, isInEffect } from '@curbloop/domain/rentals/bookingRules.js';
import { selectUnfinishedBookings } from '../../db/bookings/bookings.js';

/** Which private fields of a listing the user's bookings there entitle them to. */
export async function getDriverAccess(context, userId, listingId) {
  const now = context.clock.now();
  const ownBookings = await selectUnfinishedBookings(context.db, { driverId: userId });
  const bookings = ownBookings.filter((booking) => booking.listingId === listingId);
  return {
    canSeeAddress: bookings.some((booking) => isInEffect(booking, now)),
    canSeeInstructions: bookings.some((booking) => areInstructionsReleased(booking, now)),
  };
}
