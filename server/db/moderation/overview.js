export function selectQueueCounts(db, minFailureCount) {
  return db.queryRow(
    `SELECT
       (SELECT count(*) FROM listings WHERE status = 'pending_verification') AS verification_count,
       (SELECT count(*) FROM moderation_cases WHERE status = 'open') AS case_count,
       (SELECT count(*) FROM disputes WHERE status = 'open') AS dispute_count,
       (SELECT count(*) FROM refunds WHERE status = 'pending' AND failure_count >= $1) + (
         SELECT count(*) FROM transfers
         WHERE status = 'pending' AND (failure_count >= $1 OR hold_reason = 'approval')
       ) AS payment_count`,
    [minFailureCount],
  );
}

/** The input of `summarizePoints`. One statement, so that its figures are from one instant. */
export function selectPointsTotals(db) {
  return db.queryRow(
    `SELECT coalesce(json_object_agg(reason, totals), '{}') AS ledger_totals,
       (SELECT coalesce(sum(points), 0) FROM users WHERE auth_subject IS NULL) AS deleted_balance
     FROM (
       SELECT reason, sum(credited) AS credited, sum(debited) AS debited
       FROM points_totals GROUP BY reason
     ) AS totals`,
  );
}

/** Replaces the rows of `points_totals` with their sums. Concurrent calls take disjoint rows. */
export async function mergePointsTotalRows(db) {
  await db.execute(
    `WITH deleted_rows AS (
       DELETE FROM points_totals
       WHERE sequence = ANY(ARRAY(SELECT sequence FROM points_totals FOR UPDATE SKIP LOCKED))
       RETURNING *
     )
     INSERT INTO points_totals (reason, credited, debited)
     SELECT reason, sum(credited), sum(debited) FROM deleted_rows GROUP BY reason`,
  );
}
