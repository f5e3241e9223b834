const LISTINGS_WITH_HOSTS = `SELECT listings.*, users.display_name AS host_name,
    users.suspended_at IS NOT NULL AS is_host_suspended
  FROM listings JOIN users ON users.id = listings.host_id
  WHERE erased_at IS NULL`;

/** @param {Date | null} suspendedAt Null lifts the suspension. */
export async function updateUserSuspension(db, userId, suspendedAt) {
  await db.execute('UPDATE users SET suspended_at = $2 WHERE id = $1', [userId, suspendedAt]);
}

/** @param {{ suspendedAt: Date, cause: 'listing' | 'host' } | null} suspension Null lifts it. */
export function updateListingSuspension(db, listingId, suspension) {
  return db.queryRow(
    'UPDATE listings SET suspended_at = $2, suspension_cause = $3 WHERE id = $1 RETURNING *',
    [listingId, suspension?.suspendedAt, suspension?.cause],
  );
}

/** With one row beyond `limit` for `createPage`. */
export function selectSuspendedListingPage(db, { cursor = 0, limit }) {
  return db.queryRows(
    `${LISTINGS_WITH_HOSTS} AND listings.suspended_at IS NOT NULL AND listings.sequence > $1
     ORDER BY listings.sequence
     LIMIT $2 + 1`,
    [cursor, limit],
  );
}

export function selectListingsWithHost(db, hostId) {
  return db.queryRows(`${LISTINGS_WITH_HOSTS} AND host_id = $1 ORDER BY listings.created_at DESC`, [
    hostId,
  ]);
}
