import * as z from 'zod';
import { idSchema, pageQuerySchema, timestampSchema } from '../schemas.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time.js';

/** Where the browser goes once the user has finished with one of the processor's pages. */
export const PAYMENT_RETURN_URL = 'app.curbloop://payment-return';

export const TRANSFER_DELAY_MS = DAY_MS;
export const MAX_UNREVIEWED_DISCOUNT_POINTS = 5000;
export const DISCOUNT_REVIEW_WINDOW_MS = 30 * DAY_MS;
export const EARNINGS_WEEK_COUNT = 8;
const FIRST_RETRY_DELAY_MS = MINUTE_MS;
export const MAX_RETRY_DELAY_MS = 6 * HOUR_MS;
export const MIN_REPORTED_FAILURE_COUNT = 3;

/** The wait after a refund's or a transfer's `failureCount`-th failure. */
export function calculateRetryDelayMs(failureCount) {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
}

export const checkoutSchema = z.object({ checkoutUrl: z.url() });

export const onboardingSchema = z.object({ onboardingUrl: z.url() });

export const payoutAccountSchema = z.object({ status: z.enum(['missing', 'incomplete', 'ready']) });

export const earningsSchema = z.object({
  currency: z.string(),
  pendingCents: z.int().describe('Earned and not yet transferred'),
  paidCents: z.int(),
  heldCents: z.int().describe('The part of pendingCents that is due but waits for holdReasons'),
  holdReasons: z.array(z.enum(['dispute', 'approval', 'payout_setup'])),
  weeks: z
    .array(z.object({ weekStart: z.iso.date(), pendingCents: z.int(), paidCents: z.int() }))
    .describe('By the Monday of the week in which each booking starts, up to the current week'),
});

export const paymentQueueQuerySchema = pageQuerySchema.extend({
  state: z.enum(['failing', 'awaiting_approval']),
});

export const queuedPaymentSchema = z.object({
  id: idSchema,
  type: z.enum(['refund', 'transfer']),
  bookingId: idSchema,
  listingTitle: z.string(),
  recipientId: idSchema,
  recipientName: z.string(),
  driverName: z.string(),
  amountCents: z.int(),
  currency: z.string(),
  pointsUsed: z.int(),
  failureCount: z.int(),
  lastError: z.string().nullable(),
  dueAt: timestampSchema,
});
