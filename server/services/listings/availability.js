import { listWallClockIntervals } from '@curbloop/domain/rentals/availability.js';
import { mergeIntervals } from '@curbloop/domain/rentals/intervals.js';
import { DAY_MS, MINUTE_MS } from '@curbloop/domain/time.js';
import { DateTime } from 'luxon';
import { getOffsetMinutes } from '../../timeZones.js';

function getOffsetMs(zone, timeMs) {
  return getOffsetMinutes(zone, timeMs) * MINUTE_MS;
}

/** Bisects `range` into periods in which the UTC offset of `zone` is constant. */
function splitAtClockChanges(zone, { startMs, endMs }) {
  // No zone changes its offset twice in a day, so equal offsets at both ends mean no change between.
  if (endMs - startMs <= DAY_MS) {
    const offsetMs = getOffsetMs(zone, startMs);
    if (offsetMs === getOffsetMs(zone, endMs - 1)) return [{ startMs, endMs, offsetMs }];
  }
  const middleMs = Math.floor((startMs + endMs) / 2);
  return [
    ...splitAtClockChanges(zone, { startMs, endMs: middleMs }),
    ...splitAtClockChanges(zone, { startMs: middleMs, endMs }),
  ];
}

function shiftInterval({ startMs, endMs }, offsetMs) {
  return { startMs: startMs + offsetMs, endMs: endMs + offsetMs };
}

/**
 * The parts of `range` in which a clock at the listing shows an available time on a date that is
 * not blocked. Bookings are not subtracted.
 *
 * @param {{ availability: object, blockedDates: string[], timeZone: string }} listing
 * @param {{ startMs: number, endMs: number }} range Half-open, in epoch milliseconds.
 * @returns {{ startMs: number, endMs: number }[]} Sorted, merged and clipped to `range`.
 */
export function listOpenIntervals(listing, range) {
  if (range.endMs <= range.startMs) return [];
  const intervals = splitAtClockChanges(listing.timeZone, range).flatMap((period) =>
    listWallClockIntervals(listing, shiftInterval(period, period.offsetMs)).map((interval) =>
      shiftInterval(interval, -period.offsetMs),
    ),
  );
  return mergeIntervals(intervals);
}

/** Whether one open interval covers the whole of `range`. */
export function isOpenDuring(listing, range) {
  const [interval] = listOpenIntervals(listing, range);
  return interval?.startMs === range.startMs && interval.endMs === range.endMs;
}

/** The calendar date (`YYYY-MM-DD`) at the listing at `time`. */
export function getLocalDate({ timeZone }, time) {
  return DateTime.fromJSDate(new Date(time), { zone: timeZone }).toISODate();
}
