// A lock keeps a request or a job running for as long as a test needs.
import { randomUUID } from 'node:crypto';
import pg from 'pg';
import { JOB_CONCURRENCY } from '../../../jobs/worker.js';
import { enqueueJob } from '../../../services/jobQueue.js';
import { runConcurrently } from '../fixtures.js';
import { drainJobs, getTestServer } from '../testServer.js';
import { waitUntil } from './serverProcess.js';

export const TEST_TASK = 'deletePhotoIfUnattached';

/** Blocks writes to `table` until `release` is called or the test ends. */
export async function lockTable(testContext, table) {
  const client = await new pg.Client(getTestServer().context.config.databaseUrl).connect();
  testContext.after(() => client.end());
  await client.query(`BEGIN; LOCK ${table} IN EXCLUSIVE MODE`);

  return {
    release: () => client.query('ROLLBACK'),
    /** @returns {Promise<number[]>} The backend process ids of the statements. */
    waitForBlockedStatements: (statementCount) =>
      waitUntil(async () => {
        const { rows } = await client.query(
          'SELECT pid FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
        );
        return rows.length >= statementCount && rows.map((row) => row.pid);
      }),
  };
}

/** Fills every job slot of two processes with a job that runs until the returned lock is released. */
export async function startBlockedJobs(testContext) {
  const jobCount = 2 * JOB_CONCURRENCY;
  await drainJobs();
  const lock = await lockTable(testContext, 'photos');
  await runConcurrently(jobCount, () =>
    enqueueJob(getTestServer().context, TEST_TASK, { photoId: randomUUID() }),
  );
  await lock.waitForBlockedStatements(jobCount);
  return lock;
}

/** The jobs of `TEST_TASK` that are due or running. */
export function listUnfinishedJobs() {
  return getTestServer().context.db.queryRows(
    'SELECT locked_by FROM graphile_worker.jobs WHERE task_identifier = $1 AND run_at <= now()',
    [TEST_TASK],
  );
}
