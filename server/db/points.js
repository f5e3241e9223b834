export async function insertPointsEntry(db, { userId, delta, reason, refId, createdAt }) {
  await db.execute(
    `INSERT INTO points_entries (user_id, delta, reason, ref_id, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [userId, delta, reason, refId, createdAt],
  );
}

/** @returns {Promise<boolean>} False, with no change, if spendable points would fall below 0. */
export async function updateBalance(
  db,
  userId,
  { pointsDelta = 0, reservedDelta = 0, xpDelta = 0 },
) {
  const rowCount = await db.execute(
    `UPDATE users SET points = points + $2, reserved_points = reserved_points + $3, xp = xp + $4
     WHERE id = $1 AND points + $2 >= reserved_points + $3`,
    [userId, pointsDelta, reservedDelta, xpDelta],
  );
  return rowCount === 1;
}

export function selectEntriesByRefId(db, userId, refId) {
  return db.queryRows('SELECT * FROM points_entries WHERE ref_id = $2 AND user_id = $1', [
    userId,
    refId,
  ]);
}

export async function countEntriesSince(db, { userId, reason, since }) {
  const row = await db.queryRow(
    'SELECT count(*) FROM points_entries WHERE user_id = $1 AND reason = $2 AND created_at >= $3',
    [userId, reason, since],
  );
  return row.count;
}

/** Newest first, with one row beyond `limit` for `createPage`. */
export function selectLedgerPage(db, userId, { cursor, limit }) {
  return db.queryRows(
    `SELECT * FROM points_entries
     WHERE user_id = $1 AND delta <> 0 AND ($2::bigint IS NULL OR sequence < $2)
     ORDER BY sequence DESC
     LIMIT $3 + 1`,
    [userId, cursor, limit],
  );
}
