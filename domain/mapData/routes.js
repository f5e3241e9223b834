import * as z from 'zod';
import { coordinatesQuerySchema } from '../schemas.js';

const MANEUVERS = [
  'depart',
  'arrive',
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'uturn_left',
  'keep_left',
  'slight_right',
  'right',
  'sharp_right',
  'uturn_right',
  'keep_right',
  'merge',
  'roundabout_enter',
  'roundabout_exit',
  'ferry',
];

export const routeQuerySchema = z.object({
  origin: coordinatesQuerySchema,
  destination: coordinatesQuerySchema,
  mode: z.enum(['drive', 'walk']).default('drive'),
  headingDegrees: z.coerce.number().min(0).max(360).optional(),
});

const routeStepSchema = z.object({
  maneuver: z.enum(MANEUVERS),
  instruction: z.string(),
  spokenInstruction: z.string(),
  streetName: z.string().nullable(),
  distanceMeters: z.int().describe('From this maneuver to the next'),
  durationSeconds: z.int(),
  pointIndex: z.int().describe('The index of the point of `polyline` where the maneuver happens'),
});

export const routeSchema = z.object({
  distanceMeters: z.int(),
  durationSeconds: z.int(),
  polyline: z.string().describe('An encoded polyline with precision 6'),
  steps: z.array(routeStepSchema),
  isEstimate: z.boolean().describe('True for a straight line, used where no street route is known'),
});
