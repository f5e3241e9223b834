import * as z from 'zod';
import { coordinatesQuerySchema, coordinatesSchema, createTextSchema } from '../schemas.js';

export const MAX_QUERY_LENGTH = 200;

export const geocodeQuerySchema = z.object({
  query: createTextSchema({ maxLength: MAX_QUERY_LENGTH }),
  biasPosition: coordinatesQuerySchema.optional(),
});

export const reverseGeocodeQuerySchema = z.object({ position: coordinatesQuerySchema });

export const geocodeResultSchema = coordinatesSchema.extend({
  label: z.string(),
  type: z.enum(['address', 'street', 'place']),
  street: z.string().nullable(),
  houseNumber: z.string().nullable(),
  isHouseNumberMissing: z.boolean().describe('The query has a house number that the street lacks'),
});
