/** Omits the blocked user's id and name, which would identify the author of a public item. */
export function serializeBlock({ id, targetType, targetId, vehicle, createdAt }) {
  return { id, targetType, targetId, vehicle, createdAt };
}
