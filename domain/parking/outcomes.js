export const MAX_OUTCOME_DISTANCE_METERS = 100;
export const MAX_OUTCOMES_PER_DAY = 20;

/** A report with no count stands for one space. Each outcome uses one. */
export function countRemainingSpaces({ spaces, outcomeCount }) {
  return (spaces ?? 1) - outcomeCount;
}
