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

/** After commit, evicts `cell` in every process and tells the phones that show it to refetch. */
export function publishMapChange(context, cell, id) {
  // A zoomed-out phone watches larger cells, whose geohashes are prefixes of `cell`.
  const rooms = [...cell].map((character, index) => getCellRoom(cell.slice(0, index + 1)));
  context.db.afterCommit(() => {
    context.cellCache.evictCell(cell);
    context.io.serverSideEmit('evictCell', cell);
    context.io.to(rooms).emit('changed', { topic: 'map', id });
  });
}
