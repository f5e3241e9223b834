import { getGreatCircleBearing } from 'geolib';
import { createCourse } from '../../guidance/course.js';
import { advanceProgress, createProgress } from '../../guidance/progress.js';
import { calculateDistanceMeters, offsetPosition } from '../../map/geometry.js';
import { encodePolyline } from '../../mapData/polyline.js';

const GRID_ORIGIN = { lat: 52, lng: 5 };
const SPEED_METERS_PER_SECOND = 10;

/** A grid point is `[eastMeters, northMeters]`. */
export function toPosition([eastMeters, northMeters]) {
  return offsetPosition(offsetPosition(GRID_ORIGIN, northMeters, 0), eastMeters, 90);
}

export function createFix(gridPoint, fields) {
  return { ...toPosition(gridPoint), accuracyMeters: 5, ...fields };
}

/** A course with a step at each of `gridPoints`, whose `instruction` is "step N". */
export function createGridCourse(gridPoints, { isEstimate = false, ...tripFields } = {}) {
  const points = gridPoints.map(toPosition);
  const maneuvers = ['depart', ...points.slice(2).map(() => 'left'), 'arrive'];
  const steps = points.map((point, pointIndex) => {
    const distanceMeters = calculateDistanceMeters(point, points[pointIndex + 1] ?? point);
    return {
      maneuver: maneuvers[pointIndex],
      instruction: `step ${pointIndex}`,
      distanceMeters,
      durationSeconds: distanceMeters / SPEED_METERS_PER_SECOND,
      pointIndex,
    };
  });
  const distanceMeters = steps.reduce((total, step) => total + step.distanceMeters, 0);
  const durationSeconds = distanceMeters / SPEED_METERS_PER_SECOND;
  return createCourse({
    origin: points[0],
    destination: points.at(-1),
    mode: 'drive',
    route: { polyline: encodePolyline(points), steps, distanceMeters, durationSeconds, isEstimate },
    ...tripFields,
  });
}

/** One fix for each second of a drive through `gridPoints`, without the last point. */
export function listDriveFixes(gridPoints) {
  const points = gridPoints.map(toPosition);
  return points.slice(1).flatMap((end, index) => {
    const start = points[index];
    const headingDegrees = getGreatCircleBearing(start, end);
    const length = Math.round(calculateDistanceMeters(start, end) / SPEED_METERS_PER_SECOND);
    return Array.from({ length }, (element, second) => ({
      ...offsetPosition(start, second * SPEED_METERS_PER_SECOND, headingDegrees),
      accuracyMeters: 5,
      headingDegrees,
      speedMetersPerSecond: SPEED_METERS_PER_SECOND,
    }));
  });
}

/** The progress after each of `fixes`. */
export function traceProgress(course, fixes) {
  let progress = createProgress(course);
  return fixes.map((fix) => (progress = advanceProgress(progress, fix)));
}

export function getFinalProgress(course, fixes) {
  return traceProgress(course, fixes).at(-1);
}
