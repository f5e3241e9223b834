// A lock keeps a request or a job running for as long as a test needs.
import { randomUUID } from 'node:crypto';
import { requireSuccess } from '@curbloop/dev/apiClient.js';
import pg from 'pg';
import { onTestFinished } from 'vitest';
import { JOB_CONCURRENCY } from '../../../jobs/worker.js';
import { enqueueJob } from '../../../services/jobQueue.js';
import { runConcurrently } from '../fixtures.js';
import { drainJobs, getTestServer } from '../testServer.js';
import { waitUntil } from './serverProcess.js';

export const TEST_TASK = 'deletePhotoIfUnattached';

/** Runs `statement`, and holds its locks until `release` or `commit`. */
export async function beginTransaction(statement, values) {
  const client = await new pg.Client(getTestServer().context.config.databaseUrl).connect();
  await client.query('BEGIN');
  await client.query(statement, values);

  return {
    release: () => client.end(),
    commit: () => client.query('COMMIT'),
    /**
     * @param {number} [blockingPid] The backend that they wait for; by default, this transaction's.
     * @returns {Promise<number[]>} The backend process ids of the statements.
     */
    waitForBlockedStatements: (statementCount, blockingPid) =>
      waitUntil(async () => {
        const { rows } = await client.query(
          `SELECT pid FROM pg_locks
           WHERE NOT granted AND coalesce($1, pg_backend_pid()) = ANY(pg_blocking_pids(pid))`,
          [blockingPid],
        );
        return rows.length >= statementCount && rows.map((row) => row.pid);
      }),
  };
}

/** `beginTransaction` that is released when the test ends, at the latest. */
export async function holdTransaction(statement, values) {
  const transaction = await beginTransaction(statement, values);
  onTestFinished(transaction.release);
  return transaction;
}

/** Blocks writes to `table` until `release` is called or the test ends. */
export function lockTable(table) {
  return holdTransaction(`LOCK ${table} IN EXCLUSIVE MODE`);
}

/**
 * Pauses the first request at its write to `table` until the second waits for one of its locks.
 *
 * @returns The response to the second request.
 */
export async function overlapRequests({ table, sendFirst, sendSecond }) {
  const lock = await lockTable(table);
  const firstResponse = sendFirst();
  const [firstPid] = await lock.waitForBlockedStatements(1);
  const secondResponse = sendSecond();
  await lock.waitForBlockedStatements(1, firstPid);
  await lock.release();
  await requireSuccess(firstResponse);
  return secondResponse;
}

/** Fills every job slot of two processes with a job that waits for `photosLock`. */
export async function fillJobSlots(photosLock) {
  const jobCount = 2 * JOB_CONCURRENCY;
  await runConcurrently(jobCount, () =>
    enqueueJob(getTestServer().context, TEST_TASK, { photoId: randomUUID() }),
  );
  await photosLock.waitForBlockedStatements(jobCount);
}

/** Keeps every job slot busy until the returned lock is released or the test ends. */
export async function startBlockedJobs() {
  await drainJobs();
  const lock = await lockTable('photos');
  await fillJobSlots(lock);
  return lock;
}

/** The jobs of `TEST_TASK` that are due or running. */
export function listUnfinishedJobs() {
  return getTestServer().context.db.queryRows(
    'SELECT locked_by FROM graphile_worker.jobs WHERE task_identifier = $1 AND run_at <= now()',
    [TEST_TASK],
  );
}
