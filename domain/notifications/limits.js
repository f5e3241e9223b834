import { DAY_MS } from '../time.js';

/** How far from the saved position each nearby type reaches. Every other type is personal. */
export const NOTIFICATION_RADIUS_METERS = { report: 1000, offer: 2000 };
export const PERSONAL_NOTIFICATION_LIFETIME_MS = 7 * DAY_MS;

export function isNearbyType(type) {
  return type in NOTIFICATION_RADIUS_METERS;
}
