export function serializePointsEntry({ id, delta, reason, refId, createdAt }) {
  return { id, delta, reason, refId, createdAt };
}
