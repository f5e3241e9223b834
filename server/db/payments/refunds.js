export function insertRefund(db, checkoutId, createdAt) {
  return db.queryRow('INSERT INTO refunds (checkout_id, created_at) VALUES ($1, $2) RETURNING *', [
    checkoutId,
    createdAt,
  ]);
}

export function selectRefund(db, refundId) {
  return db.queryRow(
    `SELECT refunds.*, booking_id, driver_id, payment_id, paid_cents, paid_currency
     FROM refunds
     JOIN checkouts ON checkouts.id = refunds.checkout_id
     JOIN bookings ON bookings.id = checkouts.booking_id
     WHERE refunds.id = $1`,
    [refundId],
  );
}

export async function markRefundSucceeded(db, refundId, processorRefundId) {
  await db.execute(
    `UPDATE refunds SET status = 'succeeded', processor_refund_id = $2 WHERE id = $1`,
    [refundId, processorRefundId],
  );
}

/** Matching on the old value lets only one of two concurrent jobs renew it. */
export async function renewRefundReference(db, { id, reference }) {
  await db.execute(
    'UPDATE refunds SET reference = gen_random_uuid() WHERE id = $1 AND reference = $2',
    [id, reference],
  );
}

export function recordRefundFailure(db, refundId, errorMessage) {
  return db.queryRow(
    `UPDATE refunds SET failure_count = failure_count + 1, last_error = $2
     WHERE id = $1
     RETURNING failure_count`,
    [refundId, errorMessage],
  );
}
