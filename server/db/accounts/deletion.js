// Every id by which the audit log can refer to the user or to something of theirs.
const USER_TARGET_IDS = `
  SELECT $1::uuid
  UNION ALL SELECT id FROM listings WHERE host_id = $1
  UNION ALL SELECT target_id FROM moderation_cases WHERE author_id = $1
  UNION ALL SELECT disputes.id FROM disputes JOIN bookings ON bookings.id = booking_id
    WHERE driver_id = $1 OR host_id = $1`;

// Free text about the user can quote their name, plate or address, so it goes too. The order
// matters: the first statements find their rows through moderation_cases.author_id.
const ERASURE_STATEMENTS = [
  `UPDATE staff_actions SET note = NULL WHERE target_id IN (${USER_TARGET_IDS})`,
  `UPDATE disputes SET decision_note = '' WHERE id IN (${USER_TARGET_IDS})`,
  `UPDATE flags SET reason = ''
   WHERE case_id IN (SELECT id FROM moderation_cases WHERE author_id = $1)`,
  `UPDATE flags SET user_id = NULL, reason = '' WHERE user_id = $1`,
  `UPDATE moderation_cases SET author_id = NULL, flagged_text = '' WHERE author_id = $1`,
  'UPDATE reports SET user_id = NULL WHERE user_id = $1',
  'DELETE FROM purged_report_counts WHERE user_id = $1',
  'UPDATE photos SET user_id = NULL WHERE user_id = $1',
  // An entry's reference and exact time would link the anonymised items into a location history.
  `UPDATE points_entries SET ref_id = id, created_at = date_trunc('month', created_at)
   WHERE user_id = $1 AND reason IN ('report', 'parking_info', 'adjustment')`,
  'DELETE FROM idempotency_records WHERE user_id = $1',
];

/**
 * Makes deletions take turns. Two users can share rows, such as a past offer or a rating, that
 * neither user's lock covers and that their deletions would update in opposite orders.
 */
export async function lockAccountDeletion(db) {
  await db.execute(`SELECT pg_advisory_xact_lock(hashtext('account deletion'))`);
}

export function selectOwnedRecordCounts(db, userId, now) {
  return db.queryRow(
    `SELECT
       (SELECT count(*) FROM listings WHERE host_id = $1 AND erased_at IS NULL) AS listing_count,
       (SELECT count(*) FROM partner_vouchers WHERE user_id = $1) AS voucher_count,
       EXISTS (
         SELECT FROM bookings
         WHERE (driver_id = $1 OR host_id = $1) AND status IN ('confirmed', 'active')
           AND start <= $2 AND "end" > $2
       ) AS has_active_booking`,
    [userId, now],
  );
}

export function selectUserSessions(db, userId) {
  return db.queryRows('SELECT id FROM sessions WHERE user_id = $1', [userId]);
}

export async function markUserDeleted(db, userId, { displayName, deletedAt }) {
  await db.execute(
    `UPDATE users
     SET auth_subject = NULL, login_hash = NULL, display_name = $2, deleted_at = $3,
       role = 'user', suspended_at = NULL
     WHERE id = $1`,
    [userId, displayName, deletedAt],
  );
}

/** Erases the rows that no feature's own erasure function covers. */
export async function eraseAccountRows(db, userId) {
  for (const statement of ERASURE_STATEMENTS) await db.execute(statement, [userId]);
}

export async function insertIdentityDeletion(db, { id, authSubject }) {
  await db.execute('INSERT INTO identity_deletions (user_id, auth_subject) VALUES ($1, $2)', [
    id,
    authSubject,
  ]);
}

/** Undefined once the deletion is done, and if the subject has since opened a new account. */
export function selectDueIdentityDeletion(db, userId) {
  return db.queryRow(
    `SELECT * FROM identity_deletions
     WHERE user_id = $1
       AND NOT EXISTS (SELECT FROM users WHERE auth_subject = identity_deletions.auth_subject)`,
    [userId],
  );
}

export async function deleteIdentityDeletion(db, userId) {
  await db.execute('DELETE FROM identity_deletions WHERE user_id = $1', [userId]);
}
