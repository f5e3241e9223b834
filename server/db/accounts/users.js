export function upsertUser(db, { authSubject, loginHash, displayName, createdAt }) {
  return db.queryRow(
    `INSERT INTO users (auth_subject, login_hash, display_name, created_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (auth_subject) DO UPDATE SET login_hash = excluded.login_hash
     RETURNING *`,
    [authSubject, loginHash, displayName, createdAt],
  );
}

export function selectUser(db, userId) {
  return db.queryRow('SELECT * FROM users WHERE id = $1', [userId]);
}

export function selectUserBySubject(db, authSubject) {
  return db.queryRow('SELECT * FROM users WHERE auth_subject = $1', [authSubject]);
}

/**
 * Locks user rows until the transaction ends, in id order to prevent a deadlock.
 * Returns the rows in the order of `userIds`.
 */
export async function lockUsers(db, userIds) {
  const users = await db.queryRows(
    'SELECT * FROM users WHERE id = ANY($1) ORDER BY id FOR NO KEY UPDATE',
    [userIds],
  );
  return userIds.map((userId) => users.find((user) => user.id === userId));
}

export function updateUserProfile(db, userId, { displayName, tutorialDone }) {
  return db.queryRow(
    `UPDATE users
     SET display_name = coalesce($2, display_name), tutorial_done = coalesce($3, tutorial_done)
     WHERE id = $1
     RETURNING *`,
    [userId, displayName, tutorialDone],
  );
}

export function updateUserRole(db, authSubject, role) {
  return db.queryRow('UPDATE users SET role = $2 WHERE auth_subject = $1 RETURNING *', [
    authSubject,
    role,
  ]);
}
