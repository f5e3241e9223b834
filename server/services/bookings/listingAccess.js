import { areInstructionsReleased, isInEffect } from '@curbloop/domain/rentals/bookingRules.js';
import { selectUnfinishedBookings } from '../../db/bookings/bookings.js';
import { notifyParties, publishBookingChange } from './notices.js';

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

/** Tells the drivers whose phones may have stored the listing's previous instructions. */
export async function notifyInstructionsChanged(transaction, listingId) {
  for (const booking of await selectUnfinishedBookings(transaction.db, { listingId })) {
    if (!areInstructionsReleased(booking, transaction.clock.now())) continue;
    await notifyParties(transaction, booking, 'instructions_changed');
    publishBookingChange(transaction, booking);
  }
}
