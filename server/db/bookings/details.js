import { IS_UNFINISHED } from './bookings.js';

// A booking with everything that `serializeBooking` chooses from.
const SELECT_DETAILS = `
  SELECT bookings.*,
    listings.title AS listing_title, listings.street_name, listings.photo_ids, listings.rules,
    listings.time_zone, listings.address, listings.lat, listings.lng, listings.instructions,
    drivers.display_name AS driver_name,
    refund.refund_cents, refund.is_refund_complete,
    (SELECT failure_reason FROM checkouts
     WHERE booking_id = bookings.id AND charge_id = bookings.charge_id
     ORDER BY sequence DESC LIMIT 1),
    (SELECT amount_cents AS earnings_cents FROM transfers
     WHERE booking_id = bookings.id AND status <> 'cancelled'),
    (SELECT json_build_object(
       'id', id, 'bookingId', booking_id, 'status', status, 'reason', reason, 'note', note,
       'photoId', photo_id, 'decisionNote', decision_note, 'createdAt', created_at
     ) AS dispute
     FROM disputes WHERE booking_id = bookings.id)
  FROM bookings
  JOIN listings ON listings.id = bookings.listing_id
  JOIN users AS drivers ON drivers.id = bookings.driver_id
  CROSS JOIN LATERAL (
    SELECT sum(paid_cents)::bigint AS refund_cents,
      bool_and(refunds.status = 'succeeded') AS is_refund_complete
    FROM checkouts JOIN refunds ON refunds.checkout_id = checkouts.id
    WHERE checkouts.booking_id = bookings.id
  ) AS refund`;

// $1 is the viewer. A host learns of a booking only once it is paid.
const ROLE_CONDITIONS = {
  driver: 'bookings.driver_id = $1',
  host: '(bookings.host_id = $1 AND bookings.confirmed_at IS NOT NULL)',
};

const PERIODS = {
  current: { condition: IS_UNFINISHED, direction: 'ASC', operator: '>' },
  past: { condition: `NOT ${IS_UNFINISHED}`, direction: 'DESC', operator: '<' },
  all: { condition: 'true', direction: 'DESC', operator: '<' },
};

export function selectBookingDetails(db, viewerId, bookingId) {
  return db.queryRow(
    {
      name: 'selectBookingDetails',
      text: `${SELECT_DETAILS}
        WHERE bookings.id = $2 AND (${ROLE_CONDITIONS.driver} OR ${ROLE_CONDITIONS.host})`,
    },
    [viewerId, bookingId],
  );
}

/** Ordered by start, with one row beyond `limit` for `createPage`. */
export function selectBookingPage(db, viewerId, { role, period = 'all', cursor, limit }) {
  const { condition, direction, operator } = PERIODS[period];
  return db.queryRows(
    `${SELECT_DETAILS}
     WHERE ${ROLE_CONDITIONS[role]} AND ${condition}
       AND ($2::bigint IS NULL OR (bookings.start, bookings.sequence) ${operator} (
         SELECT start, sequence FROM bookings WHERE ${ROLE_CONDITIONS[role]} AND sequence = $2
       ))
     ORDER BY bookings.start ${direction}, bookings.sequence ${direction}
     LIMIT $3 + 1`,
    [viewerId, cursor, limit],
  );
}
