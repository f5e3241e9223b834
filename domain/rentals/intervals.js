/**
 * @typedef {{ startMs: number, endMs: number }} Interval A half-open range of time.
 */

/** Sorts `intervals`, drops the empty ones and joins those that touch or overlap. */
export function mergeIntervals(intervals) {
  const sortedIntervals = intervals
    .filter(({ startMs, endMs }) => startMs < endMs)
    .sort((first, second) => first.startMs - second.startMs);
  const mergedIntervals = [];
  for (const { startMs, endMs } of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && startMs <= previous.endMs) previous.endMs = Math.max(previous.endMs, endMs);
    else mergedIntervals.push({ startMs, endMs });
  }
  return mergedIntervals;
}

/** The parts of `intervals` that none of `removedIntervals` covers, sorted and merged. */
export function subtractIntervals(intervals, removedIntervals) {
  const gaps = mergeIntervals(removedIntervals);
  const remainders = [];
  for (const interval of mergeIntervals(intervals)) {
    let { startMs } = interval;
    for (const gap of gaps) {
      if (gap.endMs <= startMs || gap.startMs >= interval.endMs) continue;
      if (gap.startMs > startMs) remainders.push({ startMs, endMs: gap.startMs });
      startMs = gap.endMs;
    }
    if (startMs < interval.endMs) remainders.push({ startMs, endMs: interval.endMs });
  }
  return remainders;
}
