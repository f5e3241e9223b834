export function insertReport(
  db,
  { userId, lat, lng, geohash, type, spaces, createdAt, expiresAt },
) {
  return db.queryRow(
    `INSERT INTO reports (user_id, lat, lng, geohash, type, spaces, created_at, expires_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     RETURNING *`,
    [userId, lat, lng, geohash, type, spaces, createdAt, expiresAt],
  );
}

export function selectLiveReport(db, reportId, now) {
  return db.queryRow(
    `SELECT *,
       (SELECT flag_count FROM moderation_cases WHERE target_id = $1 AND decided_at IS NULL)
     FROM reports
     WHERE id = $1 AND expires_at > $2 AND NOT hidden`,
    [reportId, now],
  );
}
