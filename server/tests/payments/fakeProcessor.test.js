import assert from 'node:assert/strict';
import { sendRequest } from '@curbloop/dev/apiClient.js';
import { getCheckoutUrl, submitHostedPage } from '@curbloop/dev/fixtures/bookings.js';
import { createSignedWebhook } from '@curbloop/dev/server/payments/webhooks.js';
import { HOUR_MS } from '@curbloop/domain/time.js';
import { describe, it } from 'vitest';
import { createConfirmedBooking, createPendingBooking } from '../support/bookings.js';
import { describeProcessorContract } from '../support/processorContract.js';
import {
  advanceClock,
  createTestUser,
  sendAnonymousRequest,
  startTestServer,
} from '../support/testServer.js';

const server = await startTestServer();
const { processor } = server.payments;

describeProcessorContract('fake processor', {
  processor,
  currency: 'USD',
  returnUrl: `${server.url}/payments/return`,
  submitCheckout: ({ checkoutUrl }, outcome) => submitHostedPage(checkoutUrl, { outcome }),
  async getWebhook({ checkoutId }) {
    const { payment } = await processor.getCheckout({ checkoutId });
    return createSignedWebhook({ type: 'checkout', checkoutId, paymentId: payment.id });
  },
  completeOnboarding: ({ onboardingUrl }) => submitHostedPage(onboardingUrl, {}),
});

it('creates a second refund for a reference that is repeated after an hour', async () => {
  const { booking } = await createConfirmedBooking();
  const { payment } = await processor.getCheckout({ checkoutId: booking.paymentIntentId });
  const request = { reference: booking.id, paymentId: payment.id, amountCents: 400 };
  const { refundId } = await processor.refundPayment(request);

  await advanceClock(HOUR_MS);

  assert.notEqual((await processor.refundPayment(request)).refundId, refundId);
});

describe('hosted pages', () => {
  it('shows the amount due', async () => {
    const { driver, booking } = await createPendingBooking();

    const page = await sendRequest(await getCheckoutUrl(driver, booking), 'GET', '');

    assert.match(page.body.toString(), /Pay \D*4[.,]00/);
  });

  it("sends the form's submitter to the return page", async () => {
    const { driver, booking } = await createPendingBooking();

    const response = await sendRequest(await getCheckoutUrl(driver, booking), 'POST', '', {
      body: Buffer.from('outcome=succeeded'),
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
    });

    assert.equal(response.headers.location, `${server.url}/payments/return`);
  });

  it('links the return page to the app', async () => {
    const page = await sendAnonymousRequest('GET', '/payments/return');

    assert.match(page.body.toString(), /href="app\.curbloop:\/\/payment-return"/);
  });

  it('serves an onboarding link only until it is used', async () => {
    const host = await createTestUser();
    const { onboardingUrl } = (await host.post('/host/payout-account/onboarding')).body;

    await submitHostedPage(onboardingUrl, {});

    assert.equal((await sendRequest(onboardingUrl, 'GET', '')).status, 410);
  });
});
