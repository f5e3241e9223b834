const STAFF_CASES = `SELECT moderation_cases.*, users.display_name AS author_name
  FROM moderation_cases LEFT JOIN users ON users.id = moderation_cases.author_id
  WHERE status <> 'below_threshold'`;

/** Counts one more flag in the item's undecided case. Undefined if it has none. */
export function incrementFlagCount(db, { targetType, targetId }) {
  return db.queryRow(
    `UPDATE moderation_cases SET flag_count = flag_count + 1
     WHERE target_id = $1 AND target_type = $2 AND decided_at IS NULL
     RETURNING *`,
    [targetId, targetType],
  );
}

export function insertCase(db, { targetType, targetId, authorId, flaggedText, createdAt }) {
  return db.queryRow(
    `INSERT INTO moderation_cases (target_type, target_id, author_id, flagged_text, created_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING *`,
    [targetType, targetId, authorId, flaggedText, createdAt],
  );
}

export async function openCase(db, caseId) {
  await db.execute(`UPDATE moderation_cases SET status = 'open' WHERE id = $1`, [caseId]);
}

/** @returns The updated row, or undefined if the case is not open. */
export function closeCase(db, caseId, { status, decidedAt }) {
  return db.queryRow(
    `UPDATE moderation_cases SET status = $2, decided_at = $3
     WHERE id = $1 AND status = 'open'
     RETURNING *`,
    [caseId, status, decidedAt],
  );
}

export function selectCase(db, caseId) {
  return db.queryRow(`${STAFF_CASES} AND moderation_cases.id = $1`, [caseId]);
}

/** Oldest first, with one row beyond `limit` for `createPage`. */
export function selectOpenCasePage(db, { cursor = 0, limit }) {
  return db.queryRows(
    `${STAFF_CASES} AND status = 'open' AND moderation_cases.sequence > $1
     ORDER BY moderation_cases.sequence
     LIMIT $2 + 1`,
    [cursor, limit],
  );
}

/** Newest first. */
export function selectAuthorCases(db, authorId, limit) {
  return db.queryRows(
    `${STAFF_CASES} AND author_id = $1 ORDER BY moderation_cases.sequence DESC LIMIT $2`,
    [authorId, limit],
  );
}
