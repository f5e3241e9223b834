import * as z from 'zod';
import { MAX_DURATION_MINUTES, MIN_DURATION_MINUTES } from '../rentals/bookingRules.js';
import {
  coordinatesQuerySchema,
  coordinatesSchema,
  idSchema,
  timestampSchema,
} from '../schemas.js';

export const parkingQuerySchema = z.object({
  origin: coordinatesQuerySchema,
  destination: coordinatesQuerySchema.optional().describe('The default is origin'),
  durationMinutes: z.coerce
    .number()
    .int()
    .min(1)
    .max(MAX_DURATION_MINUTES)
    .default(MIN_DURATION_MINUTES),
});

const baseOptionSchema = coordinatesSchema.extend({
  id: idSchema,
  street: z.string().nullable(),
  driveSeconds: z.int().describe('From origin to lat,lng'),
  walkSeconds: z.int().describe('Between lat,lng and destination'),
  isEstimate: z.boolean().describe('True when either time comes from a straight line'),
  costCents: z.int().nullable().describe('For the whole stay. Null when the price is unknown'),
  evidenceAt: timestampSchema.nullable().describe('When the space was last known to be available'),
});

export const parkingOptionSchema = z.discriminatedUnion('type', [
  baseOptionSchema.extend({
    type: z.literal('report'),
    spaces: z.int().nullable(),
    expiresAt: timestampSchema,
  }),
  baseOptionSchema.extend({
    type: z.literal('offer'),
    costPoints: z.int(),
    hasEnoughPoints: z.boolean(),
    leaveAt: timestampSchema,
    expiresAt: timestampSchema,
  }),
  baseOptionSchema.extend({ type: z.literal('listing'), name: z.string(), currency: z.string() }),
  baseOptionSchema.extend({
    type: z.literal('public_lot'),
    name: z.string().nullable(),
    hasFee: z.boolean().nullable(),
    capacity: z.int().nullable(),
  }),
]);

/** The driver can go there without accepting or booking anything first. */
export function isDirectOption({ type }) {
  return type === 'report' || type === 'public_lot';
}

/** The option is known to cost neither money nor points. */
export function isFreeOption(option) {
  return option.type === 'report' || option.hasFee === false;
}

/** False for an offer that the driver lacks the points to accept. */
export function isUsableOption(option) {
  return option.type !== 'offer' || option.hasEnoughPoints;
}
