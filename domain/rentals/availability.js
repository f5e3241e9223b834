import * as z from 'zod';
import { DAY_MS, HOUR_MS, MINUTE_MS, toEpochMs } from '../time.js';
import { subtractIntervals } from './intervals.js';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];
export const MAX_WINDOWS_PER_DAY = 8;
export const MAX_BLOCKED_DATES = 366;

const clockTimeSchema = z
  .string()
  .trim()
  .regex(/^(([01]?\d|2[0-3]):[0-5]\d|24:00)$/, 'must be a time from 00:00 to 24:00')
  .overwrite((time) => time.padStart(5, '0'));

const dayWindowsSchema = z
  .array(z.tuple([clockTimeSchema, clockTimeSchema]))
  .max(MAX_WINDOWS_PER_DAY)
  .default([]);

export const availabilitySchema = z
  .strictObject(Object.fromEntries(WEEKDAYS.map((weekday) => [weekday, dayWindowsSchema])))
  .describe("[start, end] windows of wall-clock time in the listing's time zone");

export const blockedDatesSchema = z.array(z.iso.date()).max(MAX_BLOCKED_DATES);

/** The availability that has `timeWindow` on each of `weekdays` and is closed on the others. */
export function createWeeklyAvailability(weekdays, timeWindow) {
  return Object.fromEntries(
    WEEKDAYS.map((weekday) => [weekday, weekdays.includes(weekday) ? [timeWindow] : []]),
  );
}

/** Milliseconds from midnight to the `HH:MM` time. */
function parseClockTime(time) {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * HOUR_MS + minutes * MINUTE_MS;
}

/** An end at or before the start runs into the next day. */
export function isOvernightWindow([start, end]) {
  return parseClockTime(end) <= parseClockTime(start);
}

function getWeekday(wallClockMs) {
  return WEEKDAYS.at(new Date(wallClockMs).getUTCDay() - 1);
}

/**
 * The open parts of `range`, sorted and merged. `range` and the result are wall-clock time: a local
 * date and time encoded as if it were UTC, so that every day is 24 hours long.
 *
 * @param {import('./intervals.js').Interval} range
 */
export function listWallClockIntervals({ availability, blockedDates }, range) {
  const intervals = [];
  // A window of the previous day can run into the range.
  const firstMidnightMs = (Math.floor(range.startMs / DAY_MS) - 1) * DAY_MS;
  for (let midnightMs = firstMidnightMs; midnightMs < range.endMs; midnightMs += DAY_MS) {
    for (const [start, end] of availability[getWeekday(midnightMs)]) {
      const endMidnightMs = isOvernightWindow([start, end]) ? midnightMs + DAY_MS : midnightMs;
      intervals.push({
        startMs: Math.max(midnightMs + parseClockTime(start), range.startMs),
        endMs: Math.min(endMidnightMs + parseClockTime(end), range.endMs),
      });
    }
  }
  const blockedIntervals = blockedDates
    .map(toEpochMs)
    .map((startMs) => ({ startMs, endMs: startMs + DAY_MS }));
  return subtractIntervals(intervals, blockedIntervals);
}
