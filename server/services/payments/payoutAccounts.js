import { lockUsers } from '../../db/accounts/users.js';
import {
  insertPayoutAccount,
  selectPayoutAccount,
  updatePayoutReadiness,
} from '../../db/payments/payoutAccounts.js';
import { lockRequestingUser } from '../accounts/users.js';
import { publishUserChange } from '../events.js';
import { runInTransaction } from '../transaction.js';
import { releaseHeldTransfers } from './earnings.js';
import { callProcessor, tryProcessorCall } from './processor.js';

/**
 * Asks the processor whether the user can receive transfers, and keeps the last known answer if it
 * does not reply.
 *
 * @returns The payout account, or undefined if the user has none.
 */
export async function syncPayoutAccount(context, userId) {
  const account = await selectPayoutAccount(context.db, userId);
  if (!account) return undefined;
  const { accountId } = account;
  const { result } = await tryProcessorCall(context, 'syncPayoutAccount', { accountId });
  if (!result || result.isReady === account.isReady) return account;

  return runInTransaction(context, async (transaction) => {
    await lockUsers(transaction.db, [userId]);
    if (result.isReady) await releaseHeldTransfers(transaction, userId, 'payout_setup');
    publishUserChange(transaction, userId, 'hosting', userId);
    return updatePayoutReadiness(transaction.db, userId, result.isReady);
  });
}

export async function startOnboarding(context, user, returnUrl) {
  const account = await selectPayoutAccount(context.db, user.id);
  const { accountId, onboardingUrl } = await callProcessor(context, 'startOnboarding', {
    reference: user.id,
    accountId: account?.accountId,
    returnUrl,
  });
  await runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, user.id);
    await insertPayoutAccount(transaction.db, user.id, accountId);
    // A held transfer polls the account from now on, in case its webhook is dropped.
    await releaseHeldTransfers(transaction, user.id, 'payout_setup');
    publishUserChange(transaction, user.id, 'hosting', user.id);
  });
  return { onboardingUrl };
}
