import { runInTransaction } from './transaction.js';

class UnlockedUserError extends Error {}

/** Restarts the enclosing `runWithLockRetry` unless `lockedIds` includes each of `userIds`. */
export function assertUsersLocked(userIds, lockedIds) {
  if (!userIds.every((userId) => lockedIds.includes(userId))) throw new UnlockedUserError();
}

/**
 * `runInTransaction` for a callback that learns from unlocked rows which users to lock. A party can
 * join while it waits for those locks. Locking them afterwards would break the lock order, so the
 * transaction rolls back and starts again.
 */
export async function runWithLockRetry(context, callback) {
  try {
    return await runInTransaction(context, callback);
  } catch (error) {
    if (!(error instanceof UnlockedUserError)) throw error;
    return runWithLockRetry(context, callback);
  }
}
