import { DAY_MS } from '../time.js';

/** How far from the saved position each nearby type reaches. Every other type is personal. */
export const NOTIFICATION_RADIUS_METERS = { report: 1000, offer: 2000 };
/** An inbox holds only the newest reports and offers, so its size does not depend on the city's. */
export const MAX_NEARBY_NOTIFICATIONS = 200;
export const PERSONAL_NOTIFICATION_LIFETIME_MS = 7 * DAY_MS;

export function isNearbyType(type) {
  return type in NOTIFICATION_RADIUS_METERS;
}
