import * as z from 'zod';
import { idSchema } from './schemas.js';
import { DAY_MS } from './time.js';

export const MAX_PHOTO_EDGE_PIXELS = 1600;
export const THUMBNAIL_EDGE_PIXELS = 480;
export const MAX_UPLOAD_BYTES = 10 * 1024 * 1024;
export const MAX_UPLOAD_PIXELS = 25_000_000;
export const MAX_UNATTACHED_PHOTOS = 300;
export const UNATTACHED_PHOTO_LIFETIME_MS = DAY_MS;

export const photoSchema = z.object({ id: idSchema });
export const photoSizeSchema = z.enum(['full', 'thumbnail']);
export const photoQuerySchema = z.object({ size: photoSizeSchema.default('full') });

export function createPhotoIdsSchema({ minCount, maxCount }) {
  return z
    .array(idSchema)
    .min(minCount)
    .max(maxCount)
    .refine((photoIds) => new Set(photoIds).size === photoIds.length, 'must not repeat an id');
}
