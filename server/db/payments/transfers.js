/** Creates the booking's transfer, or adds an extension's earnings to it. */
export function addTransferAmount(db, { bookingId, hostId, amountCents, dueAt }) {
  return db.queryRow(
    `INSERT INTO transfers (booking_id, host_id, amount_cents, due_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (booking_id) DO UPDATE SET amount_cents = transfers.amount_cents + $3, due_at = $4
     RETURNING *`,
    [bookingId, hostId, amountCents, dueAt],
  );
}

export function selectTransfer(db, transferId) {
  return db.queryRow(
    `SELECT transfers.*, currency
     FROM transfers JOIN bookings ON bookings.id = transfers.booking_id
     WHERE transfers.id = $1`,
    [transferId],
  );
}

export function selectHeldTransfers(db, hostId, holdReason) {
  return db.queryRows(
    `SELECT * FROM transfers WHERE host_id = $1 AND status = 'pending' AND hold_reason = $2`,
    [hostId, holdReason],
  );
}

export async function cancelTransfer(db, bookingId) {
  await db.execute(
    `UPDATE transfers SET status = 'cancelled', hold_reason = NULL
     WHERE booking_id = $1 AND status = 'pending'`,
    [bookingId],
  );
}

export async function updateTransferHold(db, transferId, holdReason) {
  await db.execute('UPDATE transfers SET hold_reason = $2 WHERE id = $1', [transferId, holdReason]);
}

/** @returns {Promise<boolean>} False if the transfer does not await approval. */
export async function markTransferApproved(db, transferId) {
  const rowCount = await db.execute(
    `UPDATE transfers SET is_approved = true, hold_reason = NULL
     WHERE id = $1 AND hold_reason = 'approval'`,
    [transferId],
  );
  return rowCount === 1;
}

export async function markTransferPaid(db, transferId, processorTransferId) {
  await db.execute(
    `UPDATE transfers SET status = 'paid', hold_reason = NULL, processor_transfer_id = $2
     WHERE id = $1`,
    [transferId, processorTransferId],
  );
}

export function recordTransferFailure(db, transferId, errorMessage) {
  return db.queryRow(
    `UPDATE transfers SET failure_count = failure_count + 1, last_error = $2
     WHERE id = $1
     RETURNING failure_count`,
    [transferId, errorMessage],
  );
}

/** The points behind the discounts that the operator funds in the host's transfers in a period. */
export async function sumFundedPoints(db, hostId, { after, until }) {
  const row = await db.queryRow(
    `SELECT coalesce(sum(points_used), 0) AS points
     FROM transfers JOIN bookings ON bookings.id = transfers.booking_id
     WHERE transfers.host_id = $1 AND transfers.status <> 'cancelled'
       AND due_at > $2 AND due_at <= $3`,
    [hostId, after, until],
  );
  return row.points;
}

export function selectEarningsTotals(db, hostId) {
  return db.queryRow(
    `SELECT
       coalesce(sum(amount_cents) FILTER (WHERE status = 'pending'), 0)::bigint AS pending_cents,
       coalesce(sum(amount_cents) FILTER (WHERE status = 'paid'), 0)::bigint AS paid_cents,
       coalesce(sum(amount_cents) FILTER (WHERE hold_reason IS NOT NULL), 0)::bigint AS held_cents,
       coalesce(array_remove(array_agg(DISTINCT hold_reason), NULL), '{}') AS hold_reasons
     FROM transfers
     WHERE host_id = $1`,
    [hostId],
  );
}

/** One row for each of the `weekCount` weeks up to `now`, oldest first. */
export function selectWeeklyEarnings(db, hostId, { now, timeZone, weekCount }) {
  return db.queryRows(
    `WITH earnings AS (
       SELECT date_trunc('week', start AT TIME ZONE $3)::date AS week_start,
         transfers.status, transfers.amount_cents
       FROM bookings JOIN transfers ON transfers.booking_id = bookings.id
       WHERE bookings.host_id = $1 AND start > $2::timestamptz - ($4 + 1) * interval '1 week'
     ), weeks AS (
       SELECT date_trunc('week', $2 AT TIME ZONE $3)::date - 7 * age AS week_start
       FROM generate_series(0, $4 - 1) AS age
     )
     SELECT week_start,
       coalesce(sum(amount_cents) FILTER (WHERE status = 'pending'), 0)::bigint AS pending_cents,
       coalesce(sum(amount_cents) FILTER (WHERE status = 'paid'), 0)::bigint AS paid_cents
     FROM weeks LEFT JOIN earnings USING (week_start)
     GROUP BY week_start
     ORDER BY week_start`,
    [hostId, now, timeZone, weekCount],
  );
}

/** The host's unpaid earnings, without those of bookings that are still to start. */
export async function sumOwedEarnings(db, hostId, now) {
  const row = await db.queryRow(
    `SELECT coalesce(sum(transfers.amount_cents), 0)::bigint AS amount_cents
     FROM transfers JOIN bookings ON bookings.id = transfers.booking_id
     WHERE transfers.host_id = $1 AND transfers.status = 'pending'
       AND NOT (bookings.status = 'confirmed' AND start > $2)`,
    [hostId, now],
  );
  return row.amountCents;
}
