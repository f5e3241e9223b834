// Each function deletes at most `limit` rows that are older than `cutoff`, and returns their count.

/** Skips locked rows, so that a purge waits for no request. */
function createBatchDeletion(table, timeColumn, condition = 'true') {
  return `DELETE FROM ${table} WHERE ctid = ANY(ARRAY(
    SELECT ctid FROM ${table} WHERE ${timeColumn} < $1 AND ${condition}
    ORDER BY ${timeColumn} LIMIT $2
    FOR UPDATE SKIP LOCKED
  ))`;
}

export async function deleteOldReports(db, cutoff, limit) {
  const hasNoOpenCase = `NOT EXISTS (
    SELECT FROM moderation_cases WHERE target_id = reports.id AND status = 'open'
  )`;
  const { count } = await db.queryRow(
    `WITH deleted AS (
       ${createBatchDeletion('reports', 'expires_at', hasNoOpenCase)} RETURNING user_id
     ), counted AS (
       INSERT INTO purged_report_counts AS totals (user_id, report_count)
       SELECT user_id, count(*) FROM deleted WHERE user_id IS NOT NULL GROUP BY user_id
       ON CONFLICT (user_id) DO UPDATE SET report_count = totals.report_count + excluded.report_count
     )
     SELECT count(*) FROM deleted`,
    [cutoff, limit],
  );
  return count;
}

export function deleteOldMapPins(db, cutoff, limit) {
  return db.execute(createBatchDeletion('map_pins', 'expires_at'), [cutoff, limit]);
}

export function deleteOldNotifications(db, cutoff, limit) {
  return db.execute(createBatchDeletion('notifications', 'expires_at'), [cutoff, limit]);
}

export function deleteOldIdempotencyRecords(db, cutoff, limit) {
  return db.execute(createBatchDeletion('idempotency_records', 'created_at'), [cutoff, limit]);
}

export function deleteOldSuspendedLogins(db, cutoff, limit) {
  return db.execute(createBatchDeletion('suspended_logins', 'expires_at'), [cutoff, limit]);
}

/** A session, which holds the phone's push token, is deleted once all its refresh tokens are old. */
export async function deleteOldRefreshTokens(db, cutoff, limit) {
  const { count } = await db.queryRow(
    `WITH deleted AS (
       ${createBatchDeletion('refresh_tokens', 'expires_at')} RETURNING session_id
     ), ended AS (
       DELETE FROM sessions
       WHERE id IN (SELECT session_id FROM deleted) AND NOT EXISTS (
         SELECT FROM refresh_tokens WHERE session_id = sessions.id AND expires_at >= $1
       )
     )
     SELECT count(*) FROM deleted`,
    [cutoff, limit],
  );
  return count;
}

/**
 * Adding a job with the key of a running one uses up the running job's attempts. If its process then
 * dies, nothing else removes it.
 */
export function deleteReplacedJobs(db, cutoff, limit) {
  return db.execute(
    `SELECT FROM graphile_worker.complete_jobs(ARRAY(
       SELECT id FROM graphile_worker.jobs
       WHERE run_at < $1 AND attempts >= max_attempts AND last_error IS NULL AND locked_at IS NULL
       LIMIT $2
     ))`,
    [cutoff, limit],
  );
}
