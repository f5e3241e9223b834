import { calculateDistanceMeters } from '../map/geometry.js';
import { MAX_FIX_ERROR_METERS } from '../map/reports.js';
import { SECOND_MS, toEpochMs } from '../time.js';
import { ARRIVAL_RADIUS_METERS, HOLD_DURATION_MS, MAX_SEEKER_POSITION_AGE_MS } from './limits.js';

/** A fix that is too coarse for a report is no evidence of arrival either. */
export function isAtSpot(position, spot) {
  return (
    (position.accuracyMeters ?? 0) <= MAX_FIX_ERROR_METERS &&
    calculateDistanceMeters(position, spot) <= ARRIVAL_RADIUS_METERS
  );
}

/** Uses `seekerPosition` if given, and otherwise the seeker's last update while it is recent. */
export function isSeekerAtSpot(offer, now, seekerPosition) {
  if (seekerPosition) return isAtSpot(seekerPosition, offer);
  if (!offer.seekerProgress?.hasArrived) return false;
  return toEpochMs(now) - toEpochMs(offer.seekerProgress.updatedAt) <= MAX_SEEKER_POSITION_AGE_MS;
}

/**
 * Why the two drivers could miss each other if the offer were accepted at `now`, or null.
 *
 * @param {number} [etaSeconds] The seeker's drive time, if known.
 * @returns {'leaves_after_hold' | 'arrives_after_hold' | 'arrives_after_leave' | null}
 */
export function findAcceptWarning(offer, now, etaSeconds = 0) {
  const leaveInMs = Math.max(0, toEpochMs(offer.leaveAt) - toEpochMs(now));
  const etaMs = etaSeconds * SECOND_MS;
  if (leaveInMs > HOLD_DURATION_MS) return 'leaves_after_hold';
  if (etaMs > HOLD_DURATION_MS) return 'arrives_after_hold';
  if (etaMs > leaveInMs) return 'arrives_after_leave';
  return null;
}
