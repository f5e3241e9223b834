import { getRefundDeadline, isInEffect } from '@curbloop/domain/rentals/bookingRules.js';
import { MINUTE_MS, toEpochMs } from '@curbloop/domain/time.js';
import { formatLocalTime } from '../localTime.js';

const REMINDER_LEAD_MS = 15 * MINUTE_MS;
// iOS keeps 64 scheduled notifications per app.
const MAX_REMINDER_COUNT = 48;

function listBookingReminders(booking) {
  const reminders = [
    {
      name: 'instructions',
      timeMs: getRefundDeadline(booking).getTime(),
      title: 'Your parking instructions are ready',
      body: 'Open your booking now, and they will be there even without a signal.',
    },
    {
      name: 'start',
      timeMs: toEpochMs(booking.start) - REMINDER_LEAD_MS,
      title: `Your spot is ready at ${formatLocalTime(booking.localStart)}`,
      body: 'Open your booking for directions.',
    },
    {
      name: 'end',
      timeMs: toEpochMs(booking.end) - REMINDER_LEAD_MS,
      title: `Your parking ends at ${formatLocalTime(booking.localEnd)}`,
      body: 'Head back to your car, or open your booking to add time.',
    },
  ];
  return reminders.map(({ name, ...reminder }) => ({
    ...reminder,
    id: `booking:${booking.id}:${name}`,
    subject: { type: 'booking', refId: booking.id },
  }));
}

/** The reminders that are still to come for paid bookings, soonest first. */
export function listUpcomingReminders(bookings, nowMs) {
  return bookings
    .filter((booking) => isInEffect(booking, nowMs))
    .flatMap(listBookingReminders)
    .filter((reminder) => reminder.timeMs > nowMs)
    .sort((first, second) => first.timeMs - second.timeMs)
    .slice(0, MAX_REMINDER_COUNT);
}
