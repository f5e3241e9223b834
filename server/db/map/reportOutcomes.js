/** The ids of the reports that the user has given an outcome for, from `since` on. */
export async function selectVisitedReportIds(db, userId, since) {
  const rows = await db.queryRows(
    'SELECT report_id FROM report_outcomes WHERE user_id = $1 AND created_at >= $2',
    [userId, since],
  );
  return rows.map((row) => row.reportId);
}

/** Undefined if the user already has an outcome for the report. */
export function insertReportOutcome(db, { reportId, userId, createdAt }) {
  return db.queryRow(
    `INSERT INTO report_outcomes (report_id, user_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING
     RETURNING *`,
    [reportId, userId, createdAt],
  );
}

/** The updated report, or undefined if it has no space left. */
export function incrementOutcomeCount(db, reportId) {
  return db.queryRow(
    `UPDATE reports SET outcome_count = outcome_count + 1
     WHERE id = $1 AND outcome_count < coalesce(spaces, 1)
     RETURNING *`,
    [reportId],
  );
}

export async function deleteReportOutcomes(db, userId) {
  await db.execute('DELETE FROM report_outcomes WHERE user_id = $1', [userId]);
}
