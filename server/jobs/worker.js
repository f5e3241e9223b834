import { EventEmitter, once } from 'node:events';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { Logger, runTaskList } from 'graphile-worker';
import { enqueueJob, recordWorkerHeartbeat, recoverAbandonedJobs } from '../services/jobQueue.js';
import { tasks } from './tasks.js';

export const JOB_CONCURRENCY = 4;
// One connection listens, and the others lock and complete jobs. Tasks use the request pool.
const QUEUE_POOL_SIZE = 3;
const HEARTBEAT_INTERVAL_MS = 5 * SECOND_MS;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

async function runTask(context, name, { runAt, ...payload }) {
  // With clock skew between hosts, a deadline's job can start before this process sees it as due.
  if (runAt && new Date(runAt) > context.clock.now()) {
    await enqueueJob(context, name, payload, { runAt: new Date(runAt) });
    return;
  }
  await tasks[name](context, payload);
}

export function createWorkerOptions(context, pgPool) {
  const taskEntries = Object.keys(tasks).map((name) => [
    name,
    (payload) => runTask(context, name, payload),
  ]);
  return {
    pgPool,
    taskList: Object.fromEntries(taskEntries),
    noHandleSignals: true,
    // Without batching, a failure to record a job's outcome is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
  };
}

function startRunner(context, openPool) {
  const pgPool = openPool(QUEUE_POOL_SIZE);
  const events = new EventEmitter();
  const options = { ...createWorkerOptions(context, pgPool), events, concurrency: JOB_CONCURRENCY };
  const workerPool = runTaskList(options, options.taskList, pgPool);
  const fatalError = once(events, 'pool:fatalError');

  const runner = {
    id: workerPool.id,
    hasFailed: false,
    async stop() {
      // graphile-worker logs a failed shutdown, and may never finish one after a fatal error.
      await Promise.race([Promise.allSettled([workerPool.gracefulShutdown()]), fatalError]);
      await pgPool.end();
    },
  };
  for (const eventName of ['worker:getJob:error', 'pool:fatalError']) {
    events.on(eventName, () => (runner.hasFailed = true));
  }
  return runner;
}

/**
 * Runs jobs, and frees those of dead workers, which graphile-worker leaves locked for four hours.
 *
 * A runner whose query has failed can hold a stalled connection, or the lock of a job that it never
 * received. It is replaced once the database answers, and its locks then expire like a dead one's.
 *
 * @param {(size: number) => import('pg').Pool} openPool
 */
export function startWorker(context, openPool) {
  let runner = startRunner(context, openPool);
  let replacedRunnersStop;
  let isStopped = false;

  async function sendHeartbeat() {
    await recordWorkerHeartbeat(context, runner.id);
    if (isStopped) return;
    if (runner.hasFailed) {
      replacedRunnersStop = Promise.all([replacedRunnersStop, runner.stop()]);
      runner = startRunner(context, openPool);
    }
    await recoverAbandonedJobs(context);
  }

  let lastHeartbeat;
  const intervalId = setInterval(() => {
    lastHeartbeat = sendHeartbeat().catch((error) =>
      context.logger.warn({ err: error }, 'worker heartbeat failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);

  return {
    /** Waits for the running jobs. The heartbeat continues until then, so that they stay locked. */
    async stop() {
      isStopped = true;
      await Promise.all([replacedRunnersStop, runner.stop()]);
      clearInterval(intervalId);
      await lastHeartbeat;
    },
  };
}
