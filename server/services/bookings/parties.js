import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { lockUsers } from '../../db/accounts/users.js';
import { selectBooking } from '../../db/bookings/bookings.js';
import { lockRequestingUser } from '../accounts/users.js';

/**
 * Locks a booking's driver and host and returns its current row. Every change to a booking, its
 * checkouts, its dispute or its transfer's hold is made under these two locks.
 *
 * @param {object} [requestingUser] The party or admin who asks for the change.
 */
export async function lockBooking(transaction, bookingId, requestingUser) {
  const { driverId, hostId } = await selectBooking(transaction.db, bookingId);
  const partyIds = [driverId, hostId];
  if (requestingUser) await lockRequestingUser(transaction, requestingUser.id, partyIds);
  else await lockUsers(transaction.db, partyIds);
  return selectBooking(transaction.db, bookingId);
}

/** @throws {NotFoundError} Unless `user` is the driver, or the host of a booking that was paid. */
export async function getPartyBooking(context, user, bookingId) {
  const booking = await selectBooking(context.db, bookingId);
  const isHost = booking?.hostId === user.id && booking.confirmedAt !== null;
  if (booking?.driverId !== user.id && !isHost) throw new NotFoundError('booking', bookingId);
  return booking;
}

/** @throws {NotFoundError} Unless `user` is the driver. */
export async function getDriverBooking(context, user, bookingId) {
  const booking = await selectBooking(context.db, bookingId);
  if (booking?.driverId !== user.id) throw new NotFoundError('booking', bookingId);
  return booking;
}

/** @throws {RuleError} `own_booking` if `staff` would decide on their own money. */
export function assertImpartial(staff, { driverId, hostId }) {
  if (staff.id === driverId || staff.id === hostId) {
    throw new RuleError('own_booking', `user ${staff.id} is the booking's driver or host`);
  }
}
