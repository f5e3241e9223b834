// Dates here are `YYYY-MM-DD` strings in no time zone.
import { addMilliseconds, DAY_MS } from '@curbloop/domain/time.js';
import { getCalendars } from 'expo-localization';

export function addDays(date, dayCount) {
  return addMilliseconds(date, dayCount * DAY_MS)
    .toISOString()
    .slice(0, 10);
}

/** The first day of the month that is `monthCount` after that of `date`. */
export function getMonthStart(date, monthCount = 0) {
  const [year, month] = date.split('-').map(Number);
  return new Date(Date.UTC(year, month - 1 + monthCount)).toISOString().slice(0, 10);
}

/** The whole weeks that cover a month, each starting on the device's first day of the week. */
export function listMonthWeeks(monthStart) {
  // expo-localization counts from Sunday as 1, and Date from Sunday as 0.
  const firstWeekday = (getCalendars()[0].firstWeekday ?? 1) - 1;
  const leadingDayCount = (new Date(monthStart).getUTCDay() - firstWeekday + 7) % 7;
  const nextMonthStart = getMonthStart(monthStart, 1);
  const weeks = [];
  for (
    let date = addDays(monthStart, -leadingDayCount);
    date < nextMonthStart;
    date = addDays(date, 7)
  ) {
    weeks.push(Array.from({ length: 7 }, (element, index) => addDays(date, index)));
  }
  return weeks;
}
