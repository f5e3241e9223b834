// A local timestamp, such as 2027-03-14T13:00:00-04:00, is what a clock at a listing shows. Its date
// and time are displayed as written, whatever zone the phone is in.
import { DAY_MS, MINUTE_MS, toEpochMs } from '@curbloop/domain/time.js';
import { getLocales } from 'expo-localization';

const RELATIVE_DAYS = ['Today', 'Tomorrow'];
const [{ languageTag }] = getLocales();

/** @returns {{ date: string, time: string }} `YYYY-MM-DD` and `HH:mm`. */
export function readWallClock(localTimestamp) {
  return { date: localTimestamp.slice(0, 10), time: localTimestamp.slice(11, 16) };
}

function readClockAtOffset(time, offsetMs) {
  return readWallClock(new Date(toEpochMs(time) + offsetMs).toISOString());
}

function getDeviceOffsetMs(time) {
  return -new Date(time).getTimezoneOffset() * MINUTE_MS;
}

function getOffsetMs(localTimestamp) {
  return toEpochMs(`${localTimestamp.slice(0, 19)}Z`) - toEpochMs(localTimestamp);
}

/** `readWallClock` for this phone's own zone. */
export function readDeviceClock(time) {
  return readClockAtOffset(time, getDeviceOffsetMs(time));
}

/** @param {string} date `YYYY-MM-DD`, shown with the `Intl.DateTimeFormat` `options`. */
export function formatCalendarDate(date, options) {
  return new Date(date).toLocaleDateString(languageTag, { ...options, timeZone: 'UTC' });
}

/** "Sun, Mar 14" for `2027-03-14`. */
export function formatLocalDate(date) {
  return formatCalendarDate(date, { weekday: 'short', day: 'numeric', month: 'short' });
}

/** "1:00 PM" for `13:00`, with a non-breaking space. */
export function formatWallClockTime(time) {
  const text = new Date(`2000-01-01T${time}:00Z`).toLocaleTimeString(languageTag, {
    hour: 'numeric',
    minute: '2-digit',
    timeZone: 'UTC',
  });
  return text.replace(/ /g, '\u00a0');
}

export function formatLocalTime(localTimestamp) {
  return formatWallClockTime(readWallClock(localTimestamp).time);
}

/** "Today", "Tomorrow" or the date. Both parameters are `YYYY-MM-DD`. */
export function formatRelativeDate(date, today) {
  const dayCount = (toEpochMs(date) - toEpochMs(today)) / DAY_MS;
  return RELATIVE_DAYS[dayCount] ?? formatLocalDate(date);
}

function formatLocalDay(localTimestamp, nowMs) {
  const today = readClockAtOffset(nowMs, getOffsetMs(localTimestamp)).date;
  return formatRelativeDate(readWallClock(localTimestamp).date, today);
}

function formatZoneSuffix(localTimestamp) {
  return getOffsetMs(localTimestamp) === getDeviceOffsetMs(localTimestamp) ? '' : ' local time';
}

/** "Today, 1:00 PM". */
export function formatLocalDateTime(localTimestamp, nowMs) {
  const time = formatLocalTime(localTimestamp) + formatZoneSuffix(localTimestamp);
  return `${formatLocalDay(localTimestamp, nowMs)}, ${time}`;
}

/** "1:00 PM today" or "1:00 PM on Sun, Mar 14", for the middle of a sentence. */
export function formatLocalDeadline(localTimestamp, nowMs) {
  const day = formatLocalDay(localTimestamp, nowMs);
  const time = formatLocalTime(localTimestamp) + formatZoneSuffix(localTimestamp);
  return `${time} ${RELATIVE_DAYS.includes(day) ? day.toLowerCase() : `on ${day}`}`;
}

/** "Today, 1:00 PM – 3:00 PM". An end on another day has that day, and a line of its own. */
export function formatLocalPeriod({ localStart, localEnd }, nowMs) {
  const start = `${formatLocalDay(localStart, nowMs)}, ${formatLocalTime(localStart)}`;
  return readWallClock(localStart).date === readWallClock(localEnd).date
    ? `${start} – ${formatLocalTime(localEnd)}${formatZoneSuffix(localEnd)}`
    : `${start} –\n${formatLocalDateTime(localEnd, nowMs)}`;
}
