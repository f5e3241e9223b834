import * as z from 'zod';
import { coordinatesSchema, createTextSchema, idSchema, timestampSchema } from '../schemas.js';

export const FLAGS_TO_HIDE = 3;
export const MAX_FLAGS_PER_DAY = 20;
const MAX_FLAG_REASON_LENGTH = 500;
const MAX_FLAG_DETAILS_LENGTH = 400;
export const MAX_STAFF_NOTE_LENGTH = 500;

/**
 * The number of flags at which an item enters the staff queue, and at which it is hidden. A report
 * has no text and soon expires, so staff see it only once it is hidden. `offer_seeker` is a
 * leaver's flag on the driver who accepted their offer.
 */
export const FLAG_THRESHOLDS = {
  report: { queue: FLAGS_TO_HIDE, hide: FLAGS_TO_HIDE },
  parking_info: { queue: 1, hide: FLAGS_TO_HIDE },
  listing: { queue: 1, hide: Infinity },
  offer: { queue: 1, hide: Infinity },
  offer_seeker: { queue: 1, hide: Infinity },
};

const caseTargetTypeSchema = z.enum(Object.keys(FLAG_THRESHOLDS));

export const createFlagSchema = z.object({
  targetType: caseTargetTypeSchema.exclude(['offer_seeker']),
  targetId: idSchema,
  reason: createTextSchema({ maxLength: MAX_FLAG_REASON_LENGTH }).default(''),
});

export const flagFormSchema = z.object({
  summary: z.string().min(1),
  details: createTextSchema({ maxLength: MAX_FLAG_DETAILS_LENGTH }),
});

/** Joins the fields of `flagFormSchema` into the `reason` of a flag. */
export function formatFlagReason({ summary, details }) {
  return details ? `${summary}: ${details}` : summary;
}

export const flagSchema = createFlagSchema.extend({ id: idSchema, createdAt: timestampSchema });

export const staffNoteSchema = z.object({
  note: createTextSchema({ maxLength: MAX_STAFF_NOTE_LENGTH }).default(''),
});

export const caseSchema = z.object({
  id: idSchema,
  targetType: caseTargetTypeSchema,
  targetId: idSchema,
  status: z.enum(['open', 'restored', 'removed']),
  flaggedText: z.string().describe('The text of the item at its first flag'),
  flagCount: z.int(),
  authorId: idSchema.nullable().describe('Null once the author has deleted their account'),
  authorName: z.string().nullable(),
  createdAt: timestampSchema,
});

export const flaggedContentSchema = coordinatesSchema.extend({
  category: z.string().nullable().describe('The type of a report, or a Parking Info category'),
  text: z.string(),
  photoIds: z.array(idSchema),
  isHidden: z.boolean(),
  createdAt: timestampSchema,
});

export const caseFlagSchema = z.object({
  id: idSchema,
  userId: idSchema.nullable(),
  userName: z.string().nullable(),
  reason: z.string(),
  createdAt: timestampSchema,
});

export const caseDetailsSchema = caseSchema.extend({
  content: flaggedContentSchema.nullable().describe('The item as it is now. Null once deleted'),
  flags: z.array(caseFlagSchema),
});
