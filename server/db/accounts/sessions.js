export function insertSession(db, { userId, createdAt }) {
  return db.queryRow('INSERT INTO sessions (user_id, created_at) VALUES ($1, $2) RETURNING *', [
    userId,
    createdAt,
  ]);
}

export function selectSessionUser(db, sessionId) {
  return db.queryRow(
    `SELECT users.*, push_token,
       (SELECT account_id FROM payout_accounts WHERE user_id = users.id) AS host_payout_account_id
     FROM sessions JOIN users ON users.id = user_id
     WHERE sessions.id = $1`,
    [sessionId],
  );
}

/** Locks the session that owns the refresh token, so that rotation and revocation take turns. */
export function lockSessionByToken(db, tokenHash) {
  return db.queryRow(
    `SELECT * FROM sessions
     WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)
     FOR UPDATE`,
    [tokenHash],
  );
}

export async function deleteSession(db, sessionId) {
  await db.execute('DELETE FROM sessions WHERE id = $1', [sessionId]);
}

export async function insertRefreshToken(db, { tokenHash, sessionId, expiresAt }) {
  await db.execute(
    'INSERT INTO refresh_tokens (token_hash, session_id, expires_at) VALUES ($1, $2, $3)',
    [tokenHash, sessionId, expiresAt],
  );
}

export function markRefreshTokenUsed(db, tokenHash, { now, attemptId }) {
  return db.queryRow(
    `UPDATE refresh_tokens
     SET first_used_at = coalesce(first_used_at, $2), first_attempt_id = coalesce(first_attempt_id, $3)
     WHERE token_hash = $1
     RETURNING *`,
    [tokenHash, now, attemptId],
  );
}
