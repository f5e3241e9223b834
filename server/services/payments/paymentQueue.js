import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { MIN_REPORTED_FAILURE_COUNT } from '@curbloop/domain/rentals/payments.js';
import { selectPaymentQueuePage } from '../../db/payments/paymentQueue.js';
import { selectRefund } from '../../db/payments/refunds.js';
import { markTransferApproved, selectTransfer } from '../../db/payments/transfers.js';
import { lockRequestingUser } from '../accounts/users.js';
import { assertImpartial, lockBooking } from '../bookings/parties.js';
import { recordStaffAction } from '../moderation/auditLog.js';
import { createPage } from '../pagination.js';
import { runInTransaction } from '../transaction.js';
import { scheduleTransfer } from './earnings.js';
import { scheduleRefund } from './refunds.js';

const PAYMENT_TYPES = {
  refund: { selectPayment: selectRefund, schedulePayment: scheduleRefund },
  transfer: { selectPayment: selectTransfer, schedulePayment: scheduleTransfer },
};

export async function listQueuedPayments(context, query) {
  const filter = { ...query, minFailureCount: MIN_REPORTED_FAILURE_COUNT };
  return createPage(await selectPaymentQueuePage(context.db, filter), query.limit);
}

/**
 * Brings the next attempt forward to now.
 *
 * @param {'refund' | 'transfer'} type
 * @throws {RuleError} `payment_not_failing`, which also keeps a transfer from being sent early.
 */
export function retryPayment(context, staff, type, id) {
  const { selectPayment, schedulePayment } = PAYMENT_TYPES[type];
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, staff.id);
    const payment = await selectPayment(transaction.db, id);
    if (!payment) throw new NotFoundError(type, id);
    if (payment.status !== 'pending' || payment.failureCount === 0) {
      throw new RuleError(
        'payment_not_failing',
        `${type} ${id} is ${payment.status} with failureCount ${payment.failureCount}`,
      );
    }
    await schedulePayment(transaction, id);
    await recordStaffAction(transaction, {
      staffId: staff.id,
      action: 'retry',
      targetType: type,
      targetId: id,
    });
  });
}

/** @throws {RuleError} `own_booking` or `approval_not_required` */
export function approveTransfer(context, staff, transferId) {
  return runInTransaction(context, async (transaction) => {
    const transfer = await selectTransfer(transaction.db, transferId);
    if (!transfer) throw new NotFoundError('transfer', transferId);
    assertImpartial(staff, await lockBooking(transaction, transfer.bookingId, staff));
    if (!(await markTransferApproved(transaction.db, transferId))) {
      throw new RuleError('approval_not_required', `transfer ${transferId} awaits no approval`);
    }
    await scheduleTransfer(transaction, transferId);
    await recordStaffAction(transaction, {
      staffId: staff.id,
      action: 'approve',
      targetType: 'transfer',
      targetId: transferId,
    });
  });
}
