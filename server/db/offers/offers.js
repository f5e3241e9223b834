export function insertOffer(db, offer) {
  return db.queryRow(
    `INSERT INTO switch_offers (leaver_id, vehicle_id, vehicle, lat, lng, approximate_lat,
       approximate_lng, note, created_at, leave_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, coalesce($8, ''), $9, $10, $11)
     RETURNING *`,
    [
      offer.leaverId,
      offer.vehicleId,
      offer.vehicle,
      offer.lat,
      offer.lng,
      offer.approximatePosition.lat,
      offer.approximatePosition.lng,
      offer.note,
      offer.createdAt,
      offer.leaveAt,
      offer.expiresAt,
    ],
  );
}

export async function insertActiveParty(db, userId, offerId) {
  await db.execute('INSERT INTO active_offer_parties (user_id, offer_id) VALUES ($1, $2)', [
    userId,
    offerId,
  ]);
}

export async function deleteActiveParties(db, userIds) {
  await db.execute('DELETE FROM active_offer_parties WHERE user_id = ANY($1)', [userIds]);
}

export function selectOffer(db, offerId) {
  return db.queryRow('SELECT * FROM switch_offers WHERE id = $1', [offerId]);
}

/** The user's open or accepted offer in either role. It can be overdue. */
export function selectActiveOffer(db, userId) {
  return db.queryRow(
    `SELECT * FROM switch_offers
     WHERE id = (SELECT offer_id FROM active_offer_parties WHERE user_id = $1)`,
    [userId],
  );
}

/** The offer `offerId` and the user's active offer: up to two rows, from one snapshot. */
export function selectInvolvedOffers(db, userId, offerId) {
  return db.queryRows(
    `SELECT * FROM switch_offers
     WHERE id IN ($2, (SELECT offer_id FROM active_offer_parties WHERE user_id = $1))`,
    [userId, offerId],
  );
}

export function updateAcceptedOffer(db, offerId, acceptance) {
  return db.queryRow(
    `UPDATE switch_offers
     SET status = 'accepted', seeker_id = $2, seeker_vehicle_id = $3, seeker_vehicle = $4,
       escrow_points = $5, accepted_at = $6, expires_at = $7
     WHERE id = $1 AND status = 'open'
     RETURNING *`,
    [
      offerId,
      acceptance.seekerId,
      acceptance.seekerVehicleId,
      acceptance.seekerVehicle,
      acceptance.escrowPoints,
      acceptance.acceptedAt,
      acceptance.expiresAt,
    ],
  );
}

/** Also erases the exact position, the plates and the seeker's route. */
export function updateEndedOffer(db, offer, { status, cancelledBy, endedAt }) {
  return db.queryRow(
    `UPDATE switch_offers
     SET status = $3, cancelled_by = $4, ended_at = $5,
       lat = NULL, lng = NULL, seeker_progress = NULL,
       vehicle = vehicle - 'plateLast3', seeker_vehicle = seeker_vehicle - 'plateLast3'
     WHERE id = $1 AND status = $2
     RETURNING *`,
    [offer.id, offer.status, status, cancelledBy, endedAt],
  );
}

export async function updateSeekerProgress(db, offerId, { seekerProgress, arrivedAt }) {
  await db.execute('UPDATE switch_offers SET seeker_progress = $2, arrived_at = $3 WHERE id = $1', [
    offerId,
    seekerProgress,
    arrivedAt,
  ]);
}

export async function updateConfirmationRequest(db, offerId, requestedAt) {
  await db.execute('UPDATE switch_offers SET confirmation_requested_at = $2 WHERE id = $1', [
    offerId,
    requestedAt,
  ]);
}

export function updateSpotGone(db, offerId, spotGoneAt) {
  return db.queryRow('UPDATE switch_offers SET spot_gone_at = $2 WHERE id = $1 RETURNING *', [
    offerId,
    spotGoneAt,
  ]);
}

export async function countCompletionsSince(db, leaverId, since) {
  const row = await db.queryRow(
    `SELECT count(*) FROM switch_offers
     WHERE leaver_id = $1 AND ended_at > $2 AND status = 'completed'`,
    [leaverId, since],
  );
  return row.count;
}

/** Completions and forfeits between two users, in either direction. */
export async function countPairSettlementsSince(db, userIds, since) {
  const row = await db.queryRow(
    `SELECT count(*) FROM switch_offers
     WHERE leaver_id = ANY($1) AND seeker_id = ANY($1) AND ended_at > $2
       AND (status = 'completed' OR cancelled_by = 'seeker')`,
    [userIds, since],
  );
  return row.count;
}
