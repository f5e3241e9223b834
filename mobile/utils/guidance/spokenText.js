import { toLocalDistance } from '../format.js';

const UNITS = {
  m: { plural: 'metres', increment: 50 },
  ft: { plural: 'feet', increment: 100 },
  yd: { plural: 'yards', increment: 50 },
  km: { singular: 'kilometre', plural: 'kilometres', increment: 0.1 },
  mi: { singular: 'mile', plural: 'miles', increment: 0.1 },
};

// The route planner joins close turns with a distance that is always metric.
const JOINING_DISTANCE = /Then, in [^,]+,/;

function formatSpokenDistance(meters) {
  const { value, unit } = toLocalDistance(meters);
  const { singular, plural, increment } = UNITS[unit];
  // An English voice needs a decimal point, so the device's number format does not apply.
  const roundedValue = Number((Math.round(value / increment) * increment).toFixed(1));
  return `${roundedValue} ${roundedValue === 1 ? singular : plural}`;
}

/** @param {object} cue A result of `selectCue`. */
export function describeCue({ step, distanceMeters, isFinal }) {
  if (isFinal) return step.spokenInstruction.replace(JOINING_DISTANCE, 'Then');
  const action = step.maneuver === 'arrive' ? 'You will arrive.' : step.instruction;
  return `In ${formatSpokenDistance(distanceMeters)}, ${action[0].toLowerCase()}${action.slice(1)}`;
}

export function describeArrival(course) {
  return course.isDirect ? 'You have arrived.' : course.steps.at(-1).spokenInstruction;
}
