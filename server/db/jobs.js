export async function insertJob(db, { name, payload, delayMs, jobKey }) {
  await db.execute(
    `SELECT FROM graphile_worker.add_job(
       $1, $2::json, run_at => clock_timestamp() + $3 * interval '1 millisecond', job_key => $4
     )`,
    [name, JSON.stringify(payload), delayMs, jobKey],
  );
}

export async function upsertWorkerHeartbeat(db, workerId) {
  await db.execute(
    `INSERT INTO job_workers (id, heartbeat_at) VALUES ($1, now())
     ON CONFLICT (id) DO UPDATE SET heartbeat_at = now()`,
    [workerId],
  );
}

export async function deleteStaleWorkers(db, timeoutMs) {
  await db.execute(
    `DELETE FROM job_workers WHERE heartbeat_at < now() - $1 * interval '1 millisecond'`,
    [timeoutMs],
  );
}

/**
 * Unlocks the jobs and named queues of workers that are not in `job_workers`.
 *
 * @param {number} minLockAgeMs Gives a new worker the time to send its first heartbeat.
 * @returns {Promise<string[]>} The ids of those workers.
 */
export async function unlockAbandonedJobs(db, minLockAgeMs) {
  const rows = await db.queryRows(
    `SELECT locked_by, graphile_worker.force_unlock_workers(ARRAY[locked_by])
     FROM graphile_worker.jobs
     WHERE locked_at < now() - $1 * interval '1 millisecond'
       AND locked_by NOT IN (SELECT id FROM job_workers)
     GROUP BY locked_by`,
    [minLockAgeMs],
  );
  return rows.map((row) => row.lockedBy);
}

/** One row for each task and state that has a job. */
export function selectJobBacklog(db) {
  return db.queryRows(
    `SELECT task_identifier AS task, count(*) AS job_count,
       date_part('epoch', now() - min(run_at)) AS delay_seconds,
       CASE
         WHEN locked_at IS NOT NULL THEN 'running'
         WHEN attempts >= max_attempts AND last_error IS NULL THEN 'replaced'
         WHEN attempts >= max_attempts THEN 'failed'
         WHEN run_at <= now() THEN 'due'
         WHEN attempts > 0 THEN 'retrying'
         ELSE 'scheduled'
       END AS state
     FROM graphile_worker.jobs
     GROUP BY task, state`,
  );
}
