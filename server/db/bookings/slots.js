import { toBoxParameters } from '../geometry.js';
import { IS_UNFINISHED } from './bookings.js';

// $1 is the current time. A charge that is past its deadline holds nothing, even before its job runs.
const HELD_END = `CASE
  WHEN payment_deadline IS NULL OR payment_deadline > $1 THEN held_until
  WHEN bookings.status <> 'pending_payment' THEN "end"
END`;

// The booking holds part of the period from $2 to $3. The held_until term lets the index bound it.
const HOLDS_PERIOD = `${IS_UNFINISHED} AND start < $3 AND held_until > $2 AND ${HELD_END} > $2`;

export function selectHeldSlots(db, listingId, { start, end }, now) {
  return db.queryRows(
    `SELECT id, driver_id, start, ${HELD_END} AS "end"
     FROM bookings
     WHERE listing_id = $4 AND ${HOLDS_PERIOD}
     ORDER BY start`,
    [now, start, end, listingId],
  );
}

/** The end of the listing's last pending, future or active booking, or null if it has none. */
export async function selectLastBookingEnd(db, listingId, now) {
  const slots = await selectHeldSlots(db, listingId, { start: now, end: 'infinity' }, now);
  return slots.at(-1)?.end ?? null;
}

/**
 * Published listings whose approximate position is in `bbox`, nearest to `center` first. With a
 * `period`, leaves out those that a booking holds during it.
 */
export function selectUnbookedListings(db, { bbox, center, period, now, offset, limit }) {
  const position = 'point(approximate_lng, approximate_lat)';
  // OFFSET 0 keeps the subquery an index probe per listing. As an anti-join, the planner can choose
  // to read the bookings of every listing in the table.
  return db.queryRows(
    `SELECT * FROM listings
     WHERE is_published AND (${position} <@ $4::box OR ${position} <@ $5::box)
       AND NOT EXISTS (
         SELECT FROM bookings WHERE listing_id = listings.id AND ${HOLDS_PERIOD} OFFSET 0
       )
     ORDER BY ${position} <-> point($6, $7)
     OFFSET $8 LIMIT $9`,
    [
      now,
      period?.start,
      period?.end,
      ...toBoxParameters(bbox),
      center.lng,
      center.lat,
      offset,
      limit,
    ],
  );
}
