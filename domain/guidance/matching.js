import { calculateDistanceMeters, createBboxAround } from '../map/geometry.js';
import { findNearestPoint } from '../mapData/polyline.js';

const ROUTE_TOLERANCE_METERS = 25;
// Below this speed a GPS heading is mostly noise.
const MIN_HEADING_SPEED_METERS_PER_SECOND = 3;
// Above 90 degrees, because the heading lags behind in a corner.
const MAX_HEADING_ERROR_DEGREES = 100;
// The cost of one meter between a match and the expected offset, in meters of distance from the line.
const OFFSET_ERROR_WEIGHT = 0.5;

function projectOntoSegment(segment, fix) {
  const position = findNearestPoint([segment.start, segment.end], fix);
  return {
    position,
    bearingDegrees: segment.bearingDegrees,
    offsetMeters: segment.startMeters + calculateDistanceMeters(segment.start, position),
    gapMeters: calculateDistanceMeters(position, fix),
  };
}

/** The nearest point of each segment that passes within `maxGapMeters` of `fix`. */
function listCandidates({ segments }, fix, maxGapMeters) {
  // Comparing latitudes first avoids projecting onto thousands of segments each second.
  const { south, north } = createBboxAround(fix, maxGapMeters);
  return segments
    .filter(({ start, end }) => Math.max(start.lat, end.lat) >= south)
    .filter(({ start, end }) => Math.min(start.lat, end.lat) <= north)
    .map((segment) => projectOntoSegment(segment, fix))
    .filter((candidate) => candidate.gapMeters <= maxGapMeters);
}

function isHeadingCompatible({ headingDegrees, speedMetersPerSecond }, bearingDegrees) {
  const hasHeading =
    headingDegrees != null && speedMetersPerSecond >= MIN_HEADING_SPEED_METERS_PER_SECOND;
  if (!hasHeading) return true;
  const errorDegrees = Math.abs(((headingDegrees - bearingDegrees + 540) % 360) - 180);
  return errorDegrees <= MAX_HEADING_ERROR_DEGREES;
}

function getToleranceMeters(fix) {
  return ROUTE_TOLERANCE_METERS + (fix.accuracyMeters ?? 0);
}

/**
 * The point of `course` that best explains `fix`, or null if the fix is off the line or travels
 * against it. Where the line passes more than once, `expectedOffsetMeters` selects the pass.
 */
export function matchFix(course, fix, expectedOffsetMeters) {
  function calculateCost({ gapMeters, offsetMeters }) {
    return gapMeters + OFFSET_ERROR_WEIGHT * Math.abs(offsetMeters - expectedOffsetMeters);
  }

  const [bestMatch = null] = listCandidates(course, fix, getToleranceMeters(fix))
    .filter((candidate) => isHeadingCompatible(fix, candidate.bearingDegrees))
    .sort((first, second) => calculateCost(first) - calculateCost(second));
  return bestMatch;
}

/** Whether `fix` is no farther from the line than the origin was, as on the way out of a car park. */
export function isApproachingCourse(course, fix) {
  const maxGapMeters = course.originGapMeters + getToleranceMeters(fix);
  return listCandidates(course, fix, maxGapMeters).length > 0;
}
