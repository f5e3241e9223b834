import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { canTransition } from '@curbloop/domain/rentals/bookingRules.js';
import { isDisputable } from '@curbloop/domain/rentals/disputes.js';
import {
  closeDispute,
  insertDispute,
  selectDispute,
  selectOpenDisputePage,
} from '../../db/bookings/disputes.js';
import { recordStaffAction } from '../moderation/auditLog.js';
import { createPage } from '../pagination.js';
import { releaseHeldTransfers } from '../payments/earnings.js';
import { attachPhotos } from '../photos/photos.js';
import { runInTransaction } from '../transaction.js';
import { applyCancellation, applyDeadlines, refundBooking } from './lifecycle.js';
import { notifyParties, publishBookingChange } from './notices.js';
import { assertImpartial, getDriverBooking, lockBooking } from './parties.js';

/** @throws {RuleError} `dispute_not_allowed` or `dispute_exists` */
export function openDispute(context, user, bookingId, input) {
  return runInTransaction(context, async (transaction) => {
    await getDriverBooking(transaction, user, bookingId);
    const booking = await lockBooking(transaction, bookingId, user);
    const createdAt = context.clock.now();
    if (!isDisputable(booking, createdAt)) {
      throw new RuleError(
        'dispute_not_allowed',
        `booking ${bookingId} is neither active nor about to start`,
      );
    }
    const dispute = await insertDispute(transaction.db, { ...input, bookingId, createdAt });
    if (!dispute) throw new RuleError('dispute_exists', `booking ${bookingId} has a dispute`);

    await attachPhotos(transaction, {
      userId: user.id,
      entityId: dispute.id,
      photoIds: [input.photoId],
    });
    await notifyParties(transaction, booking, 'dispute_opened');
    publishBookingChange(transaction, booking);
    return dispute;
  });
}

export async function listOpenDisputes(context, pageQuery) {
  return createPage(await selectOpenDisputePage(context.db, pageQuery), pageQuery.limit);
}

async function applyDecision(transaction, booking, status) {
  if (status === 'rejected') {
    await releaseHeldTransfers(transaction, booking.hostId, 'dispute');
  } else if (canTransition(booking, 'cancel')) {
    await applyCancellation(transaction, booking, { cancelledBy: 'staff', isRefunded: true });
  } else {
    await refundBooking(transaction, booking);
  }
  await notifyParties(transaction, booking, `dispute_${status}`);
  publishBookingChange(transaction, booking);
}

/**
 * @param {'approve' | 'reject'} decision.action Approval refunds the booking's money and points.
 * @throws {RuleError} `own_booking` or `dispute_closed`
 */
export function decideDispute(context, staff, disputeId, { action, note }) {
  return runInTransaction(context, async (transaction) => {
    const { bookingId } = (await selectDispute(transaction.db, disputeId)) ?? {};
    if (!bookingId) throw new NotFoundError('dispute', disputeId);
    const booking = await applyDeadlines(
      transaction,
      await lockBooking(transaction, bookingId, staff),
    );
    assertImpartial(staff, booking);

    const status = action === 'approve' ? 'approved' : 'rejected';
    const dispute = await closeDispute(transaction.db, bookingId, { status, decisionNote: note });
    if (!dispute) throw new RuleError('dispute_closed', `dispute ${disputeId} is already decided`);
    await applyDecision(transaction, booking, status);
    await recordStaffAction(transaction, {
      staffId: staff.id,
      action,
      targetType: 'dispute',
      targetId: disputeId,
      note,
    });
    return dispute;
  });
}
