import { isOverdue } from '@curbloop/domain/rentals/bookingRules.js';
import { selectUnfinishedBookings } from '../../db/bookings/bookings.js';
import { selectBookingDetails, selectBookingPage } from '../../db/bookings/details.js';
import { createPage } from '../pagination.js';
import { settleBooking } from '../payments/settlement.js';
import { getPartyBooking } from './parties.js';

/** The app reads the booking on its return from the hosted page, so a pending charge is settled. */
export async function getBooking(context, user, bookingId) {
  const booking = await getPartyBooking(context, user, bookingId);
  if (booking.chargeId || isOverdue(booking, context.clock.now())) {
    await settleBooking(context, bookingId);
  }
  return selectBookingDetails(context.db, user.id, bookingId);
}

/** @param {'driver' | 'host'} role */
export async function listBookings(context, user, role, query) {
  const filter = role === 'driver' ? { driverId: user.id } : { hostId: user.id };
  for (const booking of await selectUnfinishedBookings(context.db, filter)) {
    if (isOverdue(booking, context.clock.now())) await settleBooking(context, booking.id);
  }
  return createPage(await selectBookingPage(context.db, user.id, { ...query, role }), query.limit);
}
