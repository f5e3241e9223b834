import { addMilliseconds, DAY_MS, HOUR_MS } from '@curbloop/domain/time.js';
import { verifySignature } from './webhooks.js';

export const PAGES_PATH = '/fake-processor';
const CHECKOUT_LIFETIME_MS = DAY_MS;
const IDEMPOTENCY_KEY_LIFETIME_MS = HOUR_MS;
const MIN_CHARGE_CENTS = 50;

/** The pages share the host of `returnUrl`, which is the address that the phone can reach. */
function createPageUrl(path, returnUrl) {
  return new URL(`${PAGES_PATH}/${path}`, returnUrl).href;
}

export function selectCheckout(db, checkoutId) {
  return db.queryRow('SELECT * FROM fake_processor.checkouts WHERE id = $1', [checkoutId]);
}

export function getCheckoutStatus(checkout, now) {
  if (checkout.paymentId) return 'succeeded';
  return now < checkout.expiresAt ? 'open' : 'closed';
}

/** The id for the record of `reference`: the earlier call's, or a new one if its key has expired. */
async function resolveRecordId({ db, clock }, reference) {
  const now = clock.now();
  await db.execute(
    'DELETE FROM fake_processor.idempotency_keys WHERE reference = $1 AND expires_at <= $2',
    [reference, now],
  );
  const { recordId } = await db.queryRow(
    `INSERT INTO fake_processor.idempotency_keys (reference, expires_at) VALUES ($1, $2)
     ON CONFLICT (reference) DO UPDATE SET reference = $1
     RETURNING record_id`,
    [reference, addMilliseconds(now, IDEMPOTENCY_KEY_LIFETIME_MS)],
  );
  return recordId;
}

/**
 * A `PaymentProcessor` with the least convenient behaviour that real ones have: a page that is
 * already loaded stays payable after a decline and after `closeCheckout`, and a refund or transfer
 * that is repeated after an hour moves the money again.
 */
export function createFakeProcessor({ db, clock }) {
  return {
    getCurrencyRules: () => ({ minChargeCents: MIN_CHARGE_CENTS }),

    async createCheckout({ reference, bookingId, amountCents, currency, description, returnUrl }) {
      if (amountCents < MIN_CHARGE_CENTS) {
        throw new Error(
          `amountCents must be at least ${MIN_CHARGE_CENTS}; received ${amountCents}`,
        );
      }
      const expiresAt = addMilliseconds(clock.now(), CHECKOUT_LIFETIME_MS);
      const { id } = await db.queryRow(
        `INSERT INTO fake_processor.checkouts
           (reference, booking_id, amount_cents, currency, description, return_url, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (reference) DO UPDATE SET reference = $1
         RETURNING id`,
        [reference, bookingId, amountCents, currency, description, returnUrl, expiresAt],
      );
      return { checkoutId: id, checkoutUrl: createPageUrl(`checkouts/${id}`, returnUrl) };
    },

    async getCheckout({ checkoutId }) {
      const checkout = await selectCheckout(db, checkoutId);
      if (!checkout) throw new Error(`checkout ${checkoutId} does not exist`);
      const { paymentId, paidCents, currency, paidAt, failureReason } = checkout;
      return {
        status: getCheckoutStatus(checkout, clock.now()),
        failureReason,
        payment: paymentId && { id: paymentId, amountCents: paidCents, currency, paidAt },
      };
    },

    async closeCheckout({ checkoutId }) {
      await db.execute(
        'UPDATE fake_processor.checkouts SET is_close_requested = true WHERE id = $1',
        [checkoutId],
      );
    },

    async parseWebhook({ rawBody, headers }) {
      verifySignature(rawBody, headers);
      return JSON.parse(rawBody).events;
    },

    async refundPayment({ reference, paymentId, amountCents }) {
      const refundId = await resolveRecordId({ db, clock }, reference);
      await db.execute(
        `INSERT INTO fake_processor.refunds (id, reference, payment_id, amount_cents)
         VALUES ($1, $2, $3, $4)
         ON CONFLICT (id) DO NOTHING`,
        [refundId, reference, paymentId, amountCents],
      );
      return { refundId, status: 'succeeded' };
    },

    async findRefund({ reference }) {
      const refund = await db.queryRow(
        'SELECT id FROM fake_processor.refunds WHERE reference = $1',
        [reference],
      );
      return refund ? { refundId: refund.id, status: 'succeeded' } : null;
    },

    async startOnboarding({ reference, returnUrl }) {
      const { id, linkToken } = await db.queryRow(
        `INSERT INTO fake_processor.accounts (reference, return_url, link_token)
         VALUES ($1, $2, gen_random_uuid())
         ON CONFLICT (reference) DO UPDATE SET return_url = $2, link_token = excluded.link_token
         RETURNING id, link_token`,
        [reference, returnUrl],
      );
      return { accountId: id, onboardingUrl: createPageUrl(`onboarding/${linkToken}`, returnUrl) };
    },

    async syncPayoutAccount({ accountId }) {
      const account = await db.queryRow(
        'SELECT is_ready FROM fake_processor.accounts WHERE id = $1',
        [accountId],
      );
      if (!account) throw new Error(`account ${accountId} does not exist`);
      return account;
    },

    async createTransfer({ reference, accountId, amountCents }) {
      const transferId = await resolveRecordId({ db, clock }, reference);
      const rowCount = await db.execute(
        `INSERT INTO fake_processor.transfers (id, reference, account_id, amount_cents)
         SELECT $1, $2, id, $4 FROM fake_processor.accounts WHERE id = $3 AND is_ready
         ON CONFLICT (id) DO UPDATE SET reference = $2`,
        [transferId, reference, accountId, amountCents],
      );
      if (rowCount === 0) throw new Error(`account ${accountId} cannot receive transfers`);
      return { transferId };
    },

    async findTransfer({ reference }) {
      const transfer = await db.queryRow(
        'SELECT id FROM fake_processor.transfers WHERE reference = $1',
        [reference],
      );
      return transfer ? { transferId: transfer.id } : null;
    },
  };
}
