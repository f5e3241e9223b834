export function serializePointsEntry({ id, userId, delta, reason, refId, createdAt }) {
  return { id, userId, delta, reason, refId, createdAt };
}
