export function insertFlag(db, { caseId, targetId, userId, reason, createdAt }) {
  return db.queryRow(
    `INSERT INTO flags (case_id, target_id, user_id, reason, created_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING *`,
    [caseId, targetId, userId, reason, createdAt],
  );
}

export function selectUserFlag(db, userId, targetId) {
  return db.queryRow('SELECT * FROM flags WHERE user_id = $1 AND target_id = $2', [
    userId,
    targetId,
  ]);
}

export async function countFlagsSince(db, userId, since) {
  const row = await db.queryRow(
    'SELECT count(*) FROM flags WHERE user_id = $1 AND created_at >= $2',
    [userId, since],
  );
  return row.count;
}

/** Oldest first. */
export function selectCaseFlags(db, caseId, limit) {
  return db.queryRows(
    `SELECT flags.*, users.display_name AS user_name
     FROM flags LEFT JOIN users ON users.id = flags.user_id
     WHERE case_id = $1
     ORDER BY flags.created_at
     LIMIT $2`,
    [caseId, limit],
  );
}
