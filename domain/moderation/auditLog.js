import * as z from 'zod';
import { idSchema, pageQuerySchema, timestampSchema } from '../schemas.js';

export const auditLogQuerySchema = pageQuerySchema.extend({ targetId: idSchema.optional() });

export const staffActionSchema = z.object({
  id: idSchema,
  staffId: idSchema,
  staffName: z.string(),
  action: z.string(),
  targetType: z.string(),
  targetId: idSchema,
  targetName: z.string().nullable().describe('The current name of a user or a listing'),
  authorId: idSchema.nullable().describe('The author, if the target was flagged'),
  authorName: z.string().nullable(),
  note: z.string().nullable(),
  createdAt: timestampSchema,
});
