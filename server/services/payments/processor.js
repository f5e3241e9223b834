import { RuleError, UnavailableError } from '@curbloop/domain/errors.js';

/**
 * The adapter for a card processor. `tests/support/processorContract.js` tests it, and
 * docs/payments.md explains how to write one. Amounts are integers in ISO 4217 minor units.
 * Every asynchronous method rejects within 10 seconds if the processor does not answer.
 *
 * A call can take effect and still reject. `reference` is the idempotency key: a repeat within an
 * hour returns the first call's record. A later repeat may create another.
 *
 * @typedef {object} PaymentProcessor
 * @property {(currency: string) => { minChargeCents: number }} getCurrencyRules
 * @property {(request: { reference, bookingId, amountCents, currency, description, returnUrl }) =>
 *   Promise<{ checkoutId: string, checkoutUrl: string }>} createCheckout
 * @property {(request: { checkoutId }) => Promise<CheckoutState>} getCheckout
 * @property {(request: { checkoutId }) => Promise<void>} closeCheckout Best effort: it resolves
 *   even if the checkout stays payable.
 * @property {(request: { rawBody: Buffer, headers: object }) => Promise<WebhookEvent[]>}
 *   parseWebhook Rejects with a `ValidationError` unless the signature covers `rawBody`.
 * @property {(request: { reference, paymentId, amountCents, currency }) =>
 *   Promise<Refund>} refundPayment
 * @property {(request: { reference, paymentId }) => Promise<?Refund>} findRefund The current state
 *   of the refund that was created with `reference`, at any age.
 * @property {(request: { reference, accountId?, returnUrl }) =>
 *   Promise<{ accountId: string, onboardingUrl: string }>} startOnboarding Each call returns a new
 *   single-use link.
 * @property {(request: { accountId }) => Promise<{ isReady: boolean }>} syncPayoutAccount
 * @property {(request: { reference, accountId, amountCents, currency }) =>
 *   Promise<{ transferId: string }>} createTransfer
 * @property {(request: { reference, accountId }) => Promise<?{ transferId: string }>} findTransfer
 *   The transfer that was created with `reference`, at any age.
 *
 * @typedef {{ refundId: string, status: 'pending' | 'succeeded' | 'failed' }} Refund
 *
 * @typedef {object} CheckoutState
 * @property {'open' | 'succeeded' | 'closed'} status `closed` can never be paid.
 * @property {'declined' | 'timeout' | null} failureReason The outcome of the last unpaid attempt.
 * @property {{ id: ?string, amountCents, currency, paidAt: Date } | null} payment Set on success.
 *
 * @typedef {{ type: 'checkout', checkoutId: string, paymentId: ?string }
 *   | { type: 'payout_account', accountId: string }} WebhookEvent `paymentId` is set on success.
 */

/** @throws {RuleError} `payments_disabled` */
export function assertPaymentsEnabled({ paymentProcessor }) {
  if (!paymentProcessor) {
    throw new RuleError('payments_disabled', 'the server has no paymentProcessor adapter');
  }
}

/**
 * Calls one method of the processor. No transaction may be open: the call can take seconds.
 *
 * @throws {UnavailableError} If the call rejects, in which case it may still have taken effect.
 */
export async function callProcessor(context, methodName, request) {
  assertPaymentsEnabled(context);
  try {
    return await context.paymentProcessor[methodName](request);
  } catch (error) {
    throw new UnavailableError('payment processor', error);
  }
}

/**
 * `callProcessor` for a caller that continues after a failure. Logs the failure.
 *
 * @returns {Promise<{ result?: object, errorMessage?: string }>}
 */
export async function tryProcessorCall(context, methodName, request) {
  try {
    return { result: await callProcessor(context, methodName, request) };
  } catch (error) {
    context.logger.warn({ err: error }, `paymentProcessor.${methodName} failed`);
    return { errorMessage: String(error.cause?.message ?? error.message) };
  }
}
