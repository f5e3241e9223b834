import { MAX_NEARBY_NOTIFICATIONS } from '@curbloop/domain/notifications/limits.js';
import { RECIPIENT_SHARD_COUNT } from './recipients.js';

// The planner expects `$2 = ANY(...)` to match few rows, and then sorts the whole shard. With
// array_position it reads the index from the newest row and stops at the limit.
const NEWEST_NEARBY_IDS = `SELECT notification_id FROM notification_recipients
  WHERE shard = $2 % ${RECIPIENT_SHARD_COUNT} AND array_position(recipient_numbers, $2) IS NOT NULL
  ORDER BY notification_sequence DESC
  LIMIT ${MAX_NEARBY_NOTIFICATIONS}`;

// The inbox of the user with id $1 and recipient number $2, at time $3. The join with map_pins
// drops a report or an offer as soon as it is hidden, taken, cancelled or blocked.
const WITH_INBOX = `WITH addressed AS (
    SELECT notifications.*, NULL::float8 AS lat, NULL::float8 AS lng
    FROM notifications
    WHERE user_id = $1
    UNION ALL
    SELECT notifications.*, map_pins.lat, map_pins.lng
    FROM notifications
    JOIN map_pins ON map_pins.id = notifications.ref_id
    WHERE notifications.id = ANY(ARRAY(${NEWEST_NEARBY_IDS}))
      AND map_pins.content IS NOT NULL AND ($1 = ANY(map_pins.excluded_user_ids)) IS NOT TRUE
  ), inbox AS (
    SELECT *, id IN (SELECT notification_id FROM notification_reads WHERE user_id = $1) AS is_read
    FROM addressed
    WHERE expires_at > $3
  )`;

/** Up to `limit + 1` rows, newest first. Each has the `unreadCount` of the whole inbox. */
export function selectInboxPage(db, user, { now, cursor, limit }) {
  return db.queryRows(
    `${WITH_INBOX}
     SELECT *, (SELECT count(*) FROM inbox WHERE NOT is_read) AS unread_count
     FROM inbox
     WHERE $4::bigint IS NULL OR sequence < $4
     ORDER BY sequence DESC
     LIMIT $5`,
    [user.id, user.recipientNumber, now, cursor, limit + 1],
  );
}

/** Marks the inbox as read, or only its notifications about `refId`. Resolves to their count. */
export function insertInboxReads(db, user, { now, refId }) {
  // The lock skips a notification that the purge is deleting, which would break the foreign key.
  return db.execute(
    `${WITH_INBOX}
     INSERT INTO notification_reads (notification_id, user_id)
     SELECT id, $1 FROM notifications
     WHERE id IN (SELECT id FROM inbox WHERE NOT is_read AND ($4::uuid IS NULL OR ref_id = $4))
     FOR KEY SHARE
     ON CONFLICT DO NOTHING`,
    [user.id, user.recipientNumber, now, refId],
  );
}

export async function insertRead(db, notificationId, userId) {
  await db.execute('INSERT INTO notification_reads (notification_id, user_id) VALUES ($1, $2)', [
    notificationId,
    userId,
  ]);
}

/** Resolves to undefined if the account is deleted. */
export function insertPersonalNotification(
  db,
  { userId, type, refId, title, body, createdAt, expiresAt },
) {
  return db.queryRow(
    `INSERT INTO notifications (user_id, type, ref_id, title, body, created_at, expires_at)
     SELECT id, $2, $3, $4, $5, $6, $7 FROM users WHERE id = $1 AND deleted_at IS NULL
     RETURNING *`,
    [userId, type, refId, title, body, createdAt, expiresAt],
  );
}

export async function deleteInbox(db, userId) {
  await db.execute('DELETE FROM notifications WHERE user_id = $1', [userId]);
  await db.execute('DELETE FROM notification_reads WHERE user_id = $1', [userId]);
}
