import * as z from 'zod';
import { userSchema } from '../accounts.js';
import { hostListingSchema } from '../rentals/listings.js';
import { createTextSchema, pageQuerySchema, timestampSchema } from '../schemas.js';
import { caseSchema, MAX_STAFF_NOTE_LENGTH } from './flags.js';

export const MAX_USER_QUERY_LENGTH = 100;

export const userSearchQuerySchema = pageQuerySchema.extend({
  query: createTextSchema({ maxLength: MAX_USER_QUERY_LENGTH })
    .default('')
    .describe('Part of a display name, or a whole user id'),
  isSuspended: z.stringbool().optional(),
});

export const suspensionSchema = z.object({
  note: createTextSchema({ minLength: 1, maxLength: MAX_STAFF_NOTE_LENGTH }),
});

/** A user as staff see them. */
export const moderatedUserSchema = userSchema
  .pick({ id: true, displayName: true, role: true, level: true, points: true, createdAt: true })
  .extend({ suspendedAt: timestampSchema.nullable(), isDeleted: z.boolean() });

export const moderatedListingSchema = hostListingSchema
  .pick({ id: true, hostId: true, title: true, address: true, status: true })
  .extend({
    hostName: z.string(),
    isHostSuspended: z.boolean(),
    suspendedAt: timestampSchema.nullable(),
  });

export const userHistorySchema = moderatedUserSchema.extend({
  counts: z.object({
    reportCount: z.int(),
    parkingInfoCount: z.int(),
    handoffCount: z.int(),
    removedCount: z.int().describe("The user's items that staff removed"),
    restoredCount: z.int().describe("The user's flagged items that staff kept"),
    flagCount: z.int().describe('The flags that the user raised'),
    dismissedFlagCount: z.int().describe('Those of their flags whose item staff kept'),
  }),
  cases: z.array(caseSchema).describe("The latest cases about the user's items"),
  listings: z.array(moderatedListingSchema),
});
