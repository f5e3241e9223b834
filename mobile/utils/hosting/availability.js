import {
  createWeeklyAvailability,
  isOvernightWindow,
  WEEKDAYS,
} from '@curbloop/domain/rentals/availability.js';
import { formatWallClockTime } from '../localTime.js';

export const ALL_DAY_WINDOW = ['00:00', '24:00'];
export const DAYTIME_WINDOW = ['08:00', '18:00'];

export const WEEKDAY_NAMES = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

export const AVAILABILITY_PRESETS = {
  Always: createWeeklyAvailability(WEEKDAYS, ALL_DAY_WINDOW),
  Workdays: createWeeklyAvailability(WEEKDAYS.slice(0, 5), DAYTIME_WINDOW),
  Nights: createWeeklyAvailability(WEEKDAYS, ['18:00', '08:00']),
  Weekends: createWeeklyAvailability(['sat', 'sun'], ALL_DAY_WINDOW),
};

export function findPresetName(availability) {
  return Object.keys(AVAILABILITY_PRESETS).find((name) =>
    WEEKDAYS.every(
      (weekday) => AVAILABILITY_PRESETS[name][weekday].join() === availability[weekday].join(),
    ),
  );
}

export function isAllDay(windows) {
  return windows.join() === ALL_DAY_WINDOW.join();
}

/** Clocks and pickers show the end of the day as 00:00. */
export function toClockTime(time) {
  return time === '24:00' ? '00:00' : time;
}

export function toEndTime(clockTime) {
  return clockTime === '00:00' ? '24:00' : clockTime;
}

/** A two-hour window that starts in the hour after `previousWindow` ends. */
export function suggestNextWindow(previousWindow) {
  const endHour = Number(previousWindow[1].slice(0, 2));
  const [start, end] = [endHour + 1, endHour + 3].map(
    (hour) => `${String(hour % 24).padStart(2, '0')}:00`,
  );
  return [start, toEndTime(end)];
}

function formatWindow(timeWindow) {
  const text = timeWindow.map((time) => formatWallClockTime(toClockTime(time))).join(' – ');
  return isOvernightWindow(timeWindow) ? `${text} next\u00a0day` : text;
}

/** One line for each window of a day. */
export function formatDayWindows(windows) {
  if (windows.length === 0) return 'Closed';
  return isAllDay(windows) ? 'All day' : windows.map(formatWindow).join('\n');
}
