import { randomInt } from 'node:crypto';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { APPROXIMATE_RADIUS_METERS } from '@curbloop/domain/offers/limits.js';

const MIN_OFFSET_METERS = 30;

/**
 * A random position within `APPROXIMATE_RADIUS_METERS` of `position`. Store the result: the average
 * of several results converges on the exact position.
 */
export function createApproximatePosition(position) {
  // The square root makes the distribution uniform over the area rather than over the radius.
  const offsetMeters = Math.sqrt(randomInt(MIN_OFFSET_METERS ** 2, APPROXIMATE_RADIUS_METERS ** 2));
  return offsetPosition(position, offsetMeters, randomInt(360_000) / 1000);
}
