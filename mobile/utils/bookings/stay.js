import { toEpochMs } from '@curbloop/domain/time.js';
import { readWallClock } from '../localTime.js';

/**
 * @typedef {object} Stay What the driver has chosen. `date` and `time` are on the listing's clock.
 * @property {number} durationMinutes
 * @property {boolean} [isNow]
 * @property {string} [date]
 * @property {string} [time]
 */

export const DEFAULT_DURATION_MINUTES = 120;
const DEFAULT_TIME = '09:00';
const SUGGESTION_COUNT = 3;
const SUGGESTION_GAP_MINUTES = 30;

function toMinutes(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * 60 + minutes;
}

function isRoundTime(time) {
  return toMinutes(time) % SUGGESTION_GAP_MINUTES === 0;
}

/** The free times nearest to `time`, far enough apart to be real alternatives. */
function suggestTimes(freeClockTimes, time) {
  function measureGap(first, second) {
    return Math.abs(toMinutes(first) - toMinutes(second));
  }

  const candidates = [...freeClockTimes].sort(
    (first, second) => measureGap(first, time) - measureGap(second, time),
  );
  const suggestions = [];
  for (const candidate of candidates) {
    if (suggestions.every((other) => measureGap(candidate, other) >= SUGGESTION_GAP_MINUTES)) {
      suggestions.push(candidate);
    }
  }
  return suggestions.slice(0, SUGGESTION_COUNT).sort();
}

/**
 * Fills in what the driver has not chosen from the listing's free times.
 *
 * @param {Stay} choice
 * @returns The complete `Stay`, with `isFree`, the `start` to book (absent for "Park now") and
 *   `suggestedTimes`.
 */
export function resolveStay(choice, freeTimes, nowMs) {
  const starts = freeTimes.localStarts.filter((start) => toEpochMs(start) > nowMs);
  const times = starts.map((start) => readWallClock(start).time);
  const defaultTime = times.find((time) => time >= DEFAULT_TIME && isRoundTime(time)) ?? times[0];
  const isNow = choice.isNow ?? freeTimes.canParkNow;
  const time = choice.time ?? defaultTime ?? DEFAULT_TIME;
  return {
    durationMinutes: choice.durationMinutes,
    isNow,
    date: choice.date ?? freeTimes.date,
    time,
    isFree: isNow ? freeTimes.canParkNow : times.includes(time),
    start: isNow ? undefined : starts[times.indexOf(time)],
    suggestedTimes: suggestTimes(times, isNow ? '00:00' : time),
  };
}
