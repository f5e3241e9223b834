import { EARNING_REASONS } from '@curbloop/domain/points.js';

// One row for each event that advances a counter of `BADGES`. A reversed award does not count; the
// escrow that came with it is never reversed. $1 is the user, $2 the time zone, $3 EARNING_REASONS.
const WITH_ACTIVITY = `
  WITH earnings AS (
    SELECT reason, delta, created_at FROM points_entries AS entry
    WHERE user_id = $1 AND reason = ANY($3) AND NOT EXISTS (
      SELECT FROM points_entries
      WHERE user_id = $1 AND reason = 'adjustment' AND ref_id = entry.ref_id
        AND entry.reason <> 'escrow_release'
    )
  ), activity (counter, amount, occurred_at) AS (
    SELECT reason, 1, created_at FROM earnings
    UNION ALL SELECT 'xp', delta, created_at FROM earnings
    UNION ALL SELECT 'active_day', 1, min(created_at) FROM earnings
      GROUP BY (created_at AT TIME ZONE $2)::date
    UNION ALL SELECT 'seeker_handoff', 1, ended_at FROM switch_offers
      WHERE seeker_id = $1 AND status = 'completed'
    UNION ALL SELECT 'host_booking', 1, "end" FROM bookings
      WHERE host_id = $1 AND status = 'completed'
    UNION ALL SELECT 'driver_booking', 1, "end" FROM bookings
      WHERE driver_id = $1 AND status = 'completed'
    UNION ALL SELECT 'voucher', 1, redeemed_at FROM partner_vouchers WHERE user_id = $1
  )`;

/** @returns {Promise<Map<string, number>>} The total of each counter that is above 0. */
export async function selectBadgeCounters(db, userId, timeZone) {
  const rows = await db.queryRows(
    {
      name: 'selectBadgeCounters',
      text: `${WITH_ACTIVITY} SELECT counter, sum(amount) AS total FROM activity GROUP BY counter`,
    },
    [userId, timeZone, EARNING_REASONS],
  );
  return new Map(rows.map(({ counter, total }) => [counter, total]));
}

/** @returns {Promise<Map<string, object>>} By badge key. */
export async function selectUnlockedBadges(db, userId) {
  const rows = await db.queryRows('SELECT * FROM badges WHERE user_id = $1', [userId]);
  return new Map(rows.map((row) => [row.badgeKey, row]));
}

/** Stores a badge with the time of the event that brought its counter to its target. */
export async function insertBadge(db, userId, timeZone, { key, counter, target }) {
  await db.execute(
    {
      name: 'insertBadge',
      text: `${WITH_ACTIVITY}
        INSERT INTO badges (user_id, badge_key, unlocked_at)
        SELECT $1, $4, occurred_at
        FROM (
          SELECT occurred_at, sum(amount) OVER (ORDER BY occurred_at) AS total
          FROM activity WHERE counter = $5
        ) AS running_totals
        WHERE total >= $6
        ORDER BY occurred_at
        LIMIT 1
        ON CONFLICT DO NOTHING`,
    },
    [userId, timeZone, EARNING_REASONS, key, counter, target],
  );
}

export async function deleteBadges(db, userId) {
  await db.execute('DELETE FROM badges WHERE user_id = $1', [userId]);
}
