import * as z from 'zod';
import { createPhotoIdsSchema } from '../photos.js';
import { coordinatesSchema, createTextSchema, idSchema, timestampSchema } from '../schemas.js';

export const MAX_PARKING_INFO_PER_DAY = 10;
export const MAX_PARKING_INFO_PHOTOS = 4;
const MIN_PARKING_INFO_LENGTH = 10;
export const MAX_PARKING_INFO_LENGTH = 500;

export const PARKING_INFO_CATEGORY_LABELS = {
  sign: 'Sign',
  entrance: 'Entrance',
  curb_rule: 'Curb rule',
  hidden_lot: 'Hidden lot',
};

const categorySchema = z.enum(Object.keys(PARKING_INFO_CATEGORY_LABELS));
const photoIdsSchema = createPhotoIdsSchema({ minCount: 0, maxCount: MAX_PARKING_INFO_PHOTOS });

export const parkingInfoFormSchema = coordinatesSchema.extend({
  category: categorySchema,
  text: createTextSchema({
    minLength: MIN_PARKING_INFO_LENGTH,
    maxLength: MAX_PARKING_INFO_LENGTH,
  }),
});

export const createParkingInfoSchema = parkingInfoFormSchema.extend({
  photoIds: photoIdsSchema.default([]),
});

export const updateParkingInfoSchema = parkingInfoFormSchema
  .extend({ photoIds: photoIdsSchema })
  .partial();

export const parkingInfoSchema = coordinatesSchema.extend({
  id: idSchema,
  userId: idSchema.optional().describe('Only for the author'),
  category: categorySchema,
  text: z.string(),
  photoIds: z.array(idSchema),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  hidden: z.boolean().describe('Only the author can read a hidden item'),
  isOwn: z.boolean(),
});

export const createdParkingInfoSchema = parkingInfoSchema.extend({ pointsEarned: z.int() });
