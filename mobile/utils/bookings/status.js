import { canTransition } from '@curbloop/domain/rentals/bookingRules.js';
import { toEpochMs } from '@curbloop/domain/time.js';

const SECTION_STATUSES = {
  'Awaiting payment': ['pending_payment'],
  Active: ['active'],
  Upcoming: ['confirmed'],
  Past: ['completed', 'cancelled', 'failed'],
};

/** The status at `nowMs`. A stored booking starts and ends on time while the phone is offline. */
export function getCurrentStatus(booking, nowMs) {
  if (!canTransition(booking, 'complete')) return booking.status;
  if (nowMs >= toEpochMs(booking.end)) return 'completed';
  return nowMs >= toEpochMs(booking.start) ? 'active' : 'confirmed';
}

/**
 * Section titles and bookings as one flat list. A booking that has just ended can be in `bookings`
 * twice, from the current and the past list, and the later copy is used.
 *
 * @returns {{ key: string, booking?: object }[]} A title's row has the title as its key.
 */
export function listBookingRows(bookings, nowMs) {
  const bookingsById = new Map(bookings.map((booking) => [booking.id, booking]));
  const rows = [...bookingsById].map(([key, booking]) => ({
    key,
    booking: { ...booking, status: getCurrentStatus(booking, nowMs) },
  }));
  return Object.entries(SECTION_STATUSES).flatMap(([title, statuses]) => {
    const sectionRows = rows.filter((row) => statuses.includes(row.booking.status));
    return sectionRows.length > 0 ? [{ key: title }, ...sectionRows] : [];
  });
}

/** The `Pay` screen's parameters. `paidEnd` is the booking's end once its pending charge is paid. */
export function getPayParams({ id, pendingCharge, confirmedAt }) {
  return { bookingId: id, paidEnd: pendingCharge.localEnd, isExtension: confirmedAt !== null };
}
