import { RuleError } from '@curbloop/domain/errors.js';
import { selectBooking, updatePaymentIntentId } from '../../db/bookings/bookings.js';
import { insertCheckout, selectCheckouts } from '../../db/payments/checkouts.js';
import { publishBookingChange } from '../bookings/notices.js';
import { getDriverBooking, lockBooking } from '../bookings/parties.js';
import { runInTransaction } from '../transaction.js';
import { callProcessor } from './processor.js';
import { settleBooking } from './settlement.js';

function createNoPaymentDueError({ id, status }) {
  return new RuleError('no_payment_due', `booking ${id} is ${status} and has no pending charge`);
}

async function createCheckout(context, user, booking, { attemptIndex, returnUrl }) {
  const { id: bookingId, chargeId } = booking;
  const { checkoutId, checkoutUrl } = await callProcessor(context, 'createCheckout', {
    reference: `${chargeId}:${attemptIndex}`,
    bookingId,
    amountCents: booking.chargeCents,
    currency: booking.currency,
    description: booking.confirmedAt ? 'Curbloop parking, extra time' : 'Curbloop parking',
    returnUrl,
  });

  // The URL leaves the server only once the checkout is recorded, so no payment goes unrecorded.
  await runInTransaction(context, async (transaction) => {
    const lockedBooking = await lockBooking(transaction, bookingId, user);
    if (lockedBooking.chargeId !== chargeId) throw createNoPaymentDueError(lockedBooking);
    await insertCheckout(transaction.db, {
      id: checkoutId,
      bookingId,
      chargeId,
      url: checkoutUrl,
      createdAt: context.clock.now(),
    });
    await updatePaymentIntentId(transaction.db, bookingId, checkoutId);
    publishBookingChange(transaction, lockedBooking);
  });
  return { checkoutUrl };
}

/**
 * Returns a hosted page for the booking's pending charge: the current one if it is unused, and
 * otherwise a new one. The deadline does not move.
 *
 * @throws {RuleError} `no_payment_due`
 */
export async function startCheckout(context, user, bookingId, returnUrl) {
  await getDriverBooking(context, user, bookingId);
  await settleBooking(context, bookingId);
  const booking = await selectBooking(context.db, bookingId);
  if (!booking.chargeId) throw createNoPaymentDueError(booking);

  const checkouts = await selectCheckouts(context.db, bookingId, { chargeId: booking.chargeId });
  const lastCheckout = checkouts.at(-1);
  if (lastCheckout?.status === 'open' && !lastCheckout.failureReason) {
    return { checkoutUrl: lastCheckout.url };
  }
  return createCheckout(context, user, booking, { attemptIndex: checkouts.length, returnUrl });
}
