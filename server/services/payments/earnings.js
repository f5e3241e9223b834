import { EARNINGS_WEEK_COUNT, TRANSFER_DELAY_MS } from '@curbloop/domain/rentals/payments.js';
import { calculateHostEarnings } from '@curbloop/domain/rentals/pricing.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import { lockUsers } from '../../db/accounts/users.js';
import { deleteSettledPayoutAccount } from '../../db/payments/payoutAccounts.js';
import {
  addTransferAmount,
  cancelTransfer,
  selectEarningsTotals,
  selectHeldTransfers,
  selectWeeklyEarnings,
} from '../../db/payments/transfers.js';
import { enqueueJob } from '../jobQueue.js';

export async function scheduleTransfer(transaction, transferId, runAt) {
  const jobKey = `sendTransfer:${transferId}`;
  await enqueueJob(transaction, 'sendTransfer', { transferId }, { runAt, jobKey });
}

/** Credits the host for `amountCents` of paid time, due `TRANSFER_DELAY_MS` after the booking. */
export async function addEarnings(transaction, booking, amountCents) {
  const transfer = await addTransferAmount(transaction.db, {
    bookingId: booking.id,
    hostId: booking.hostId,
    amountCents: calculateHostEarnings(amountCents, transaction.config.hostCommissionPercent),
    dueAt: addMilliseconds(booking.end, TRANSFER_DELAY_MS),
  });
  await scheduleTransfer(transaction, transfer.id, transfer.dueAt);
}

/** A deleted host's payout account is kept only while they are owed money. */
export async function erasePayoutAccountIfDeleted(transaction, hostId) {
  const [host] = await lockUsers(transaction.db, [hostId]);
  if (host.deletedAt) await deleteSettledPayoutAccount(transaction.db, hostId);
}

export async function withdrawEarnings(transaction, booking) {
  await cancelTransfer(transaction.db, booking.id);
  await erasePayoutAccountIfDeleted(transaction, booking.hostId);
}

/** Has the host's transfers that wait for `holdReason` checked again. */
export async function releaseHeldTransfers(transaction, hostId, holdReason) {
  for (const transfer of await selectHeldTransfers(transaction.db, hostId, holdReason)) {
    await scheduleTransfer(transaction, transfer.id);
  }
}

export async function getEarnings({ db, clock, config }, user) {
  const totals = await selectEarningsTotals(db, user.id);
  const weeks = await selectWeeklyEarnings(db, user.id, {
    now: clock.now(),
    timeZone: config.serviceTimeZone,
    weekCount: EARNINGS_WEEK_COUNT,
  });
  return { currency: config.currency, ...totals, weeks };
}
