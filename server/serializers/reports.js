/** Every viewer gets the same report, without its author. */
export function serializeReport({ id, lat, lng, geohash, type, spaces, createdAt, expiresAt }) {
  return { id, lat, lng, geohash, type, spaces, createdAt, expiresAt };
}
