import { calculateDistanceMeters } from '../map/geometry.js';
import { selectCue } from './instructions.js';
import { isApproachingCourse, matchFix } from './matching.js';

const DESTINATION_RADIUS_METERS = { drive: 25, walk: 15 };
const MAX_GUIDANCE_ERROR_METERS = 50;
const OFF_ROUTE_FIX_COUNT = 3;
const ESTIMATE_REFRESH_METERS = 500;
const DEPARTURE_METERS = 100;

/** Whether the user has moved away again after arriving, as when they circle the block. */
export function hasLeftDestination(progress, fix) {
  return progress.hasArrived && calculateDistanceMeters(progress.fix, fix) > DEPARTURE_METERS;
}

export function isFixUsable(fix) {
  return (fix.accuracyMeters ?? 0) <= MAX_GUIDANCE_ERROR_METERS;
}

/** @param {object} course A result of `createCourse`. */
export function createProgress(course) {
  return {
    course,
    fix: null,
    match: null,
    offsetMeters: 0,
    hasJoinedCourse: false,
    offRouteFixCount: 0,
    cue: null,
    needsNewRoute: false,
    hasArrived: false,
  };
}

function isAtDestination({ destination, mode }, fix) {
  return calculateDistanceMeters(fix, destination) <= DESTINATION_RADIUS_METERS[mode];
}

function advanceDirectly(progress, fix) {
  const { course } = progress;
  return {
    ...progress,
    fix,
    hasArrived: isAtDestination(course, fix),
    // A trip that starts outside the imported area gets a street route once it enters.
    needsNewRoute:
      Boolean(course.route) &&
      calculateDistanceMeters(course.origin, fix) > ESTIMATE_REFRESH_METERS,
  };
}

function advanceOnRoute(progress, fix, match) {
  const { course } = progress;
  const { offsetMeters } = match;
  return {
    ...progress,
    fix,
    match,
    offsetMeters,
    hasJoinedCourse: true,
    offRouteFixCount: 0,
    needsNewRoute: false,
    cue: selectCue({ course, offsetMeters, fix }, progress.cue),
    // Measured along the line, which can pass the destination on the other carriageway first.
    hasArrived: course.lengthMeters - offsetMeters <= DESTINATION_RADIUS_METERS[course.mode],
  };
}

function advanceOffRoute(progress, fix) {
  const { course, hasJoinedCourse } = progress;
  const isApproaching = !hasJoinedCourse && isApproachingCourse(course, fix);
  const offRouteFixCount = isApproaching ? 0 : progress.offRouteFixCount + 1;
  const hasArrived = isAtDestination(course, fix);
  const needsNewRoute = offRouteFixCount >= OFF_ROUTE_FIX_COUNT;
  return { ...progress, fix, match: null, offRouteFixCount, needsNewRoute, hasArrived };
}

function estimateMovedMeters(previousFix, fix) {
  // At a standstill, the distance between two fixes is jitter.
  if (!previousFix || fix.speedMetersPerSecond === 0) return 0;
  return calculateDistanceMeters(previousFix, fix);
}

/** The progress after one more GPS fix. An inaccurate fix changes nothing, and arrival is final. */
export function advanceProgress(progress, fix) {
  if (progress.hasArrived || !isFixUsable(fix)) return progress;
  if (progress.course.isDirect) return advanceDirectly(progress, fix);

  const expectedOffsetMeters = progress.offsetMeters + estimateMovedMeters(progress.fix, fix);
  const match = matchFix(progress.course, fix, expectedOffsetMeters);
  return match ? advanceOnRoute(progress, fix, match) : advanceOffRoute(progress, fix);
}
