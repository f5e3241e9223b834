export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}

export function getCellRoom(cell) {
  return `cell:${cell}`;
}

/**
 * After commit, tells each of the user's phones to refetch the queries whose key starts with
 * `topic`. The event carries ids only.
 */
export function publishUserChange(context, userId, topic, id) {
  context.db.afterCommit(() => context.io.to(getUserRoom(userId)).emit('changed', { topic, id }));
}
