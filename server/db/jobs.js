export async function insertJob(db, { name, payload, delayMs, jobKey }) {
  await db.execute(
    `SELECT FROM graphile_worker.add_job(
       $1, $2::json, run_at => clock_timestamp() + $3 * interval '1 millisecond', job_key => $4
     )`,
    [name, JSON.stringify(payload), delayMs, jobKey],
  );
}
