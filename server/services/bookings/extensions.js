import { RuleError } from '@curbloop/domain/errors.js';
import {
  BLOCK_MINUTES,
  calculateDurationMinutes,
  createPeriod,
  isInEffect,
  MAX_DURATION_MINUTES,
  PAYMENT_TIMEOUT_MS,
} from '@curbloop/domain/rentals/bookingRules.js';
import { calculatePrice } from '@curbloop/domain/rentals/pricing.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import { selectBookingDetails } from '../../db/bookings/details.js';
import { selectListing } from '../../db/listings/listings.js';
import { assertPaymentsEnabled } from '../payments/processor.js';
import { runInTransaction } from '../transaction.js';
import { assertExpectedTotal } from './creation.js';
import { abandonCharge, openCharge } from './lifecycle.js';
import { getDriverBooking, lockBooking } from './parties.js';
import { assertSlotFree, listFreeIntervals, lockSlots } from './slots.js';

/** An extension keeps the booking's hourly price and takes no points discount. */
function quoteExtension({ end, pricePerHourCents, currency }, extraMinutes) {
  return {
    ...createPeriod(end, extraMinutes),
    ...calculatePrice({ pricePerHourCents, currency, durationMinutes: extraMinutes }),
  };
}

function assertExtendable(booking, extraMinutes, now) {
  if (!isInEffect(booking, now)) {
    throw new RuleError('booking_closed', `booking ${booking.id} is unpaid, ended or cancelled`);
  }
  if (booking.chargeId) {
    throw new RuleError('extension_pending', `booking ${booking.id} has an unpaid extension`);
  }
  const totalMinutes = calculateDurationMinutes(booking) + extraMinutes;
  if (totalMinutes > MAX_DURATION_MINUTES) {
    throw new RuleError(
      'duration_limit_reached',
      `a booking may last ${MAX_DURATION_MINUTES} minutes; extraMinutes makes it ${totalMinutes}`,
    );
  }
}

/** Every extension that `createExtension` would accept now, shortest first. */
export async function listExtensionOptions(context, user, bookingId) {
  const booking = await getDriverBooking(context, user, bookingId);
  const listing = await selectListing(context.db, booking.listingId);
  if (!listing.isPublished || !isInEffect(booking, context.clock.now())) return [];

  const latestEnd = createPeriod(booking.start, MAX_DURATION_MINUTES).end;
  const period = { start: booking.end, end: latestEnd };
  const [interval] = await listFreeIntervals(context, listing, period);
  if (interval?.startMs !== booking.end.getTime()) return [];

  const freeMinutes = calculateDurationMinutes({ start: booking.end, end: interval.endMs });
  return Array.from({ length: Math.floor(freeMinutes / BLOCK_MINUTES) }, (element, index) => {
    const extraMinutes = (index + 1) * BLOCK_MINUTES;
    return { ...quoteExtension(booking, extraMinutes), extraMinutes, timeZone: listing.timeZone };
  });
}

/** Holds the time after the booking's end until the extension is paid or its deadline passes. */
export function createExtension(context, user, bookingId, { extraMinutes, expectedTotalCents }) {
  assertPaymentsEnabled(context);
  return runInTransaction(context, async (transaction) => {
    const { listingId, hostId } = await getDriverBooking(transaction, user, bookingId);
    const now = await lockSlots(transaction, user, { id: listingId, hostId });
    const booking = await lockBooking(transaction, bookingId);
    assertExtendable(booking, extraMinutes, now);

    const listing = await selectListing(transaction.db, listingId);
    const quote = quoteExtension(booking, extraMinutes);
    await assertSlotFree(transaction, user, { listing, period: quote, now });
    assertExpectedTotal(quote, expectedTotalCents);
    await openCharge(transaction, booking, {
      chargeCents: quote.totalCents,
      // A booking that has ended cannot be extended.
      paymentDeadline: new Date(Math.min(addMilliseconds(now, PAYMENT_TIMEOUT_MS), booking.end)),
      heldUntil: quote.end,
    });
    return selectBookingDetails(transaction.db, user.id, bookingId);
  });
}

/** Gives up an unpaid extension. Does nothing if there is none. */
export function cancelExtension(context, user, bookingId) {
  return runInTransaction(context, async (transaction) => {
    await getDriverBooking(transaction, user, bookingId);
    const booking = await lockBooking(transaction, bookingId, user);
    if (booking.confirmedAt && booking.chargeId) await abandonCharge(transaction, booking);
    return selectBookingDetails(transaction.db, user.id, bookingId);
  });
}
