export async function insertPayoutAccount(db, userId, accountId) {
  await db.execute(
    'INSERT INTO payout_accounts (user_id, account_id) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, accountId],
  );
}

export function selectPayoutAccount(db, userId) {
  return db.queryRow('SELECT * FROM payout_accounts WHERE user_id = $1', [userId]);
}

export function selectPayoutAccountById(db, accountId) {
  return db.queryRow('SELECT * FROM payout_accounts WHERE account_id = $1', [accountId]);
}

export function updatePayoutReadiness(db, userId, isReady) {
  return db.queryRow('UPDATE payout_accounts SET is_ready = $2 WHERE user_id = $1 RETURNING *', [
    userId,
    isReady,
  ]);
}

/** Does nothing while the host is still owed money. */
export async function deleteSettledPayoutAccount(db, userId) {
  await db.execute(
    `DELETE FROM payout_accounts
     WHERE user_id = $1
       AND NOT EXISTS (SELECT FROM transfers WHERE host_id = $1 AND status = 'pending')`,
    [userId],
  );
}
