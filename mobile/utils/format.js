import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, toEpochMs } from '@curbloop/domain/time.js';
import { getLocales } from 'expo-localization';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;
const METERS_PER_YARD = 0.9144;

// On a phone, reading the locale and creating a formatter are native calls, so each is made once.
const [{ languageTag, measurementSystem }] = getLocales();
const numberFormat = new Intl.NumberFormat(languageTag, { maximumFractionDigits: 1 });

export function formatNumber(value) {
  return numberFormat.format(value);
}

/** `formatCount(3, 'report')` is "3 reports". */
export function formatCount(count, singularNoun) {
  return `${formatNumber(count)} ${singularNoun}${count === 1 ? '' : 's'}`;
}

function roundToTen(value) {
  return Math.round(value / 10) * 10;
}

/** A rounded distance in the unit that the device's region uses on roads. */
export function toLocalDistance(meters) {
  if (measurementSystem !== 'us' && measurementSystem !== 'uk') {
    return roundToTen(meters) < 1000
      ? { value: roundToTen(meters), unit: 'm' }
      : { value: meters / 1000, unit: 'km' };
  }
  if (meters >= 1000 * METERS_PER_FOOT) return { value: meters / METERS_PER_MILE, unit: 'mi' };
  if (measurementSystem === 'uk') {
    return { value: roundToTen(meters / METERS_PER_YARD), unit: 'yd' };
  }
  return { value: roundToTen(meters / METERS_PER_FOOT), unit: 'ft' };
}

export function formatDistance(meters) {
  const { value, unit } = toLocalDistance(meters);
  return `${formatNumber(value)} ${unit}`;
}

/** "1 min" at least, then "45 min", "2 h" or "2 h 30 min". */
export function formatDuration(durationMs) {
  const totalMinutes = Math.max(1, Math.round(durationMs / MINUTE_MS));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}

/** "9:05", stopping at "0:00". */
export function formatCountdown(remainingMs) {
  const seconds = Math.max(0, Math.ceil(remainingMs / SECOND_MS));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatDate(time) {
  return new Date(time).toLocaleDateString(languageTag, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function formatTime(time) {
  return new Date(time).toLocaleTimeString(languageTag, { hour: 'numeric', minute: '2-digit' });
}

export function formatAge(time, nowMs) {
  const ageMs = nowMs - toEpochMs(time);
  if (ageMs < MINUTE_MS) return 'just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;
  if (ageMs < DAY_MS) return `${Math.floor(ageMs / HOUR_MS)} h ago`;
  return `${formatCount(Math.floor(ageMs / DAY_MS), 'day')} ago`;
}
