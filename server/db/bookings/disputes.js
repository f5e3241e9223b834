/** @returns The new row, or undefined if the booking already has a dispute. */
export function insertDispute(db, { bookingId, reason, note, photoId, createdAt }) {
  return db.queryRow(
    `INSERT INTO disputes (booking_id, reason, note, photo_id, created_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (booking_id) DO NOTHING
     RETURNING *`,
    [bookingId, reason, note, photoId, createdAt],
  );
}

export function selectDispute(db, disputeId) {
  return db.queryRow('SELECT * FROM disputes WHERE id = $1', [disputeId]);
}

export async function hasOpenDispute(db, bookingId) {
  const row = await db.queryRow(`SELECT FROM disputes WHERE booking_id = $1 AND status = 'open'`, [
    bookingId,
  ]);
  return row !== undefined;
}

/** @returns The updated row, or undefined if the booking has no open dispute. */
export function closeDispute(db, bookingId, { status, decisionNote = '' }) {
  return db.queryRow(
    `UPDATE disputes SET status = $2, decision_note = $3
     WHERE booking_id = $1 AND status = 'open'
     RETURNING *`,
    [bookingId, status, decisionNote],
  );
}

/** Oldest first, with one row beyond `limit` for `createPage`. */
export function selectOpenDisputePage(db, { cursor, limit }) {
  return db.queryRows(
    `SELECT disputes.*,
       bookings.listing_id, bookings.driver_id, bookings.host_id, bookings.start, bookings."end",
       bookings.amount_cents - bookings.discount_cents AS total_cents, bookings.points_used,
       bookings.currency, listings.title AS listing_title, listings.photo_ids AS listing_photo_ids,
       listings.time_zone, drivers.display_name AS driver_name, hosts.display_name AS host_name,
       (SELECT count(*) AS driver_dispute_count
        FROM bookings AS others JOIN disputes ON disputes.booking_id = others.id
        WHERE others.driver_id = bookings.driver_id)
     FROM disputes
     JOIN bookings ON bookings.id = disputes.booking_id
     JOIN listings ON listings.id = bookings.listing_id
     JOIN users AS drivers ON drivers.id = bookings.driver_id
     JOIN users AS hosts ON hosts.id = bookings.host_id
     WHERE disputes.status = 'open' AND ($1::bigint IS NULL OR disputes.sequence > $1)
     ORDER BY disputes.sequence
     LIMIT $2 + 1`,
    [cursor, limit],
  );
}

/** Removes the note and the photo id from each of the driver's disputes, and returns the rows. */
export function eraseDisputeEvidence(db, driverId) {
  return db.queryRows(
    `UPDATE disputes SET note = '', photo_id = NULL
     WHERE booking_id IN (SELECT id FROM bookings WHERE driver_id = $1)
     RETURNING id`,
    [driverId],
  );
}
