import { setTimeout } from 'node:timers/promises';
import { createWorkerOptions } from '@curbloop/server/jobs/worker.js';
import { runOnce } from 'graphile-worker';

const POLL_INTERVAL_MS = 10;

async function countJobs(db) {
  return db.queryRow(
    `SELECT count(*) FILTER (WHERE locked_at IS NOT NULL) AS running_count,
       count(*) FILTER (
         WHERE locked_at IS NULL AND run_at <= now() AND attempts < max_attempts
       ) AS due_count
     FROM graphile_worker.jobs`,
  );
}

async function drainJobs(context, pool) {
  for (;;) {
    const { runningCount, dueCount } = await countJobs(context.db);
    if (dueCount > 0) await runOnce(createWorkerOptions(context, pool));
    else if (runningCount > 0) await setTimeout(POLL_INTERVAL_MS);
    else return;
  }
}

/** Moves the clock, brings waiting jobs forward by as much, and runs the ones that are then due. */
export async function advanceClockAndJobs(context, pool, advanceMs) {
  await drainJobs(context, pool);
  context.clock.advanceBy(advanceMs);
  await context.clock.saveOffset();
  await context.db.execute(
    `SELECT graphile_worker.reschedule_jobs(
       ARRAY[id], run_at => run_at - $1 * interval '1 millisecond'
     )
     FROM graphile_worker.jobs`,
    [advanceMs],
  );
  await drainJobs(context, pool);
}
