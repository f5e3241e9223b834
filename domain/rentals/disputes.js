import * as z from 'zod';
import { createTextSchema, idSchema, timestampSchema } from '../schemas.js';
import { MINUTE_MS, toEpochMs } from '../time.js';
import { isInEffect } from './bookingRules.js';

const DISPUTE_LEAD_MS = 15 * MINUTE_MS;
const MAX_DISPUTE_NOTE_LENGTH = 500;

export const DISPUTE_REASON_LABELS = {
  occupied: 'Another vehicle is in the spot',
  blocked: 'The way in is blocked or locked',
  not_as_described: 'The spot is not as described',
};

/** A driver who arrives a little early can already report that they cannot park. */
export function isDisputable(booking, now) {
  return isInEffect(booking, now) && toEpochMs(now) >= toEpochMs(booking.start) - DISPUTE_LEAD_MS;
}

const reasonSchema = z.enum(Object.keys(DISPUTE_REASON_LABELS));
const noteSchema = createTextSchema({ maxLength: MAX_DISPUTE_NOTE_LENGTH }).default('');

export const createDisputeSchema = z.object({
  reason: reasonSchema,
  note: noteSchema,
  photoId: idSchema,
});

export const disputeDecisionSchema = z.object({ note: noteSchema });

export const disputeSchema = z.object({
  id: idSchema,
  bookingId: idSchema,
  status: z.enum(['open', 'approved', 'rejected']),
  reason: reasonSchema,
  note: z.string(),
  photoId: idSchema.nullable().describe('Null once the driver has deleted their account'),
  decisionNote: z.string(),
  createdAt: timestampSchema,
});

export const queuedDisputeSchema = disputeSchema.extend({
  listingId: idSchema,
  listingTitle: z.string(),
  listingPhotoIds: z.array(idSchema),
  driverId: idSchema,
  driverName: z.string(),
  driverDisputeCount: z.int(),
  hostId: idSchema,
  hostName: z.string(),
  start: timestampSchema,
  end: timestampSchema,
  timeZone: z.string(),
  totalCents: z.int(),
  pointsUsed: z.int(),
  currency: z.string(),
});
