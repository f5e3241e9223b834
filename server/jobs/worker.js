import { Logger, run } from 'graphile-worker';
import { enqueueJob } from '../services/jobQueue.js';
import { tasks } from './index.js';

const JOB_CONCURRENCY = 4;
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
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
  };
}

export function startWorker(context, pgPool) {
  return run({
    ...createWorkerOptions(context, pgPool),
    concurrency: JOB_CONCURRENCY,
    parsedCronItems: [],
  });
}
