import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { subtractIntervals } from '@curbloop/domain/rentals/intervals.js';
import { selectExpiredHolds } from '../../db/bookings/bookings.js';
import { selectHeldSlots } from '../../db/bookings/slots.js';
import { selectListing } from '../../db/listings/listings.js';
import { lockRequestingUser } from '../accounts/users.js';
import { isOpenDuring, listOpenIntervals } from '../listings/availability.js';
import { applyDeadlines } from './lifecycle.js';
import { lockBooking } from './parties.js';

export function toInterval({ start, end }) {
  return { startMs: start.getTime(), endMs: end.getTime() };
}

function describePeriod({ start, end }) {
  return `${start.toISOString()} to ${end.toISOString()}`;
}

export async function getPublishedListing(context, listingId) {
  const listing = await selectListing(context.db, listingId);
  if (!listing?.isPublished) throw new NotFoundError('listing', listingId);
  return listing;
}

/** The parts of `period` in which the listing is open and no booking holds it. */
export async function listFreeIntervals(context, listing, period) {
  const heldSlots = await selectHeldSlots(context.db, listing.id, period, context.clock.now());
  const openIntervals = listOpenIntervals(listing, toInterval(period));
  return subtractIntervals(openIntervals, heldSlots.map(toInterval));
}

/**
 * @throws {RuleError} `outside_availability`, or `booking_overlap` with `details.bookingId` when
 *   the overlapping booking is the user's own.
 */
export async function assertSlotFree(context, user, { listing, period, now }) {
  if (!listing.isPublished || !isOpenDuring(listing, toInterval(period))) {
    throw new RuleError(
      'outside_availability',
      `${describePeriod(period)} is outside the availability of listing ${listing.id}`,
    );
  }
  const [slot] = await selectHeldSlots(context.db, listing.id, period, now);
  if (slot) {
    throw new RuleError(
      'booking_overlap',
      `${describePeriod(period)} overlaps a booking from ${describePeriod(slot)}`,
      slot.driverId === user.id ? { bookingId: slot.id } : undefined,
    );
  }
}

/**
 * Locks the driver and the host, so that one transaction at a time takes slots at the listing, and
 * releases the expired holds on the listing's time and the driver's points.
 *
 * @returns {Promise<Date>} The time at which no expired hold remains. Pass it to `assertSlotFree`,
 *   so that the check agrees with the exclusion constraint.
 */
export async function lockSlots(transaction, user, listing) {
  const now = transaction.clock.now();
  const filter = { driverId: user.id, listingId: listing.id, now };
  const expiredHolds = await selectExpiredHolds(transaction.db, filter);
  const partyIds = expiredHolds.flatMap((booking) => [booking.driverId, booking.hostId]);
  await lockRequestingUser(transaction, user.id, [listing.hostId, ...partyIds]);
  for (const { id } of expiredHolds) {
    await applyDeadlines(transaction, await lockBooking(transaction, id));
  }
  return now;
}
