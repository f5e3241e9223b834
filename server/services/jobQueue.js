import { SECOND_MS } from '@curbloop/domain/time.js';
import {
  deleteStaleWorkers,
  insertJob,
  unlockAbandonedJobs,
  upsertWorkerHeartbeat,
} from '../db/jobs.js';

export const WORKER_TIMEOUT_MS = 40 * SECOND_MS;

/**
 * Adds a job in the caller's transaction. A job can run more than once, so it must be idempotent.
 *
 * @param {string} name A key of `tasks` in `jobs/tasks.js`.
 * @param {object} payload Ids only.
 * @param {Date} [options.runAt] A time on `context.clock`. The default is at once.
 * @param {string} [options.jobKey] Replaces a waiting job that has the same key.
 */
export async function enqueueJob(context, name, payload, { runAt, jobKey } = {}) {
  // The queue runs on the database's clock, so it receives a delay rather than a time.
  const delayMs = runAt ? runAt - context.clock.now() : 0;
  await insertJob(context.db, { name, payload: { ...payload, runAt }, delayMs, jobKey });
}

export async function recordWorkerHeartbeat({ db }, workerId) {
  await upsertWorkerHeartbeat(db, workerId);
}

/** Frees the jobs of each worker that has sent no heartbeat for `WORKER_TIMEOUT_MS`. */
export async function recoverAbandonedJobs({ db, logger }) {
  await deleteStaleWorkers(db, WORKER_TIMEOUT_MS);
  const workerIds = await unlockAbandonedJobs(db, WORKER_TIMEOUT_MS);
  if (workerIds.length > 0) logger.warn({ workerIds }, 'unlocked abandoned jobs');
}
