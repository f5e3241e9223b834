import { MAX_RETRY_DELAY_MS } from '@curbloop/domain/rentals/payments.js';
import { addMilliseconds, MINUTE_MS } from '@curbloop/domain/time.js';
import { selectBooking, updatePaymentIntentId } from '../../db/bookings/bookings.js';
import {
  selectCheckout,
  selectCheckouts,
  updateOpenCheckout,
} from '../../db/payments/checkouts.js';
import { applyDeadlines, fulfillCharge, scheduleReconciliation } from '../bookings/lifecycle.js';
import { notifyParties, publishBookingChange } from '../bookings/notices.js';
import { lockBooking } from '../bookings/parties.js';
import { runInTransaction } from '../transaction.js';
import { tryProcessorCall } from './processor.js';
import { queueRefund } from './refunds.js';

const MIN_RECONCILIATION_DELAY_MS = 5 * MINUTE_MS;

async function applyPayment(transaction, booking, checkout, payment) {
  const { db, clock } = transaction;
  const isOnTime =
    checkout.chargeId === booking.chargeId &&
    payment.paidAt < booking.paymentDeadline &&
    clock.now() < booking.heldUntil;
  const isExactAmount =
    payment.amountCents === booking.chargeCents && payment.currency === booking.currency;

  if (isOnTime && isExactAmount) {
    await updateOpenCheckout(db, checkout.id, { status: 'accepted', payment });
    await updatePaymentIntentId(db, booking.id, checkout.id);
    return fulfillCharge(transaction, booking);
  }

  const failureReason = isOnTime ? 'amount_mismatch' : null;
  await updateOpenCheckout(db, checkout.id, { status: 'rejected', failureReason, payment });
  await queueRefund(transaction, checkout.id);
  await notifyParties(transaction, booking, 'payment_rejected');
  publishBookingChange(transaction, booking);
  return booking;
}

async function applyCheckoutState(transaction, booking, { checkoutId, state }) {
  // A concurrent call may have applied this checkout since it was read.
  const checkout = await selectCheckout(transaction.db, checkoutId);
  if (checkout.status !== 'open') return booking;
  if (state.payment) return applyPayment(transaction, booking, checkout, state.payment);

  if (state.status !== checkout.status || state.failureReason !== checkout.failureReason) {
    await updateOpenCheckout(transaction.db, checkoutId, state);
    publishBookingChange(transaction, booking);
  }
  return booking;
}

/**
 * Asks the processor about the booking's open checkouts, accepts or refunds each payment, and then
 * applies the deadlines that have passed. The webhook, the app's return and the deadline job all
 * call it, in any order and any number of times.
 *
 * @returns {Promise<{ isComplete: boolean }>} False if the processor did not answer for a checkout.
 */
export async function settleBooking(context, bookingId) {
  const openCheckouts = await selectCheckouts(context.db, bookingId, { status: 'open' });
  const checkoutStates = [];
  for (const { id: checkoutId } of openCheckouts) {
    const { result: state } = await tryProcessorCall(context, 'getCheckout', { checkoutId });
    if (state) checkoutStates.push({ checkoutId, state });
  }

  await runInTransaction(context, async (transaction) => {
    let booking = await lockBooking(transaction, bookingId);
    for (const checkoutState of checkoutStates) {
      booking = await applyCheckoutState(transaction, booking, checkoutState);
    }
    await applyDeadlines(transaction, booking);
  });
  return { isComplete: checkoutStates.length === openCheckouts.length };
}

async function listStaleCheckouts({ db }, bookingId) {
  const checkouts = await selectCheckouts(db, bookingId, { status: 'open' });
  const { chargeId } = await selectBooking(db, bookingId);
  return checkouts.filter((checkout) => checkout.chargeId !== chargeId);
}

/**
 * A hosted page can stay payable after its charge has ended, and its webhook can be dropped. This
 * polls such pages, less often as they age, until the processor reports each one paid or closed.
 */
export async function reconcileCheckouts(context, bookingId) {
  const staleCheckouts = await listStaleCheckouts(context, bookingId);
  if (staleCheckouts.length === 0) return;
  for (const { id: checkoutId } of staleCheckouts) {
    await tryProcessorCall(context, 'closeCheckout', { checkoutId });
  }
  await settleBooking(context, bookingId);

  const now = context.clock.now();
  const ageMs = now - staleCheckouts.at(-1).createdAt;
  const delayMs = Math.min(Math.max(ageMs / 2, MIN_RECONCILIATION_DELAY_MS), MAX_RETRY_DELAY_MS);
  await scheduleReconciliation(context, bookingId, addMilliseconds(now, delayMs));
}
