/** Unsent refunds and transfers in `state`, oldest first, with one row beyond `limit`. */
export function selectPaymentQueuePage(db, { state, minFailureCount, cursor, limit }) {
  return db.queryRows(
    `WITH unsent AS (
       SELECT refunds.id, refunds.sequence, 'refund' AS type, booking_id,
         paid_cents AS amount_cents, failure_count, last_error, refunds.created_at AS due_at,
         NULL AS hold_reason
       FROM refunds JOIN checkouts ON checkouts.id = refunds.checkout_id
       WHERE refunds.status = 'pending'
       UNION ALL
       SELECT id, sequence, 'transfer', booking_id, amount_cents, failure_count, last_error, due_at,
         hold_reason
       FROM transfers
       WHERE status = 'pending'
     )
     SELECT unsent.*, bookings.currency, bookings.points_used, listings.title AS listing_title,
       recipients.id AS recipient_id, recipients.display_name AS recipient_name,
       drivers.display_name AS driver_name
     FROM unsent
     JOIN bookings ON bookings.id = unsent.booking_id
     JOIN listings ON listings.id = bookings.listing_id
     JOIN users AS drivers ON drivers.id = bookings.driver_id
     JOIN users AS recipients
       ON recipients.id = CASE type WHEN 'refund' THEN bookings.driver_id ELSE bookings.host_id END
     WHERE CASE $1 WHEN 'failing' THEN failure_count >= $2 ELSE hold_reason = 'approval' END
       AND ($3::bigint IS NULL OR unsent.sequence > $3)
     ORDER BY unsent.sequence
     LIMIT $4 + 1`,
    [state, minFailureCount, cursor, limit],
  );
}
