export async function insertStaffAction(
  db,
  { staffId, action, targetType, targetId, note, createdAt },
) {
  await db.execute(
    `INSERT INTO staff_actions (staff_id, action, target_type, target_id, note, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [staffId, action, targetType, targetId, note, createdAt],
  );
}

/** Newest first, with one row beyond `limit` for `createPage`. */
export function selectStaffActionPage(db, { targetId, cursor, limit }) {
  return db.queryRows(
    `SELECT staff_actions.*, authors.*,
       (SELECT display_name FROM users WHERE id = staff_id) AS staff_name,
       CASE target_type
         WHEN 'user' THEN (SELECT display_name FROM users WHERE id = target_id)
         WHEN 'listing' THEN (SELECT title FROM listings WHERE id = target_id)
       END AS target_name
     FROM staff_actions
     LEFT JOIN LATERAL (
       SELECT author_id, display_name AS author_name
       FROM moderation_cases AS cases JOIN users ON users.id = author_id
       WHERE cases.target_id = staff_actions.target_id
         AND cases.target_type = staff_actions.target_type
       LIMIT 1
     ) AS authors ON true
     WHERE ($1::uuid IS NULL OR target_id = $1) AND ($2::bigint IS NULL OR sequence < $2)
     ORDER BY sequence DESC
     LIMIT $3 + 1`,
    [targetId, cursor, limit],
  );
}
