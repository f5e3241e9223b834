/** Matches the predicate of the partial indexes on bookings. */
export const IS_UNFINISHED = `bookings.status IN ('pending_payment', 'confirmed', 'active')`;

export function insertBooking(db, booking) {
  return db.queryRow(
    `INSERT INTO bookings (
       listing_id, host_id, driver_id, vehicle, status, start, "end", held_until, currency,
       price_per_hour_cents, amount_cents, discount_cents, points_used, created_at
     )
     VALUES ($1, $2, $3, $4, 'pending_payment', $5, $6, $6, $7, $8, $9, $10, $11, $12)
     RETURNING *`,
    [
      booking.listingId,
      booking.hostId,
      booking.driverId,
      booking.vehicle,
      booking.start,
      booking.end,
      booking.currency,
      booking.pricePerHourCents,
      booking.amountCents,
      booking.discountCents,
      booking.pointsUsed,
      booking.createdAt,
    ],
  );
}

export function selectBooking(db, bookingId) {
  return db.queryRow('SELECT * FROM bookings WHERE id = $1', [bookingId]);
}

/** The bookings that hold a slot and match any one of the given ids. */
export function selectUnfinishedBookings(db, { driverId, hostId, listingId }) {
  return db.queryRows(
    `SELECT * FROM bookings
     WHERE ${IS_UNFINISHED} AND (driver_id = $1 OR host_id = $2 OR listing_id = $3)`,
    [driverId, hostId, listingId],
  );
}

/** The bookings of the driver, or at the listing, that have a charge past its deadline. */
export function selectExpiredHolds(db, { driverId, listingId, now }) {
  return db.queryRows(
    `SELECT * FROM bookings
     WHERE ${IS_UNFINISHED} AND (driver_id = $1 OR listing_id = $2) AND payment_deadline <= $3`,
    [driverId, listingId, now],
  );
}

/** @returns The updated row, or undefined if its status is not in `transition.from`. */
export function updateBookingStatus(db, bookingId, transition, { confirmedAt, cancelledBy } = {}) {
  return db.queryRow(
    `UPDATE bookings SET status = $3, confirmed_at = coalesce(confirmed_at, $4), cancelled_by = $5
     WHERE id = $1 AND status = ANY($2)
     RETURNING *`,
    [bookingId, transition.from, transition.to, confirmedAt, cancelledBy],
  );
}

export function setCharge(db, bookingId, { chargeCents, paymentDeadline, heldUntil }) {
  return db.queryRow(
    `UPDATE bookings
     SET charge_id = gen_random_uuid(), charge_cents = $2, payment_deadline = $3, held_until = $4
     WHERE id = $1
     RETURNING *`,
    [bookingId, chargeCents, paymentDeadline, heldUntil],
  );
}

/** Removes the pending charge, and gives up any time that is held beyond `end`. */
export function clearCharge(db, { id, end, amountCents }) {
  return db.queryRow(
    `UPDATE bookings
     SET charge_id = NULL, charge_cents = NULL, payment_deadline = NULL,
       "end" = $2, held_until = $2, amount_cents = $3
     WHERE id = $1
     RETURNING *`,
    [id, end, amountCents],
  );
}

/** An extension's checkouts leave the id of the booking's own payment in place. */
export async function updatePaymentIntentId(db, bookingId, checkoutId) {
  await db.execute(
    `UPDATE bookings SET payment_intent_id = $2 WHERE id = $1 AND status = 'pending_payment'`,
    [bookingId, checkoutId],
  );
}

/** @returns {Promise<boolean>} False if the booking was never paid, or is already refunded. */
export async function markBookingRefunded(db, bookingId) {
  const rowCount = await db.execute(
    `UPDATE bookings SET is_refunded = true
     WHERE id = $1 AND confirmed_at IS NOT NULL AND NOT is_refunded`,
    [bookingId],
  );
  return rowCount === 1;
}

export async function eraseBookingVehicles(db, driverId) {
  await db.execute('UPDATE bookings SET vehicle = NULL WHERE driver_id = $1', [driverId]);
}
