/** A user who has changed nothing has no row, and gets the defaults. */
export async function selectSettings(db, userId) {
  const row = await db.queryRow('SELECT * FROM notification_settings WHERE user_id = $1', [userId]);
  return row ?? { lat: null, lng: null, isPinned: false, mutedTypes: [] };
}

export function upsertSettings(db, user, { lat, lng, isPinned, mutedTypes }) {
  return db.queryRow(
    `INSERT INTO notification_settings (user_id, recipient_number, lat, lng, is_pinned, muted_types)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id) DO UPDATE SET lat = $3, lng = $4, is_pinned = $5, muted_types = $6
     RETURNING *`,
    [user.id, user.recipientNumber, lat, lng, isPinned, mutedTypes],
  );
}

export async function updatePushToken(db, sessionId, pushToken) {
  await db.execute('UPDATE sessions SET push_token = $2 WHERE id = $1', [sessionId, pushToken]);
}

export async function deleteSettings(db, userId) {
  await db.execute('DELETE FROM notification_settings WHERE user_id = $1', [userId]);
}
