import { getGreatCircleBearing } from 'geolib';
import { calculateDistanceMeters } from '../map/geometry.js';
import { decodePolyline } from '../mapData/polyline.js';

const WALKING_METERS_PER_SECOND = 1.4;

function createSegments(points) {
  let offsetMeters = 0;
  return points.slice(1).map((end, index) => {
    const start = points[index];
    const startMeters = offsetMeters;
    offsetMeters += calculateDistanceMeters(start, end);
    const bearingDegrees = getGreatCircleBearing(start, end);
    return { start, end, startMeters, endMeters: offsetMeters, bearingDegrees };
  });
}

/** A route ends on the nearest road. A car stops there, and a pedestrian continues. */
function extendWalk({ points, steps }, destination) {
  const extraMeters = calculateDistanceMeters(points.at(-1), destination);
  const [lastLeg, arrival] = steps.slice(-2);
  return {
    points: [...points, destination],
    steps: [
      ...steps.slice(0, -2),
      {
        ...lastLeg,
        distanceMeters: lastLeg.distanceMeters + extraMeters,
        durationSeconds: lastLeg.durationSeconds + extraMeters / WALKING_METERS_PER_SECOND,
      },
      { ...arrival, pointIndex: points.length },
    ],
  };
}

/**
 * A route prepared for guidance: each segment and step has its offset in meters from the start.
 * With an estimate or no route, the course `isDirect`: it has no turns and points at `destination`.
 *
 * @param {'drive' | 'walk'} trip.mode
 * @param {object} [trip.route] A `routeSchema` value that was requested from `trip.origin`.
 */
export function createCourse({ origin, destination, mode, route }) {
  const trip = { origin, destination, mode, route };
  if (!route || route.isEstimate) return { ...trip, isDirect: true };

  const roadPath = { points: decodePolyline(route.polyline), steps: route.steps };
  const { points, steps } = mode === 'walk' ? extendWalk(roadPath, destination) : roadPath;
  const segments = createSegments(points);
  const pointOffsets = [0, ...segments.map((segment) => segment.endMeters)];
  return {
    ...trip,
    isDirect: false,
    segments,
    lengthMeters: pointOffsets.at(-1),
    originGapMeters: calculateDistanceMeters(origin, points[0]),
    steps: steps.map((step) => ({ ...step, offsetMeters: pointOffsets[step.pointIndex] })),
  };
}
