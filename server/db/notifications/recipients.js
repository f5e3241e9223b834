import { createBboxAround, EARTH_RADIUS_METERS } from '@curbloop/domain/map/geometry.js';
import { buildDistanceOrder, toBoxParameters } from '../geometry.js';

export const RECIPIENT_SHARD_COUNT = 128;

export function selectVisiblePin(db, pinId, now) {
  return db.queryRow(
    'SELECT * FROM map_pins WHERE id = $1 AND content IS NOT NULL AND expires_at > $2',
    [pinId, now],
  );
}

/**
 * Stores a notification about `pin` for each user whose saved position is within `radiusMeters`.
 * Resolves to undefined if there is no such user, or if the pin already has a notification.
 */
export function insertNearbyNotification(
  db,
  { type, title, body, createdAt, pin, radiusMeters, excludedUserIds },
) {
  const maxHaversine = Math.sin(radiusMeters / EARTH_RADIUS_METERS / 2) ** 2;
  return db.queryRow(
    `WITH shards AS (
       SELECT recipient_number % ${RECIPIENT_SHARD_COUNT} AS shard,
         array_agg(recipient_number) AS recipient_numbers
       FROM notification_settings
       WHERE (point(lng, lat) <@ $11::box OR point(lng, lat) <@ $12::box)
         AND ${buildDistanceOrder('$7', '$8')} <= $9
         AND $1 <> ALL(muted_types)
         AND user_id <> ALL($10)
       GROUP BY shard
     ), notification AS (
       INSERT INTO notifications (type, ref_id, title, body, created_at, expires_at)
       SELECT $1, $2, $3, $4, $5, $6 WHERE EXISTS (SELECT FROM shards)
       ON CONFLICT DO NOTHING
       RETURNING *
     ), recipients AS (
       INSERT INTO notification_recipients
         (notification_id, notification_sequence, shard, recipient_numbers)
       SELECT id, sequence, shard, recipient_numbers FROM notification, shards
     )
     SELECT * FROM notification`,
    [
      type,
      pin.id,
      title,
      body,
      createdAt,
      pin.expiresAt,
      pin.lat,
      pin.lng,
      maxHaversine,
      excludedUserIds,
      ...toBoxParameters(createBboxAround(pin, radiusMeters)),
    ],
  );
}

/** The notification's recipients in the shards that hold `candidateNumbers`. */
export async function selectRecipientNumbers(db, notificationId, candidateNumbers) {
  const shards = new Set(candidateNumbers.map((number) => number % RECIPIENT_SHARD_COUNT));
  // Node parses JSON natively, and PostgreSQL's array syntax one character at a time.
  const rows = await db.queryRows(
    `SELECT to_json(recipient_numbers) AS recipient_numbers
     FROM notification_recipients WHERE notification_id = $1 AND shard = ANY($2)`,
    [notificationId, [...shards]],
  );
  return new Set(rows.flatMap((row) => row.recipientNumbers));
}

export async function deleteRecipient(db, recipientNumber) {
  await db.execute(
    `UPDATE notification_recipients SET recipient_numbers = array_remove(recipient_numbers, $1)
     WHERE shard = $1 % ${RECIPIENT_SHARD_COUNT} AND $1 = ANY(recipient_numbers)`,
    [recipientNumber],
  );
}
