// xp_histogram rows are stored at this size, so changing it requires a migration that rebuilds them.
const COARSE_BUCKET_SIZE = 256;

/** Users with equal XP share a rank, and the older account is listed first. */
export function selectTopUsers(db, limit) {
  return db.queryRows(
    `SELECT id, display_name, xp, rank() OVER (ORDER BY xp DESC)
     FROM (
       SELECT id, display_name, xp, created_at FROM users
       WHERE ranked_xp IS NOT NULL
       ORDER BY ranked_xp DESC, created_at
       LIMIT $1
     ) AS top_users
     ORDER BY xp DESC, created_at`,
    [limit],
  );
}

/**
 * The user's exact rank, or undefined if the leaderboard excludes them. The users ahead are those
 * in higher coarse buckets, those with more XP in the same one, and the changes not yet merged.
 */
export function selectUserRank(db, userId) {
  return db.queryRow(
    {
      name: 'selectUserRank',
      text: `
        SELECT id, display_name, xp,
          1 + (
            SELECT coalesce(sum(user_count), 0) FROM (
              SELECT user_count FROM xp_histogram
              WHERE bucket_size = $2 AND bucket_index > viewer.xp / $2
              UNION ALL
              SELECT user_count FROM xp_histogram
              WHERE bucket_size = 1
                AND bucket_index > viewer.xp AND bucket_index < (viewer.xp / $2 + 1) * $2
              UNION ALL
              SELECT user_count_delta FROM xp_histogram_changes WHERE xp > viewer.xp
            ) AS users_ahead
          ) AS rank,
          (SELECT min(ranked_xp) FROM users WHERE ranked_xp > viewer.xp) - xp AS xp_to_next_rank
        FROM users AS viewer
        WHERE id = $1 AND ranked_xp IS NOT NULL`,
    },
    [userId, COARSE_BUCKET_SIZE],
  );
}

/** Call it in a transaction, which the lock lasts for. */
export async function moveChangesIntoHistogram(db) {
  // Two concurrent merges could update the same buckets in opposite orders and deadlock.
  await db.execute("SELECT pg_advisory_xact_lock(hashtext('xp_histogram'))");
  await db.execute(
    `WITH changes AS (DELETE FROM xp_histogram_changes RETURNING xp, user_count_delta)
     INSERT INTO xp_histogram (bucket_size, bucket_index, user_count)
     SELECT bucket_size, xp / bucket_size, sum(user_count_delta)
     FROM changes, unnest($1::integer[]) AS bucket_size
     GROUP BY bucket_size, xp / bucket_size
     ON CONFLICT (bucket_size, bucket_index)
       DO UPDATE SET user_count = xp_histogram.user_count + excluded.user_count`,
    [[1, COARSE_BUCKET_SIZE]],
  );
}
