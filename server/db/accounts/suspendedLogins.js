export async function insertSuspendedLogin(db, { loginHash, expiresAt }) {
  // An exact time would match the deleted account's deleted_at.
  await db.execute(
    `INSERT INTO suspended_logins (login_hash, expires_at)
     VALUES ($1, date_trunc('month', $2::timestamptz))
     ON CONFLICT (login_hash) DO UPDATE SET expires_at = excluded.expires_at`,
    [loginHash, expiresAt],
  );
}

/**
 * Moves the suspension of a deleted account to `user`, if they have the same login. It skips the
 * tutorial, because finishing it is a write.
 */
export async function inheritSuspension(db, { id, loginHash }, suspendedAt) {
  await db.execute(
    `WITH suspension AS (DELETE FROM suspended_logins WHERE login_hash = $2 RETURNING *)
     UPDATE users SET suspended_at = $3, tutorial_done = true
     WHERE id = $1 AND EXISTS (SELECT FROM suspension)`,
    [id, loginHash, suspendedAt],
  );
}
