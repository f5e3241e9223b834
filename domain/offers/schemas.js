import * as z from 'zod';
import {
  coordinatesSchema,
  createTextSchema,
  idSchema,
  positionSchema,
  timestampSchema,
} from '../schemas.js';
import { speedFields } from '../speedCheck.js';
import { OFFER_STATUSES } from './lifecycle.js';
import { MAX_LEAVE_IN_MINUTES, MAX_NOTE_LENGTH } from './limits.js';
import { vehicleDescriptionSchema } from './vehicles.js';

const offerRoleSchema = z.enum(['leaver', 'seeker']);
const messageCodeSchema = z.enum(['on_way', 'here', 'leaving', 'cancel']);
const starsSchema = z.int().min(1).max(5);

export const offerFormSchema = z.object({
  leaveInMinutes: z.int().min(0).max(MAX_LEAVE_IN_MINUTES),
  note: createTextSchema({ maxLength: MAX_NOTE_LENGTH }).nullish(),
});

export const createOfferSchema = coordinatesSchema.extend({
  ...offerFormSchema.shape,
  vehicleId: idSchema,
});

export const acceptOfferSchema = z.object({
  vehicleId: idSchema.nullish().describe("The default is the seeker's default vehicle"),
});

export const completeOfferSchema = z.object({
  position: positionSchema.nullish().describe('Counts only when the seeker sends it'),
  distanceConfirmed: z.boolean().optional().describe('Counts only when the seeker sends it'),
});

export const reportSpotGoneSchema = z.object({
  position: positionSchema.nullish(),
  ...speedFields,
});

export const createMessageSchema = z.object({ code: messageCodeSchema, ...speedFields });

export const createRatingSchema = z.object({ stars: starsSchema });

export const messageSchema = z.object({
  id: idSchema,
  offerId: idSchema,
  senderId: idSchema,
  code: messageCodeSchema,
  sentAt: timestampSchema,
});

export const ratingSchema = z.object({
  id: idSchema,
  offerId: idSchema,
  raterId: idSchema,
  rateeId: idSchema.nullable(),
  stars: starsSchema,
});

export const ratingSummarySchema = z.object({ count: z.int(), average: z.number().nullable() });

const etaSchema = z.object({
  etaSeconds: z.number(),
  isEstimate: z.boolean().describe('True when the ETA follows a straight line'),
  hasArrived: z.boolean(),
});

export const positionResultSchema = etaSchema.extend({ distanceMeters: z.number() });

const seekerProgressSchema = etaSchema.extend({
  approachPolyline: z.string().nullable().describe('The last 500 m of the route, precision 6'),
  isNearby: z.boolean().describe('True when the seeker is at the start of approachPolyline'),
  updatedAt: timestampSchema,
});

const partyFieldsSchema = z.object({
  leaverId: idSchema,
  seekerId: idSchema.nullable(),
  vehicleId: idSchema.nullable(),
  seekerVehicleId: idSchema.nullable(),
  seekerVehicle: vehicleDescriptionSchema.nullable(),
  escrowPoints: z.int(),
  acceptedAt: timestampSchema.nullable(),
  completedAt: timestampSchema.nullable(),
  cancelledBy: offerRoleSchema.nullable(),
  confirmationRequestedAt: timestampSchema.nullable(),
  spotGoneAt: timestampSchema.nullable(),
  messages: z.array(messageSchema),
  ownStars: starsSchema.nullable(),
  note: z.string(),
  seekerProgress: seekerProgressSchema.nullable(),
});

/** A third party gets none of the optional fields. */
export const offerSchema = coordinatesSchema.extend({
  id: idSchema,
  status: z.enum(OFFER_STATUSES),
  role: offerRoleSchema.nullable().describe("The viewer's role"),
  isApproximate: z.boolean(),
  leaveAt: timestampSchema,
  expiresAt: timestampSchema,
  vehicle: vehicleDescriptionSchema.nullable(),
  leaverRating: ratingSummarySchema,
  ...partyFieldsSchema.partial().shape,
});
