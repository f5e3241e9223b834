import { RuleError } from '@curbloop/domain/errors.js';
import { copyVehicleDescription } from '@curbloop/domain/offers/vehicles.js';
import { calculateSpendablePoints } from '@curbloop/domain/points.js';
import {
  MAX_PENDING_BOOKINGS,
  PAYMENT_TIMEOUT_MS,
  resolveBookingPeriod,
} from '@curbloop/domain/rentals/bookingRules.js';
import { calculatePrice } from '@curbloop/domain/rentals/pricing.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import { selectUser } from '../../db/accounts/users.js';
import { insertBooking, selectUnfinishedBookings } from '../../db/bookings/bookings.js';
import { selectBookingDetails } from '../../db/bookings/details.js';
import { getVehicleOrDefault } from '../offers/vehicles.js';
import { assertPaymentsEnabled } from '../payments/processor.js';
import { changeReservedPoints } from '../points.js';
import { runInTransaction } from '../transaction.js';
import { openCharge } from './lifecycle.js';
import { assertSlotFree, getPublishedListing, lockSlots } from './slots.js';

/**
 * Checks and prices a booking request without holding anything.
 *
 * @throws {RuleError} `own_listing`, `outside_availability` or `booking_overlap`
 */
export async function quoteBooking(context, user, request, now = context.clock.now()) {
  const listing = await getPublishedListing(context, request.listingId);
  if (listing.hostId === user.id) {
    throw new RuleError('own_listing', `listing ${listing.id} belongs to the requesting user`);
  }
  const period = resolveBookingPeriod(request, now);
  await assertSlotFree(context, user, { listing, period, now });

  const { pricePerHourCents, currency, timeZone } = listing;
  const price = calculatePrice({
    pricePerHourCents,
    currency,
    durationMinutes: request.durationMinutes,
    availablePoints: request.applyPointsDiscount ? calculateSpendablePoints(user) : 0,
  });
  return { ...period, ...price, pricePerHourCents, currency, timeZone };
}

/** @throws {RuleError} `price_changed` */
export function assertExpectedTotal({ totalCents }, expectedTotalCents) {
  if (expectedTotalCents == null || expectedTotalCents === totalCents) return;
  throw new RuleError(
    'price_changed',
    `totalCents is ${totalCents}; expectedTotalCents was ${expectedTotalCents}`,
    { totalCents },
  );
}

async function assertBelowPendingLimit(transaction, user) {
  const bookings = await selectUnfinishedBookings(transaction.db, { driverId: user.id });
  const pendingCount = bookings.filter((booking) => booking.status === 'pending_payment').length;
  if (pendingCount >= MAX_PENDING_BOOKINGS) {
    throw new RuleError(
      'pending_booking_limit_reached',
      `a user may have at most ${MAX_PENDING_BOOKINGS} bookings in pending_payment`,
    );
  }
}

/** Holds the slot and reserves the points until the payment deadline. */
export function createBooking(context, user, request) {
  assertPaymentsEnabled(context);
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const listing = await getPublishedListing(transaction, request.listingId);
    const now = await lockSlots(transaction, user, listing);
    const quote = await quoteBooking(transaction, await selectUser(db, user.id), request, now);
    await assertBelowPendingLimit(transaction, user);
    assertExpectedTotal(quote, request.expectedTotalCents);

    const vehicle = await getVehicleOrDefault(transaction, user, request.vehicleId);
    const booking = await insertBooking(db, {
      ...quote,
      listingId: listing.id,
      hostId: listing.hostId,
      driverId: user.id,
      vehicle: vehicle && copyVehicleDescription(vehicle),
      createdAt: now,
    });
    if (quote.pointsUsed > 0) await changeReservedPoints(transaction, user.id, quote.pointsUsed);
    await openCharge(transaction, booking, {
      chargeCents: quote.totalCents,
      paymentDeadline: addMilliseconds(now, PAYMENT_TIMEOUT_MS),
      heldUntil: booking.end,
    });
    return selectBookingDetails(db, user.id, booking.id);
  });
}
