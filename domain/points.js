import * as z from 'zod';
import { idSchema, timestampSchema } from './schemas.js';

export const POINTS_AWARDS = {
  report: 5,
  offer_completed: 15,
  listing_verified: 30,
  parking_info: 3,
};

const XP_LEVEL_FACTOR = 50;
export const EARNING_REASONS = [...Object.keys(POINTS_AWARDS), 'escrow_release'];

export const POINTS_REASONS = [
  ...EARNING_REASONS,
  'accept_escrow',
  'escrow_refund',
  'escrow_forfeit',
  'rental_discount',
  'rental_refund',
  'voucher',
  'adjustment',
];

/** XP equals points earned: refunds and forfeits give none, and spending takes none. */
export function calculateXpGain({ reason, delta }) {
  return EARNING_REASONS.includes(reason) ? delta : 0;
}

export function calculateLevel(xp) {
  return Math.floor(Math.sqrt(xp / XP_LEVEL_FACTOR)) + 1;
}

/** The lowest XP at which a user has `level`. */
export function calculateLevelThreshold(level) {
  return XP_LEVEL_FACTOR * (level - 1) ** 2;
}

/** The balance less the points that unpaid bookings have reserved. */
export function calculateSpendablePoints(user) {
  return user.points - user.reservedPoints;
}

export const pointsEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  delta: z.int(),
  reason: z.enum(POINTS_REASONS),
  refId: z.string(),
  createdAt: timestampSchema,
});
