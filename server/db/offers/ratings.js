/** Undefined, with no change, if the rater has already rated the offer. */
export function insertRating(db, { offerId, raterId, rateeId, stars }) {
  return db.queryRow(
    `INSERT INTO offer_ratings (offer_id, rater_id, ratee_id, stars)
     VALUES ($1, $2, (SELECT id FROM users WHERE id = $3 AND deleted_at IS NULL), $4)
     ON CONFLICT (rater_id, offer_id) DO NOTHING
     RETURNING *`,
    [offerId, raterId, rateeId, stars],
  );
}

export function selectRating(db, raterId, offerId) {
  return db.queryRow('SELECT * FROM offer_ratings WHERE rater_id = $1 AND offer_id = $2', [
    raterId,
    offerId,
  ]);
}

export function selectRatingTotals(db, rateeId) {
  return db.queryRow(
    `SELECT count(*), round(avg(stars), 1)::float8 AS average
     FROM offer_ratings WHERE ratee_id = $1`,
    [rateeId],
  );
}
