/** A clock that runs at normal speed from wherever it was last moved. */
export function createAdjustableClock() {
  let offsetMs = 0;
  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
  };
}
