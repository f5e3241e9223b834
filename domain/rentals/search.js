import * as z from 'zod';
import { bboxQuerySchema, timestampSchema } from '../schemas.js';
import { MIN_DURATION_MINUTES } from './bookingRules.js';
import { durationSchema, localTimestampSchema } from './bookings.js';
import { publicListingSchema } from './listings.js';

export const SEARCH_PAGE_SIZE = 100;
export const MAX_SEARCH_OFFSET = 5000;

const durationQuerySchema = z.coerce.number().pipe(durationSchema);

export const searchQuerySchema = z.object({
  bbox: bboxQuerySchema,
  start: timestampSchema.optional(),
  wallClockStart: z.iso
    .datetime({ local: true })
    .optional()
    .describe('Replaces start with the time on a clock in bbox, such as 2027-03-14T13:00'),
  durationMinutes: durationQuerySchema.optional(),
  cursor: z.coerce.number().int().min(0).max(MAX_SEARCH_OFFSET).optional(),
});

export const searchResultSchema = publicListingSchema.extend({
  isOwn: z.boolean(),
  distanceMeters: z.int().describe('From the centre of bbox to the approximate position'),
  start: timestampSchema.nullable(),
  end: timestampSchema.nullable(),
  amountCents: z.int().nullable().describe('Null when the search names no time'),
});

export const freeTimesQuerySchema = z.object({
  date: z.iso.date().optional().describe('At the listing. The default is the first free date'),
  durationMinutes: durationQuerySchema.default(MIN_DURATION_MINUTES),
});

export const freeTimesSchema = z.object({
  date: z.iso.date(),
  firstDate: z.iso.date(),
  lastDate: z.iso.date(),
  nextFreeDate: z.iso.date().nullable().describe('The first date after `date` that has a start'),
  canParkNow: z.boolean(),
  localStarts: z.array(localTimestampSchema).describe('Every start on `date` that can be booked'),
  ranges: z
    .array(z.object({ localStart: localTimestampSchema, localEnd: localTimestampSchema }))
    .describe('The free parts of `date`, whatever the duration'),
});
