import { calculateDistanceMeters } from '../map/geometry.js';

export const MAX_OUTCOME_DISTANCE_METERS = 100;
export const MAX_OUTCOMES_PER_DAY = 20;

const SPOT_RADIUS_METERS = 50;
const MAX_STOPPED_METERS_PER_SECOND = 2;

/** A report with no count stands for one space. Each outcome uses one. */
export function countRemainingSpaces({ spaces, outcomeCount }) {
  return (spaces ?? 1) - outcomeCount;
}

/**
 * Whether to ask the driver if they parked. A negative or missing speed counts as stopped.
 *
 * @param {boolean} hasRouteEnded The route ends on a road, which can be farther from the spot.
 */
export function isStoppedAtSpot(fix, spot, hasRouteEnded) {
  const radiusMeters = hasRouteEnded ? MAX_OUTCOME_DISTANCE_METERS : SPOT_RADIUS_METERS;
  return (
    (fix.speedMetersPerSecond ?? 0) <= MAX_STOPPED_METERS_PER_SECOND &&
    calculateDistanceMeters(fix, spot) <= radiusMeters
  );
}
