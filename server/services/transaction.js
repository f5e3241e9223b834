/**
 * Calls `callback` with a copy of `context` whose `db` is a transaction. It commits when the
 * callback resolves and rolls back when it throws.
 * After a deadlock it calls `callback` again, so other effects belong in `db.afterCommit`.
 */
export function runInTransaction(context, callback) {
  return context.db.runTransaction((db) => callback({ ...context, db }));
}
