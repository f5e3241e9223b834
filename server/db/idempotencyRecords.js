/** Makes concurrent requests with one key wait until the first one's transaction ends. */
export async function lockIdempotencyKey(db, keyHash) {
  await db.execute('SELECT pg_advisory_xact_lock($1)', [keyHash.readBigInt64BE()]);
}

export function selectIdempotencyRecord(db, userId, keyHash) {
  return db.queryRow('SELECT * FROM idempotency_records WHERE user_id = $1 AND key_hash = $2', [
    userId,
    keyHash,
  ]);
}

/** @returns {Promise<boolean>} False if the key already has a record. */
export async function insertIdempotencyRecord(db, { userId, keyHash, encryptedResult, createdAt }) {
  const rowCount = await db.execute(
    `INSERT INTO idempotency_records (user_id, key_hash, encrypted_result, created_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT DO NOTHING`,
    [userId, keyHash, encryptedResult, createdAt],
  );
  return rowCount === 1;
}
