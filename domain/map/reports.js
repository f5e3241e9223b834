import * as z from 'zod';
import { coordinatesSchema, idSchema, positionSchema, timestampSchema } from '../schemas.js';
import { speedFields } from '../speedCheck.js';
import { MINUTE_MS, SECOND_MS } from '../time.js';

export const REPORT_LIFETIME_MS = 20 * MINUTE_MS;
export const MAX_REWARDED_REPORTS_PER_DAY = 10;
export const MAX_REPORTED_SPACES = 20;
export const MAX_FIX_AGE_MS = 30 * SECOND_MS;
export const MAX_FIX_ERROR_METERS = 100;

export const REPORT_TYPE_LABELS = { empty: 'Empty spot', busy: 'Busy', full: 'Full' };

const reportTypeSchema = z.enum(['empty', 'busy', 'full']);

export const reportFormSchema = z.object({
  type: reportTypeSchema,
  spaces: z.int().min(1).max(MAX_REPORTED_SPACES).nullish(),
});

export const accuratePositionSchema = positionSchema.extend({
  accuracyMeters: z.number().nonnegative().max(MAX_FIX_ERROR_METERS).nullish(),
});

export const createReportSchema = accuratePositionSchema.extend({
  ...reportFormSchema.shape,
  ...speedFields,
});

export const reportSchema = coordinatesSchema.extend({
  id: idSchema,
  geohash: z.string(),
  type: reportTypeSchema,
  spaces: z.int().nullable(),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});

const authorFieldsSchema = z.object({ userId: idSchema, flags: z.int(), hidden: z.boolean() });

export const reportDetailsSchema = reportSchema.extend(authorFieldsSchema.partial().shape);

export const createdReportSchema = reportSchema.extend({
  ...authorFieldsSchema.shape,
  pointsEarned: z.int(),
  dailyLimitReached: z.boolean(),
});
