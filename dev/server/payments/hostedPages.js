import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { parseInput } from '@curbloop/server/routes/validation.js';
import escapeHtml from 'escape-html';
import express from 'express';
import * as z from 'zod';
import { renderHtmlPage } from '../htmlPage.js';
import { getCheckoutStatus, selectCheckout } from './fakeProcessor.js';
import { deliverEvent } from './webhooks.js';

const deliverySchema = z.object({ webhookCount: z.int().min(0).max(100).default(1) });

const attemptSchema = deliverySchema.extend({
  outcome: z.enum(['succeeded', 'declined', 'timeout']),
  amountCents: z.int().positive().optional().describe('Charges this instead of the amount due'),
});

const EXPIRED_PAGE = renderHtmlPage('This link has expired', '<p>Go back to Curbloop.</p>');

function renderCheckoutPage({ amountCents, currency, description }) {
  return renderHtmlPage(
    `Pay ${formatMoney(amountCents, currency)}`,
    `<p>${escapeHtml(description)}</p>
     <p>This test page moves no money. Choose what the card does.</p>
     <form method="post">
       <button name="outcome" value="succeeded">Pay with the test card</button>
       <button name="outcome" value="declined" class="card">
         Decline<small>The bank refuses the card</small>
       </button>
       <button name="outcome" value="timeout" class="card">
         Time out<small>The bank does not answer</small>
       </button>
     </form>`,
  );
}

const ONBOARDING_PAGE = renderHtmlPage(
  'Set up payouts',
  `<p>A real processor asks for your identity and bank account here. This test page needs neither.</p>
   <form method="post"><button>Use the test bank account</button></form>`,
);

/** An attempt on a paid checkout changes nothing, as a second press of Pay charges nothing. */
async function recordAttempt({ db, clock }, checkoutId, { outcome, amountCents }) {
  if (outcome === 'succeeded') {
    await db.execute(
      `UPDATE fake_processor.checkouts
       SET payment_id = 'payment_' || gen_random_uuid(), paid_cents = coalesce($2, amount_cents),
         paid_at = $3, failure_reason = NULL
       WHERE id = $1 AND payment_id IS NULL`,
      [checkoutId, amountCents, clock.now()],
    );
  } else {
    await db.execute(
      'UPDATE fake_processor.checkouts SET failure_reason = $2 WHERE id = $1 AND payment_id IS NULL',
      [checkoutId, outcome],
    );
  }
  return selectCheckout(db, checkoutId);
}

/** Sends a browser's form on to `returnUrl`, and gives a JSON caller the URL. */
function sendReturnUrl(request, response, returnUrl) {
  if (request.is('json')) response.json({ returnUrl });
  else response.redirect(303, returnUrl);
}

/** The checkout and onboarding pages. Their POST routes accept a form or JSON. */
export function createHostedPagesRouter({ db, clock, serverUrl }) {
  const router = express.Router();
  router.use(express.json(), express.urlencoded());

  router.get('/checkouts/:id', async (request, response) => {
    const checkout = await selectCheckout(db, request.params.id);
    const isPayable =
      checkout && !checkout.isCloseRequested && getCheckoutStatus(checkout, clock.now()) === 'open';
    if (isPayable) response.send(renderCheckoutPage(checkout));
    else response.status(410).send(EXPIRED_PAGE);
  });

  router.post('/checkouts/:id', async (request, response) => {
    const checkoutId = request.params.id;
    const attempt = parseInput(attemptSchema, request.body, 'body');
    const checkout = await selectCheckout(db, checkoutId);
    if (!checkout) throw new NotFoundError('checkout', checkoutId);
    if (getCheckoutStatus(checkout, clock.now()) === 'closed') {
      throw new RuleError('checkout_closed', `checkout ${checkoutId} has expired`);
    }

    const { paymentId, returnUrl } = await recordAttempt({ db, clock }, checkoutId, attempt);
    await deliverEvent(
      serverUrl,
      { type: 'checkout', checkoutId, paymentId },
      attempt.webhookCount,
    );
    sendReturnUrl(request, response, returnUrl);
  });

  router.get('/onboarding/:token', async (request, response) => {
    const account = await db.queryRow(
      'SELECT id FROM fake_processor.accounts WHERE link_token = $1',
      [request.params.token],
    );
    if (account) response.send(ONBOARDING_PAGE);
    else response.status(410).send(EXPIRED_PAGE);
  });

  router.post('/onboarding/:token', async (request, response) => {
    const { webhookCount } = parseInput(deliverySchema, request.body ?? {}, 'body');
    const account = await db.queryRow(
      `UPDATE fake_processor.accounts SET is_ready = true, link_token = NULL
       WHERE link_token = $1
       RETURNING id, return_url`,
      [request.params.token],
    );
    if (!account) throw new NotFoundError('onboarding link', request.params.token);

    await deliverEvent(serverUrl, { type: 'payout_account', accountId: account.id }, webhookCount);
    sendReturnUrl(request, response, account.returnUrl);
  });

  return router;
}
