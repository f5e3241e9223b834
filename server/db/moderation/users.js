function escapeLikePattern(text) {
  return text.replace(/[\\%_]/g, '\\$&');
}

/**
 * Newest first, with one row beyond `limit` for `createPage`. Users have no sequence column, so the
 * cursor is an offset.
 *
 * @param {string} [search.userId] Matches one user. Otherwise `namePart` matches display names.
 */
export async function selectUserPage(
  db,
  { userId, namePart = '', isSuspended, cursor = 0, limit },
) {
  const users = await db.queryRows(
    `SELECT * FROM users
     WHERE deleted_at IS NULL
       AND ($1::uuid IS NULL OR id = $1)
       AND display_name ILIKE $2
       AND ($3::boolean IS NULL OR (suspended_at IS NOT NULL) = $3)
     ORDER BY created_at DESC, id
     OFFSET $4 LIMIT $5 + 1`,
    [userId, `%${escapeLikePattern(namePart)}%`, isSuspended, cursor, limit],
  );
  return users.map((user, index) => ({ ...user, sequence: cursor + index + 1 }));
}

export function selectActivityCounts(db, userId) {
  return db.queryRow(
    `SELECT
       (SELECT count(*) FROM reports WHERE user_id = $1)
         + coalesce((SELECT report_count FROM purged_report_counts WHERE user_id = $1), 0)
         AS report_count,
       (SELECT count(*) FROM parking_info WHERE user_id = $1) AS parking_info_count,
       (SELECT count(*) FROM switch_offers
        WHERE status = 'completed' AND (leaver_id = $1 OR seeker_id = $1)) AS handoff_count,
       decisions.*, raised_flags.*
     FROM (
       SELECT count(*) FILTER (WHERE status = 'removed') AS removed_count,
         count(*) FILTER (WHERE status = 'restored') AS restored_count
       FROM moderation_cases WHERE author_id = $1
     ) AS decisions, (
       SELECT count(*) AS flag_count,
         count(*) FILTER (WHERE status = 'restored') AS dismissed_flag_count
       FROM flags JOIN moderation_cases ON moderation_cases.id = flags.case_id
       WHERE user_id = $1
     ) AS raised_flags`,
    [userId],
  );
}
