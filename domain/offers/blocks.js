import * as z from 'zod';
import { idSchema, timestampSchema } from '../schemas.js';
import { vehicleDescriptionSchema } from './vehicles.js';

/** Public records carry no user id, so a block names one of the author's items. */
export const createBlockSchema = z.object({
  targetType: z.enum(['offer', 'report', 'parking_info', 'listing']),
  targetId: idSchema,
});

export const blockSchema = createBlockSchema.extend({
  id: idSchema,
  vehicle: vehicleDescriptionSchema.nullable().describe("The blocked driver's vehicle on an offer"),
  createdAt: timestampSchema,
});
