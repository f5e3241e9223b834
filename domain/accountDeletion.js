import * as z from 'zod';
import { DAY_MS } from './time.js';

/** What the other party of a past booking or handoff sees in place of a deleted user's name. */
export const DELETED_DISPLAY_NAME = 'Deleted user';

/** The longest time for which a deleted account's suspension applies to the same login. */
export const SUSPENDED_LOGIN_RETENTION_MS = 365 * DAY_MS;

export const deletionImpactSchema = z.object({
  points: z.int(),
  listingCount: z.int(),
  voucherCount: z.int(),
  activeOfferRole: z.enum(['leaver', 'seeker']).nullable().describe('Null with no live offer'),
  driverBookingCount: z.int().describe("The user's own bookings that would be cancelled"),
  hostBookingCount: z.int().describe("Their guests' bookings that would be cancelled"),
  hasActiveBooking: z.boolean().describe('A booking that has started runs to its end'),
  unpaidEarningsCents: z.int(),
  isPayoutReady: z.boolean(),
});
