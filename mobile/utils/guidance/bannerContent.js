import { findNextStep } from '@curbloop/domain/guidance/instructions.js';
import { formatDistance } from '../format.js';

const FOLLOWING_STEP_METERS = { drive: 150, walk: 30 };
const COMPASS_POINTS = [
  'north',
  'north-east',
  'east',
  'south-east',
  'south',
  'south-west',
  'west',
  'north-west',
];

function describeBearing(bearingDegrees) {
  return COMPASS_POINTS[Math.round(bearingDegrees / 45) % COMPASS_POINTS.length];
}

function describeStep({ maneuver, instruction }) {
  const text = maneuver === 'arrive' ? 'Arrive at your destination' : instruction;
  return { maneuver, instruction: text.replace(/\.$/, '') };
}

function describeNextStep({ course, offsetMeters }) {
  const { step, stepIndex, distanceMeters } = findNextStep(course, offsetMeters);
  const followingStep = course.steps[stepIndex + 1];
  const isFollowedClosely =
    followingStep && step.distanceMeters <= FOLLOWING_STEP_METERS[course.mode];
  return {
    ...describeStep(step),
    headline: distanceMeters < 10 ? 'Now' : formatDistance(distanceMeters),
    followingStep: isFollowedClosely ? describeStep(followingStep) : null,
  };
}

/** The props of `TurnBanner`. `remainder` is null while there is no fix. */
export function getBannerContent({ progress, remainder, permission, title, isOnline }) {
  const { course } = progress;
  if (progress.hasArrived) {
    return { maneuver: 'arrive', headline: "You've arrived", instruction: title };
  }
  if (permission === 'approximate') {
    return {
      icon: 'location-outline',
      headline: 'Precise location is off',
      instruction: 'Directions need your exact position',
    };
  }
  if (permission && permission !== 'precise') {
    return {
      icon: 'location-outline',
      headline: 'Location is off',
      instruction: 'Turn it on to get directions',
    };
  }
  if (!remainder) {
    return {
      icon: 'locate-outline',
      headline: 'Finding your location',
      instruction: 'Check that location services are on',
    };
  }
  if (course.isDirect) {
    return {
      icon: 'compass-outline',
      headline: `Head ${describeBearing(remainder.bearingDegrees)}`,
      instruction: title,
    };
  }
  if (progress.needsNewRoute) {
    const instruction = isOnline ? 'Finding a new one' : 'Head back to the line';
    return { icon: 'sync-outline', headline: 'Off the route', instruction };
  }
  if (!progress.hasJoinedCourse) {
    return {
      icon: 'navigate-outline',
      headline: 'Go to the route',
      instruction: describeStep(course.steps[0]).instruction,
    };
  }
  return describeNextStep(progress);
}
