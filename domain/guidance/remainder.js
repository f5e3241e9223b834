import { getGreatCircleBearing } from 'geolib';
import { calculateDistanceMeters } from '../map/geometry.js';

function calculateRemainingSeconds(steps, offsetMeters) {
  let remainingSeconds = 0;
  steps.slice(0, -1).forEach((step, index) => {
    const endMeters = steps[index + 1].offsetMeters;
    if (endMeters <= offsetMeters) return;
    const fraction = Math.min(1, (endMeters - offsetMeters) / (endMeters - step.offsetMeters));
    remainingSeconds += fraction * step.durationSeconds;
  });
  return remainingSeconds;
}

function calculateDirectRemainder({ destination, route }, fix) {
  const distanceMeters = calculateDistanceMeters(fix, destination);
  return {
    position: fix,
    bearingDegrees: getGreatCircleBearing(fix, destination),
    points: [fix, destination],
    distanceMeters,
    durationSeconds: route?.distanceMeters
      ? (route.durationSeconds * distanceMeters) / route.distanceMeters
      : null,
  };
}

/**
 * The part of the trip that is still ahead. `position` is on the line while the user follows it,
 * and `durationSeconds` is null without a route.
 */
export function calculateRemainder({ course, match, offsetMeters, hasArrived }, fix) {
  if (course.isDirect) return calculateDirectRemainder(course, fix);

  const clampedOffsetMeters = Math.min(offsetMeters, course.lengthMeters);
  const segments = course.segments.filter(({ endMeters }) => endMeters >= clampedOffsetMeters);
  return {
    position: match && !hasArrived ? match.position : fix,
    bearingDegrees: match?.bearingDegrees ?? fix.headingDegrees ?? segments[0].bearingDegrees,
    points: [match?.position ?? segments[0].start, ...segments.map((segment) => segment.end)],
    distanceMeters: course.lengthMeters - clampedOffsetMeters,
    durationSeconds: calculateRemainingSeconds(course.steps, offsetMeters),
  };
}
