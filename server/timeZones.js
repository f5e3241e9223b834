import { DAY_MS } from '@curbloop/domain/time.js';
import { LRUCache } from 'lru-cache';
import { IANAZone } from 'luxon';

// Luxon asks `Intl` for each offset, which is slow, and one listing's free times need hundreds.
const offsetsByDay = new LRUCache({
  max: 10_000,
  memoMethod: (key, staleOffset, { context: { zone, dayIndex } }) => zone.offset(dayIndex * DAY_MS),
});

function getOffsetAtDayStart(zone, dayIndex) {
  return offsetsByDay.memo(`${zone.name} ${dayIndex}`, { context: { zone, dayIndex } });
}

/** The UTC offset of the IANA zone `timeZone` at `timeMs`. */
export function getOffsetMinutes(timeZone, timeMs) {
  const zone = IANAZone.create(timeZone);
  const dayIndex = Math.floor(timeMs / DAY_MS);
  const offsetMinutes = getOffsetAtDayStart(zone, dayIndex);
  const hasClockChange = offsetMinutes !== getOffsetAtDayStart(zone, dayIndex + 1);
  return hasClockChange ? zone.offset(timeMs) : offsetMinutes;
}
