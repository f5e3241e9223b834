import { getGreatCircleBearing } from 'geolib';
import { calculateDistanceMeters, offsetPosition } from './geometry.js';

/** The last `lengthMeters` of a path of `{ lat, lng }` points, or all of a shorter path. */
export function slicePathEnd(points, lengthMeters) {
  let remainingMeters = lengthMeters;
  for (let index = points.length - 1; index > 0; index -= 1) {
    const [segmentStart, segmentEnd] = points.slice(index - 1, index + 1);
    const segmentMeters = calculateDistanceMeters(segmentStart, segmentEnd);
    if (segmentMeters > remainingMeters) {
      const bearingDegrees = getGreatCircleBearing(segmentEnd, segmentStart);
      return [offsetPosition(segmentEnd, remainingMeters, bearingDegrees), ...points.slice(index)];
    }
    remainingMeters -= segmentMeters;
  }
  return points;
}
