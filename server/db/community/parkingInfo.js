export function insertParkingInfo(db, { userId, lat, lng, category, text, photoIds, createdAt }) {
  return db.queryRow(
    `INSERT INTO parking_info (user_id, lat, lng, category, text, photo_ids, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     RETURNING *`,
    [userId, lat, lng, category, text, photoIds, createdAt],
  );
}

export function selectParkingInfo(db, itemId) {
  return db.queryRow('SELECT * FROM parking_info WHERE id = $1', [itemId]);
}

export function lockParkingInfo(db, itemId) {
  return db.queryRow('SELECT * FROM parking_info WHERE id = $1 FOR UPDATE', [itemId]);
}

/** Newest first, with one row beyond `limit` for `createPage`. */
export function selectAuthorParkingInfoPage(db, userId, { cursor, limit }) {
  return db.queryRows(
    `SELECT * FROM parking_info
     WHERE user_id = $1 AND ($2::bigint IS NULL OR sequence < $2)
     ORDER BY sequence DESC
     LIMIT $3 + 1`,
    [userId, cursor, limit],
  );
}

export function updateParkingInfo(db, { id, lat, lng, category, text, photoIds, editedAt }) {
  return db.queryRow(
    `UPDATE parking_info
     SET lat = $2, lng = $3, category = $4, text = $5, photo_ids = $6, edited_at = $7
     WHERE id = $1
     RETURNING *`,
    [id, lat, lng, category, text, photoIds, editedAt],
  );
}

export async function deleteParkingInfo(db, itemId) {
  await db.execute('DELETE FROM parking_info WHERE id = $1', [itemId]);
}

export async function anonymizeParkingInfo(db, userId) {
  await db.execute('UPDATE parking_info SET user_id = NULL WHERE user_id = $1', [userId]);
}
