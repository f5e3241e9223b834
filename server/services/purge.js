import { addMilliseconds, DAY_MS, MINUTE_MS } from '@curbloop/domain/time.js';
import {
  deleteOldIdempotencyRecords,
  deleteOldMapPins,
  deleteOldNotifications,
  deleteOldRefreshTokens,
  deleteOldReports,
  deleteOldSuspendedLogins,
  deleteReplacedJobs,
} from '../db/purge.js';
import { enqueueJob } from './jobQueue.js';
import { runInTransaction } from './transaction.js';

export const PURGE_INTERVAL_MS = 10 * MINUTE_MS;
export const PURGE_BATCH_SIZE = 1000;
const REPORT_RETENTION_MS = 30 * DAY_MS;
const IDEMPOTENCY_RETENTION_MS = DAY_MS;
const TOKEN_RETENTION_MS = DAY_MS;

const PURGE_RULES = [
  { deleteBatch: deleteOldReports, retentionMs: REPORT_RETENTION_MS },
  { deleteBatch: deleteOldMapPins, retentionMs: 0 },
  { deleteBatch: deleteOldNotifications, retentionMs: 0 },
  { deleteBatch: deleteOldIdempotencyRecords, retentionMs: IDEMPOTENCY_RETENTION_MS },
  { deleteBatch: deleteOldRefreshTokens, retentionMs: TOKEN_RETENTION_MS },
  { deleteBatch: deleteOldSuspendedLogins, retentionMs: 0 },
  { deleteBatch: deleteReplacedJobs, retentionMs: 0 },
];

async function enqueuePurge(context, runAt) {
  await enqueueJob(context, 'purgeOldRecords', {}, { runAt, jobKey: 'purgeOldRecords' });
}

/** The time is a multiple of the interval, so that a process that starts does not postpone it. */
export async function schedulePurge(context) {
  const intervalIndex = Math.floor(context.clock.now() / PURGE_INTERVAL_MS);
  await enqueuePurge(context, new Date((intervalIndex + 1) * PURGE_INTERVAL_MS));
}

/** Deletes one batch of each kind. A backlog continues in a new job, behind those already due. */
export async function purgeOldRecords(context) {
  let hasBacklog = false;
  for (const { deleteBatch, retentionMs } of PURGE_RULES) {
    const cutoff = addMilliseconds(context.clock.now(), -retentionMs);
    const rowCount = await runInTransaction(context, ({ db }) =>
      deleteBatch(db, cutoff, PURGE_BATCH_SIZE),
    );
    if (rowCount === PURGE_BATCH_SIZE) hasBacklog = true;
  }
  if (hasBacklog) await enqueuePurge(context);
  else await schedulePurge(context);
}
