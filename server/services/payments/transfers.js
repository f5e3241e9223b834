import {
  calculateRetryDelayMs,
  DISCOUNT_REVIEW_WINDOW_MS,
  MAX_UNREVIEWED_DISCOUNT_POINTS,
} from '@curbloop/domain/rentals/payments.js';
import { addMilliseconds, DAY_MS } from '@curbloop/domain/time.js';
import { lockUsers } from '../../db/accounts/users.js';
import { hasOpenDispute } from '../../db/bookings/disputes.js';
import { selectPayoutAccount } from '../../db/payments/payoutAccounts.js';
import {
  markTransferPaid,
  recordTransferFailure,
  selectTransfer,
  sumFundedPoints,
  updateTransferHold,
} from '../../db/payments/transfers.js';
import { notifyParties } from '../bookings/notices.js';
import { lockBooking } from '../bookings/parties.js';
import { publishUserChange } from '../events.js';
import { runInTransaction } from '../transaction.js';
import { erasePayoutAccountIfDeleted, scheduleTransfer } from './earnings.js';
import { syncPayoutAccount } from './payoutAccounts.js';
import { tryProcessorCall } from './processor.js';

const PAYOUT_ACCOUNT_POLL_MS = DAY_MS;

async function findHoldReason(db, transfer, account) {
  if (await hasOpenDispute(db, transfer.bookingId)) return 'dispute';
  const fundedPoints = await sumFundedPoints(db, transfer.hostId, {
    after: addMilliseconds(transfer.dueAt, -DISCOUNT_REVIEW_WINDOW_MS),
    until: transfer.dueAt,
  });
  if (fundedPoints > MAX_UNREVIEWED_DISCOUNT_POINTS && !transfer.isApproved) return 'approval';
  return account?.isReady ? null : 'payout_setup';
}

/**
 * Records what the transfer waits for. Whatever lifts a hold takes the host's lock too, so it sees
 * the hold and schedules the transfer again.
 *
 * @returns The payout account to send to, or null if the transfer is held or no longer pending.
 */
async function checkHolds(transaction, { id: transferId, bookingId }) {
  const { db, clock } = transaction;
  const booking = await lockBooking(transaction, bookingId);
  const transfer = await selectTransfer(db, transferId);
  if (transfer.status !== 'pending') return null;

  const account = await selectPayoutAccount(db, transfer.hostId);
  const holdReason = await findHoldReason(db, transfer, account);
  if (holdReason !== transfer.holdReason) {
    await updateTransferHold(db, transferId, holdReason);
    publishUserChange(transaction, transfer.hostId, 'hosting', bookingId);
    if (holdReason === 'payout_setup') await notifyParties(transaction, booking, 'earnings_held');
  }
  if (holdReason === 'payout_setup' && account) {
    const runAt = addMilliseconds(clock.now(), PAYOUT_ACCOUNT_POLL_MS);
    await scheduleTransfer(transaction, transferId, runAt);
  }
  return holdReason ? null : account;
}

async function requestTransfer(context, { id, amountCents, currency }, { accountId }) {
  // A commission of 100 percent leaves nothing to send, and processors refuse an amount of 0.
  if (amountCents === 0) return { result: { transferId: null } };
  // An earlier attempt may have taken effect, and its idempotency key may have expired since.
  const lookup = await tryProcessorCall(context, 'findTransfer', { reference: id, accountId });
  if (lookup.result !== null) return lookup;
  const request = { reference: id, accountId, amountCents, currency };
  return tryProcessorCall(context, 'createTransfer', request);
}

/** Pays the host for one booking. Like `sendRefund`, it schedules its own retries. */
export async function sendTransfer(context, transferId) {
  const transfer = await selectTransfer(context.db, transferId);
  if (transfer.status !== 'pending') return;
  await syncPayoutAccount(context, transfer.hostId);
  const account = await runInTransaction(context, (transaction) =>
    checkHolds(transaction, transfer),
  );
  if (!account) return;
  const { result, errorMessage } = await requestTransfer(context, transfer, account);

  await runInTransaction(context, async (transaction) => {
    const { db, clock } = transaction;
    await lockUsers(db, [transfer.hostId]);
    if (result) {
      await markTransferPaid(db, transferId, result.transferId);
      await erasePayoutAccountIfDeleted(transaction, transfer.hostId);
      publishUserChange(transaction, transfer.hostId, 'hosting', transfer.bookingId);
    } else {
      const { failureCount } = await recordTransferFailure(db, transferId, errorMessage);
      const runAt = addMilliseconds(clock.now(), calculateRetryDelayMs(failureCount));
      await scheduleTransfer(transaction, transferId, runAt);
    }
  });
}
