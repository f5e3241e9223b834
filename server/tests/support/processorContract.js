import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { ValidationError } from '@curbloop/domain/errors.js';
import { describe, it } from 'vitest';

/**
 * Registers the tests that every `PaymentProcessor` adapter must pass.
 *
 * @param {object} harness.processor The adapter, connected to the processor's test environment.
 * @param {string} harness.currency
 * @param {string} harness.returnUrl
 * @param {(checkout: object, outcome: 'succeeded' | 'declined') => Promise<void>}
 *   harness.submitCheckout Pays on the hosted page with a test card.
 * @param {(checkout: object) => Promise<{ rawBody: Buffer, headers: object }>} harness.getWebhook
 *   The webhook that the processor sends for a paid checkout.
 * @param {(onboarding: object) => Promise<void>} harness.completeOnboarding
 */
export function describeProcessorContract(name, harness) {
  const { processor, currency, returnUrl } = harness;
  const amountCents = 4 * processor.getCurrencyRules(currency).minChargeCents;

  function createCheckoutRequest(fields) {
    const ids = { reference: randomUUID(), bookingId: randomUUID() };
    return { ...ids, amountCents, currency, description: 'Contract test', returnUrl, ...fields };
  }

  async function createSubmittedCheckout(outcome) {
    const checkout = await processor.createCheckout(createCheckoutRequest());
    await harness.submitCheckout(checkout, outcome);
    return checkout;
  }

  async function createRefundRequest() {
    const checkout = await createSubmittedCheckout('succeeded');
    const [{ paymentId }] = await processor.parseWebhook(await harness.getWebhook(checkout));
    return { reference: randomUUID(), paymentId, amountCents, currency };
  }

  async function createReadyAccountId() {
    const onboarding = await processor.startOnboarding({ reference: randomUUID(), returnUrl });
    await harness.completeOnboarding(onboarding);
    return onboarding.accountId;
  }

  async function createTransferRequest() {
    const accountId = await createReadyAccountId();
    return { reference: randomUUID(), accountId, amountCents, currency };
  }

  describe(`PaymentProcessor contract: ${name}`, () => {
    it('creates a checkout for the minimum charge', async () => {
      const { minChargeCents } = processor.getCurrencyRules(currency);

      const checkout = await processor.createCheckout(
        createCheckoutRequest({ amountCents: minChargeCents }),
      );

      assert.match(checkout.checkoutUrl, /^https?:\/\//);
    });

    it('returns the same checkout for a repeated reference', async () => {
      const request = createCheckoutRequest();
      const checkout = await processor.createCheckout(request);

      assert.deepEqual(await processor.createCheckout(request), checkout);
    });

    it('reports a new checkout as open and unpaid', async () => {
      const { checkoutId } = await processor.createCheckout(createCheckoutRequest());

      const state = await processor.getCheckout({ checkoutId });

      assert.deepEqual(state, { status: 'open', failureReason: null, payment: null });
    });

    it('reports the amount, currency and time of a payment', async () => {
      const { checkoutId } = await createSubmittedCheckout('succeeded');

      const { status, payment } = await processor.getCheckout({ checkoutId });

      assert.deepEqual(
        [status, payment.amountCents, payment.currency],
        ['succeeded', amountCents, currency],
      );
      assert.ok(payment.paidAt instanceof Date);
    });

    it('reports a decline without a payment', async () => {
      const { checkoutId } = await createSubmittedCheckout('declined');

      const { failureReason, payment } = await processor.getCheckout({ checkoutId });

      assert.deepEqual({ failureReason, payment }, { failureReason: 'declined', payment: null });
    });

    it('still reports a payment after closeCheckout', async () => {
      const { checkoutId } = await createSubmittedCheckout('succeeded');

      await processor.closeCheckout({ checkoutId });

      assert.equal((await processor.getCheckout({ checkoutId })).status, 'succeeded');
    });

    it('accepts a repeated closeCheckout', async () => {
      const { checkoutId } = await processor.createCheckout(createCheckoutRequest());
      await processor.closeCheckout({ checkoutId });

      await assert.doesNotReject(processor.closeCheckout({ checkoutId }));
    });

    it('parses the checkout id and payment id from a webhook', async () => {
      const checkout = await createSubmittedCheckout('succeeded');

      const [event] = await processor.parseWebhook(await harness.getWebhook(checkout));

      assert.deepEqual(
        [event.type, event.checkoutId, typeof event.paymentId],
        ['checkout', checkout.checkoutId, 'string'],
      );
    });

    it('rejects a webhook whose body was altered', async () => {
      const checkout = await createSubmittedCheckout('succeeded');
      const { rawBody, headers } = await harness.getWebhook(checkout);
      const alteredBody = Buffer.from(rawBody.toString().replace(checkout.checkoutId, 'other'));

      await assert.rejects(
        processor.parseWebhook({ rawBody: alteredBody, headers }),
        ValidationError,
      );
    });

    it('rejects an unsigned webhook', async () => {
      const webhook = { rawBody: Buffer.from('{}'), headers: {} };

      await assert.rejects(processor.parseWebhook(webhook), ValidationError);
    });

    it('accepts a full refund', async () => {
      const refund = await processor.refundPayment(await createRefundRequest());

      assert.match(refund.status, /^(pending|succeeded)$/);
    });

    it('returns the same refund for a repeated reference', async () => {
      const request = await createRefundRequest();
      const { refundId } = await processor.refundPayment(request);

      assert.equal((await processor.refundPayment(request)).refundId, refundId);
    });

    it('finds a refund by its reference', async () => {
      const request = await createRefundRequest();
      const { refundId } = await processor.refundPayment(request);

      assert.equal((await processor.findRefund(request)).refundId, refundId);
    });

    it('finds no refund for an unused reference', async () => {
      const request = await createRefundRequest();
      await processor.refundPayment(request);

      assert.equal(await processor.findRefund({ ...request, reference: randomUUID() }), null);
    });

    it('gives a new link to the same account when onboarding restarts', async () => {
      const request = { reference: randomUUID(), returnUrl };
      const first = await processor.startOnboarding(request);

      const second = await processor.startOnboarding({ ...request, accountId: first.accountId });

      assert.equal(second.accountId, first.accountId);
      assert.notEqual(second.onboardingUrl, first.onboardingUrl);
    });

    it('returns the same account for a repeated reference', async () => {
      const request = { reference: randomUUID(), returnUrl };
      const { accountId } = await processor.startOnboarding(request);

      assert.equal((await processor.startOnboarding(request)).accountId, accountId);
    });

    it('reports a new account as not ready', async () => {
      const { accountId } = await processor.startOnboarding({ reference: randomUUID(), returnUrl });

      assert.deepEqual(await processor.syncPayoutAccount({ accountId }), { isReady: false });
    });

    it('reports an onboarded account as ready', async () => {
      const accountId = await createReadyAccountId();

      assert.deepEqual(await processor.syncPayoutAccount({ accountId }), { isReady: true });
    });

    it('returns the same transfer for a repeated reference', async () => {
      const request = await createTransferRequest();
      const transfer = await processor.createTransfer(request);

      assert.deepEqual(await processor.createTransfer(request), transfer);
    });

    it('finds a transfer by its reference', async () => {
      const request = await createTransferRequest();
      const transfer = await processor.createTransfer(request);

      assert.deepEqual(await processor.findTransfer(request), transfer);
    });

    it('finds no transfer for an unused reference', async () => {
      const request = await createTransferRequest();
      await processor.createTransfer(request);

      assert.equal(await processor.findTransfer({ ...request, reference: randomUUID() }), null);
    });
  });
}
