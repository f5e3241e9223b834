import * as z from 'zod';
import { bboxQuerySchema, coordinatesSchema, idSchema, timestampSchema } from '../schemas.js';
import { reportSchema } from './reports.js';
import { zoneSchema } from './zones.js';

export const PIN_LAYERS = ['reports', 'offers', 'listings', 'parkingInfo'];

export const mapQuerySchema = z.object({ bbox: bboxQuerySchema });

const pinSchema = coordinatesSchema.extend({ id: idSchema }).loose();

const clusterSchema = coordinatesSchema.extend({
  id: z.string(),
  count: z.int(),
  layerCounts: z.partialRecord(z.enum(PIN_LAYERS), z.int()),
});

export const mapSchema = z.object({
  serverTime: timestampSchema,
  includesZones: z.boolean().describe('False when the viewport is too large to list its zones'),
  zones: z.array(zoneSchema),
  reports: z.array(reportSchema),
  offers: z.array(pinSchema),
  listings: z.array(pinSchema),
  parkingInfo: z.array(pinSchema),
  clusters: z.array(clusterSchema),
});
