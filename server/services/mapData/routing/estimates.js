import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { encodePolyline } from '@curbloop/domain/mapData/polyline.js';

// Progress along the straight line, which is slower than the speed along the streets.
const METERS_PER_SECOND = { drive: 6, walk: 1.1 };

export function estimateTravelTime(origin, destination, mode) {
  const distanceMeters = Math.round(calculateDistanceMeters(origin, destination));
  const durationSeconds = Math.round(distanceMeters / METERS_PER_SECOND[mode]);
  return { distanceMeters, durationSeconds, isEstimate: true };
}

function createStep(maneuver, instruction, fields) {
  return { maneuver, instruction, spokenInstruction: instruction, streetName: null, ...fields };
}

export function estimateRoute(origin, destination, mode) {
  const { distanceMeters, durationSeconds } = estimateTravelTime(origin, destination, mode);
  return {
    distanceMeters,
    durationSeconds,
    polyline: encodePolyline([origin, destination]),
    steps: [
      createStep('depart', 'Head toward your destination.', {
        distanceMeters,
        durationSeconds,
        pointIndex: 0,
      }),
      createStep('arrive', 'You have arrived at your destination.', {
        distanceMeters: 0,
        durationSeconds: 0,
        pointIndex: 1,
      }),
    ],
    isEstimate: true,
  };
}
