import * as z from 'zod';
import { coordinatesSchema, idSchema } from '../schemas.js';

/** From the most to the least important. */
export const ROAD_CLASSES = [
  'motorway',
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'residential',
  'service',
  'path',
];

export const streetSchema = z.object({
  name: z.string().nullable(),
  roadClass: z.enum(ROAD_CLASSES),
  polyline: z.string().describe('An encoded polyline with precision 6'),
});

export const publicLotSchema = coordinatesSchema.extend({
  id: idSchema,
  name: z.string().nullable(),
  street: z.string().nullable().describe('The nearest named street'),
  hasFee: z.boolean().nullable(),
  capacity: z.int().nullable(),
});
