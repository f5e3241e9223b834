// A turn stays current until it is this far behind, so that jitter at the junction does not skip it.
const STEP_PASSED_METERS = 10;
const FINAL_CUE_METERS = { drive: 60, walk: 15 };
const FINAL_CUE_SECONDS = 5;

// Ranges are multiples of the final cue's distance. The gaps between them keep two cues apart.
const CUE_STAGES = [
  { min: 12, max: Infinity, isFinal: false },
  { min: 2, max: 6, isFinal: false },
  { min: 0, max: 1, isFinal: true },
];

/** The first maneuver ahead of `offsetMeters`, and the distance to it. */
export function findNextStep({ steps }, offsetMeters) {
  const stepIndex = steps.findIndex(
    (step) => step.maneuver !== 'depart' && step.offsetMeters + STEP_PASSED_METERS > offsetMeters,
  );
  const step = steps[stepIndex];
  return { step, stepIndex, distanceMeters: Math.max(0, step.offsetMeters - offsetMeters) };
}

/**
 * The latest instruction to speak. It is `previousCue` itself until a later one is due, so that no
 * cue repeats when the position moves back and forth. A cue that `isFinal` has no distance spoken.
 */
export function selectCue({ course, offsetMeters, fix }, previousCue) {
  if (!previousCue) return { rank: 0, step: course.steps[0], isFinal: true };

  const { step, stepIndex, distanceMeters } = findNextStep(course, offsetMeters);
  const finalCueMeters = Math.max(
    FINAL_CUE_METERS[course.mode],
    (fix.speedMetersPerSecond ?? 0) * FINAL_CUE_SECONDS,
  );
  const distanceRatio = distanceMeters / finalCueMeters;
  const stageIndex = CUE_STAGES.findIndex(
    ({ min, max }) => distanceRatio >= min && distanceRatio <= max,
  );
  const rank = stepIndex * CUE_STAGES.length + stageIndex;
  if (stageIndex === -1 || rank <= previousCue.rank) return previousCue;

  const { isFinal } = CUE_STAGES[stageIndex];
  // The arrival itself is announced when it happens.
  if (isFinal && step.maneuver === 'arrive') return previousCue;
  return { rank, step, distanceMeters, isFinal };
}
