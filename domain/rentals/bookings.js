import * as z from 'zod';
import { vehicleDescriptionSchema } from '../offers/vehicles.js';
import { idSchema, pageQuerySchema, timestampSchema } from '../schemas.js';
import { toEpochMs } from '../time.js';
import {
  BLOCK_MINUTES,
  MAX_DURATION_MINUTES,
  MIN_DURATION_MINUTES,
  START_STEP_MS,
} from './bookingRules.js';
import { disputeSchema } from './disputes.js';

export const localTimestampSchema = timestampSchema.describe(
  "The time on a clock at the listing, with that zone's UTC offset",
);

const blocksSchema = z.int().positive().max(MAX_DURATION_MINUTES).multipleOf(BLOCK_MINUTES);
export const durationSchema = blocksSchema.min(MIN_DURATION_MINUTES);

const expectedTotalSchema = z.int().nonnegative().nullish();

export const quoteRequestSchema = z.object({
  listingId: idSchema,
  start: timestampSchema
    .refine((start) => toEpochMs(start) % START_STEP_MS === 0, 'must be on a 5-minute mark')
    .nullish()
    .describe('Absent means the next 5-minute mark'),
  durationMinutes: durationSchema,
  applyPointsDiscount: z.boolean().default(false),
});

export const createBookingSchema = quoteRequestSchema.extend({
  vehicleId: idSchema.nullish(),
  expectedTotalCents: expectedTotalSchema,
});

export const createExtensionSchema = z.object({
  extraMinutes: blocksSchema,
  expectedTotalCents: expectedTotalSchema,
});

export const cancelBookingSchema = z.object({
  expectsRefund: z.boolean().default(false).describe('Refuses a cancellation that has no refund'),
});

export const bookingListQuerySchema = pageQuerySchema.extend({
  period: z.enum(['current', 'past']).optional(),
});

export const quoteSchema = z.object({
  start: timestampSchema,
  end: timestampSchema,
  localStart: localTimestampSchema,
  localEnd: localTimestampSchema,
  localRefundDeadline: localTimestampSchema,
  currency: z.string(),
  pricePerHourCents: z.int(),
  amountCents: z.int(),
  discountCents: z.int(),
  pointsUsed: z.int(),
  totalCents: z.int(),
});

const pendingChargeSchema = z.object({
  totalCents: z.int(),
  deadline: timestampSchema,
  localEnd: localTimestampSchema.describe("The booking's end once this charge is paid"),
  failureReason: z.enum(['declined', 'timeout', 'amount_mismatch']).nullable(),
});

export const bookingSchema = quoteSchema.extend({
  id: idSchema,
  listingId: idSchema,
  driverId: idSchema,
  role: z.enum(['driver', 'host']).describe("The viewer's role"),
  status: z.enum(['pending_payment', 'confirmed', 'active', 'completed', 'cancelled', 'failed']),
  listingTitle: z.string(),
  streetName: z.string(),
  photoIds: z.array(idSchema),
  rules: z.string(),
  timeZone: z.string(),
  address: z.string().nullable(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  instructions: z.string().nullable(),
  driverName: z.string(),
  vehicle: vehicleDescriptionSchema.nullable(),
  paymentIntentId: z.string().nullable(),
  pendingCharge: pendingChargeSchema.nullable().describe('For the booking or for an extension'),
  cancelledBy: z.enum(['driver', 'host', 'staff']).nullable(),
  isRefunded: z.boolean().describe("The booking's own money and points go back to the driver"),
  refund: z
    .object({ amountCents: z.int(), status: z.enum(['pending', 'succeeded']) })
    .nullable()
    .describe('Includes late and repeated payments'),
  earningsCents: z.int().nullable().describe('For the host only'),
  dispute: disputeSchema.nullable(),
  createdAt: timestampSchema,
  confirmedAt: timestampSchema.nullable(),
});

export const extensionOptionSchema = z.object({
  extraMinutes: z.int(),
  localEnd: localTimestampSchema,
  totalCents: z.int(),
});
