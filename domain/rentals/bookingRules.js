import { ValidationError } from '../errors.js';
import { addMilliseconds, DAY_MS, HOUR_MS, MINUTE_MS, toEpochMs } from '../time.js';

export const BLOCK_MINUTES = 30;
export const MIN_DURATION_MINUTES = 60;
export const MAX_DURATION_MINUTES = 24 * 60;
export const START_STEP_MS = 5 * MINUTE_MS;
export const MAX_ADVANCE_MS = 90 * DAY_MS;
export const PAYMENT_TIMEOUT_MS = 10 * MINUTE_MS;
const REFUND_NOTICE_MS = HOUR_MS;
export const MAX_PENDING_BOOKINGS = 2;

/** Each event lists the statuses that allow it, and the status that it leads to. */
export const BOOKING_TRANSITIONS = {
  confirm: { from: ['pending_payment'], to: 'confirmed' },
  fail: { from: ['pending_payment'], to: 'failed' },
  start: { from: ['confirmed'], to: 'active' },
  complete: { from: ['confirmed', 'active'], to: 'completed' },
  cancel: { from: ['pending_payment', 'confirmed', 'active'], to: 'cancelled' },
};

export function canTransition(booking, event) {
  return BOOKING_TRANSITIONS[event].from.includes(booking.status);
}

/** The booking is paid, and has neither ended nor been cancelled. */
export function isInEffect(booking, now) {
  return canTransition(booking, 'complete') && toEpochMs(now) < toEpochMs(booking.end);
}

export function roundUpToStartStep(time) {
  return new Date(Math.ceil(toEpochMs(time) / START_STEP_MS) * START_STEP_MS);
}

export function createPeriod(start, durationMinutes) {
  return { start: new Date(start), end: addMilliseconds(start, durationMinutes * MINUTE_MS) };
}

export function calculateDurationMinutes({ start, end }) {
  return (toEpochMs(end) - toEpochMs(start)) / MINUTE_MS;
}

/** The shortest bookable duration that covers `minutes`, or the longest one if none does. */
export function roundUpToDuration(minutes) {
  const blockMinutes = Math.ceil(minutes / BLOCK_MINUTES) * BLOCK_MINUTES;
  return Math.min(Math.max(blockMinutes, MIN_DURATION_MINUTES), MAX_DURATION_MINUTES);
}

/**
 * The half-open period that a booking request asks for. An absent `start` is "Park now".
 *
 * @throws {ValidationError} If `start` is in the past or more than `MAX_ADVANCE_MS` ahead.
 */
export function resolveBookingPeriod({ start, durationMinutes }, now) {
  const period = createPeriod(start ?? roundUpToStartStep(now), durationMinutes);
  const latestStart = addMilliseconds(now, MAX_ADVANCE_MS);
  if (period.start < now || period.start > latestStart) {
    throw new ValidationError(
      `start must be between ${now.toISOString()} and ${latestStart.toISOString()}; received ${start}`,
    );
  }
  return period;
}

/** A driver's cancellation is refunded strictly before this time. */
export function getRefundDeadline({ start }) {
  return addMilliseconds(start, -REFUND_NOTICE_MS);
}

export function isRefundable(period, now) {
  return toEpochMs(now) < getRefundDeadline(period).getTime();
}

/** Instructions can hold a gate code, so they are withheld while cancellation is free. */
export function areInstructionsReleased(booking, now) {
  return isInEffect(booking, now) && !isRefundable(booking, now);
}

/** The next time at which the booking changes by itself, or null once it is over. */
export function getNextDeadline({ status, start, end, paymentDeadline }) {
  const deadlines = [paymentDeadline, { confirmed: start, active: end }[status]].filter(Boolean);
  return deadlines.length > 0 ? new Date(Math.min(...deadlines.map(toEpochMs))) : null;
}

export function isOverdue(booking, now) {
  const deadline = getNextDeadline(booking);
  return deadline !== null && deadline <= now;
}
