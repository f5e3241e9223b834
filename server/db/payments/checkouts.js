/** Concurrent requests receive one checkout from the processor, so a repeat is ignored. */
export async function insertCheckout(db, { id, bookingId, chargeId, url, createdAt }) {
  await db.execute(
    `INSERT INTO checkouts (id, booking_id, charge_id, url, created_at) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO NOTHING`,
    [id, bookingId, chargeId, url, createdAt],
  );
}

export function selectCheckout(db, checkoutId) {
  return db.queryRow('SELECT * FROM checkouts WHERE id = $1', [checkoutId]);
}

/** Oldest first. */
export function selectCheckouts(db, bookingId, { status, chargeId }) {
  return db.queryRows(
    `SELECT * FROM checkouts
     WHERE booking_id = $1
       AND ($2::text IS NULL OR status = $2) AND ($3::uuid IS NULL OR charge_id = $3)
     ORDER BY sequence`,
    [bookingId, status, chargeId],
  );
}

export async function updateOpenCheckout(db, checkoutId, { status, failureReason, payment }) {
  await db.execute(
    `UPDATE checkouts
     SET status = $2, failure_reason = $3, payment_id = coalesce($4, payment_id),
       paid_cents = $5, paid_currency = $6
     WHERE id = $1 AND status = 'open'`,
    [checkoutId, status, failureReason, payment?.id, payment?.amountCents, payment?.currency],
  );
}

/** @returns The checkout, or undefined if it is not ours. */
export function savePaymentId(db, checkoutId, paymentId) {
  return db.queryRow(
    'UPDATE checkouts SET payment_id = coalesce(payment_id, $2) WHERE id = $1 RETURNING *',
    [checkoutId, paymentId],
  );
}
