import { UnavailableError } from '@curbloop/domain/errors.js';
import { savePaymentId } from '../../db/payments/checkouts.js';
import { selectPayoutAccountById } from '../../db/payments/payoutAccounts.js';
import { runInTransaction } from '../transaction.js';
import { syncPayoutAccount } from './payoutAccounts.js';
import { assertPaymentsEnabled } from './processor.js';
import { settleBooking } from './settlement.js';

async function handleCheckoutEvent(context, { checkoutId, paymentId }) {
  const checkout = await runInTransaction(context, ({ db }) =>
    savePaymentId(db, checkoutId, paymentId),
  );
  if (!checkout) return;
  const { isComplete } = await settleBooking(context, checkout.bookingId);
  // An error response makes the processor deliver the webhook again.
  if (!isComplete) throw new UnavailableError('payment processor');
}

async function handlePayoutAccountEvent(context, { accountId }) {
  const account = await selectPayoutAccountById(context.db, accountId);
  if (account) await syncPayoutAccount(context, account.userId);
}

/** A webhook only names what changed. The state comes from asking the processor. */
export async function handleWebhook(context, webhook) {
  assertPaymentsEnabled(context);
  for (const event of await context.paymentProcessor.parseWebhook(webhook)) {
    if (event.type === 'checkout') await handleCheckoutEvent(context, event);
    else await handlePayoutAccountEvent(context, event);
  }
}
