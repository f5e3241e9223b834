import * as z from 'zod';
import { RuleError } from '../errors.js';
import { createPhotoIdsSchema } from '../photos.js';
import { coordinatesSchema, createTextSchema, idSchema, timestampSchema } from '../schemas.js';
import { availabilitySchema, blockedDatesSchema } from './availability.js';

export const MAX_LISTINGS_PER_HOST = 100;
export const MAX_LISTING_PHOTOS = 6;
export const MAX_PRICE_PER_HOUR_CENTS = 10_000_000;
const MAX_TITLE_LENGTH = 80;
const MAX_ADDRESS_LENGTH = 200;
const MAX_LISTING_TEXT_LENGTH = 1000;
const MAX_REJECTION_REASON_LENGTH = 500;
export const DUPLICATE_RADIUS_METERS = 50;

/** For each action, the status that it leads to from each status that allows it. */
const LISTING_TRANSITIONS = {
  verify: { pending_verification: 'verified' },
  reject: { pending_verification: 'rejected' },
  pause: { verified: 'paused', paused: 'paused' },
  resume: { paused: 'verified', verified: 'verified' },
};

/** @throws {RuleError} `invalid_listing_status` */
export function getNextListingStatus(status, action) {
  const nextStatus = LISTING_TRANSITIONS[action][status];
  if (nextStatus) return nextStatus;
  const allowedStatuses = Object.keys(LISTING_TRANSITIONS[action]).join(' or ');
  throw new RuleError(
    'invalid_listing_status',
    `status must be ${allowedStatuses} to ${action} a listing; received ${status}`,
  );
}

export function isLocationChanged(listing, edited) {
  return ['address', 'lat', 'lng'].some((field) => edited[field] !== listing[field]);
}

/** Whether saving `edited` sends the listing to staff. Reordering the photos does not. */
export function isVerificationRequired(listing, edited) {
  const hasSamePhotos =
    edited.photoIds.length === listing.photoIds.length &&
    edited.photoIds.every((photoId) => listing.photoIds.includes(photoId));
  return listing.status === 'rejected' || isLocationChanged(listing, edited) || !hasSamePhotos;
}

const listingStatusSchema = z.enum(['pending_verification', 'verified', 'rejected', 'paused']);
const listingTextSchema = createTextSchema({ maxLength: MAX_LISTING_TEXT_LENGTH });

export const createListingSchema = coordinatesSchema.extend({
  title: createTextSchema({ minLength: 1, maxLength: MAX_TITLE_LENGTH }).overwrite((title) =>
    title.replace(/\s+/g, ' '),
  ),
  address: createTextSchema({ minLength: 1, maxLength: MAX_ADDRESS_LENGTH }),
  photoIds: createPhotoIdsSchema({ minCount: 1, maxCount: MAX_LISTING_PHOTOS }),
  pricePerHourCents: z.int().min(1).max(MAX_PRICE_PER_HOUR_CENTS),
  instructions: listingTextSchema,
  rules: listingTextSchema.optional(),
  availability: availabilitySchema,
});

export const updateListingSchema = createListingSchema.partial();
export const updateBlockedDatesSchema = z.object({ blockedDates: blockedDatesSchema });
export const verifyListingSchema = z.object({ revision: z.int() });
export const rejectListingSchema = verifyListingSchema.extend({
  reason: createTextSchema({ minLength: 1, maxLength: MAX_REJECTION_REASON_LENGTH }),
});

export const hostTermsSchema = z.object({
  minPricePerHourCents: z.int(),
  commissionPercent: z.number(),
});

export const publicListingSchema = coordinatesSchema.extend({
  id: idSchema,
  title: z.string(),
  streetName: z.string().describe('Empty when the address names no street'),
  isApproximate: z.boolean().describe('Whether lat and lng are the approximate position'),
  photoIds: z.array(idSchema),
  pricePerHourCents: z.int(),
  currency: z.string(),
  rules: z.string(),
  availability: availabilitySchema,
  timeZone: z.string(),
  status: listingStatusSchema,
});

/** A listing as its host and staff see it. */
export const hostListingSchema = publicListingSchema.extend({
  hostId: idSchema,
  address: z.string(),
  instructions: z.string(),
  blockedDates: blockedDatesSchema,
  revision: z.int(),
  rejectionReason: z.string().nullable(),
  isSuspended: z.boolean(),
  createdAt: timestampSchema,
  submittedAt: timestampSchema,
});

/** The public fields, and those private ones that the viewer may see. */
export const listingSchema = hostListingSchema.partial().extend({
  ...publicListingSchema.shape,
  isOwn: z.boolean(),
  localDate: z.iso.date().describe("Today's date at the listing"),
});

export const verificationItemSchema = hostListingSchema.extend({
  hostDisplayName: z.string(),
  wasVerified: z.boolean(),
  geocodedAddress: coordinatesSchema
    .extend({ label: z.string(), isHouseNumberMissing: z.boolean(), distanceMeters: z.int() })
    .nullable()
    .describe('Where the map data has the address, and how far that is from the pin'),
  nearbyListings: z.array(
    coordinatesSchema.extend({
      id: idSchema,
      title: z.string(),
      address: z.string(),
      status: listingStatusSchema,
      isSameHost: z.boolean(),
      distanceMeters: z.int(),
    }),
  ),
});
