import { calculateRetryDelayMs } from '@curbloop/domain/rentals/payments.js';
import { addMilliseconds, HOUR_MS } from '@curbloop/domain/time.js';
import {
  insertRefund,
  markRefundSucceeded,
  recordRefundFailure,
  renewRefundReference,
  selectRefund,
} from '../../db/payments/refunds.js';
import { publishUserChange } from '../events.js';
import { enqueueJob } from '../jobQueue.js';
import { runInTransaction } from '../transaction.js';
import { tryProcessorCall } from './processor.js';

const PENDING_REFUND_POLL_MS = HOUR_MS;

export async function scheduleRefund(transaction, refundId, delayMs = 0) {
  const runAt = addMilliseconds(transaction.clock.now(), delayMs);
  const jobKey = `sendRefund:${refundId}`;
  await enqueueJob(transaction, 'sendRefund', { refundId }, { runAt, jobKey });
}

/** Records that the checkout's whole payment is owed back. A job sends it. */
export async function queueRefund(transaction, checkoutId) {
  const refund = await insertRefund(transaction.db, checkoutId, transaction.clock.now());
  await scheduleRefund(transaction, refund.id);
}

async function requestRefund(context, { reference, paymentId, paidCents, paidCurrency }) {
  if (!paymentId) return { errorMessage: 'the processor has not reported the payment id' };
  // An earlier attempt may have taken effect, and its idempotency key may have expired since.
  const lookup = await tryProcessorCall(context, 'findRefund', { reference, paymentId });
  if (lookup.result !== null) return lookup;
  return tryProcessorCall(context, 'refundPayment', {
    reference,
    paymentId,
    amountCents: paidCents,
    currency: paidCurrency,
  });
}

async function scheduleRetry(transaction, refundId, errorMessage) {
  const { failureCount } = await recordRefundFailure(transaction.db, refundId, errorMessage);
  await scheduleRefund(transaction, refundId, calculateRetryDelayMs(failureCount));
}

/** Schedules its own retries, because the job queue gives up after a fixed number of attempts. */
export async function sendRefund(context, refundId) {
  const refund = await selectRefund(context.db, refundId);
  if (refund.status !== 'pending') return;
  const { result, errorMessage } = await requestRefund(context, refund);

  await runInTransaction(context, async (transaction) => {
    if (!result) {
      await scheduleRetry(transaction, refundId, errorMessage);
    } else if (result.status === 'failed') {
      // The old reference would only return this failed refund again.
      await renewRefundReference(transaction.db, refund);
      await scheduleRetry(transaction, refundId, `the processor failed refund ${result.refundId}`);
    } else if (result.status === 'pending') {
      await scheduleRefund(transaction, refundId, PENDING_REFUND_POLL_MS);
    } else {
      await markRefundSucceeded(transaction.db, refundId, result.refundId);
      publishUserChange(transaction, refund.driverId, 'bookings', refund.bookingId);
    }
  });
}
