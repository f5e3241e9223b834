import { POINTS_AWARDS } from '@curbloop/domain/points.js';

/** The counters that `BADGES` name, except `level`. An award that was reversed does not count. */
export function selectBadgeCounters(db, userId, timeZone) {
  return db.queryRow(
    {
      name: 'selectBadgeCounters',
      text: `
        SELECT count(*) FILTER (WHERE reason = 'report') AS report_count,
          count(*) FILTER (WHERE reason = 'parking_info') AS parking_info_count,
          count(*) FILTER (WHERE reason = 'offer_completed') AS leaver_handoff_count,
          count(*) FILTER (WHERE reason = 'listing_verified') AS verified_listing_count,
          count(DISTINCT (created_at AT TIME ZONE $2)::date) AS active_day_count,
          (SELECT count(*) FROM switch_offers WHERE seeker_id = $1 AND status = 'completed')
            AS seeker_handoff_count,
          (SELECT count(*) FROM bookings WHERE host_id = $1 AND status = 'completed')
            AS host_booking_count,
          (SELECT count(*) FROM bookings WHERE driver_id = $1 AND status = 'completed')
            AS driver_booking_count,
          (SELECT count(*) FROM partner_vouchers WHERE user_id = $1) AS voucher_count
        FROM points_entries AS award
        WHERE user_id = $1 AND reason = ANY($3) AND NOT EXISTS (
          SELECT FROM points_entries
          WHERE user_id = $1 AND reason = 'adjustment' AND ref_id = award.ref_id
        )`,
    },
    [userId, timeZone, Object.keys(POINTS_AWARDS)],
  );
}

export function selectUnlockedBadges(db, userId) {
  return db.queryRows('SELECT * FROM badges WHERE user_id = $1', [userId]);
}

export async function insertBadges(db, { userId, badgeKeys, unlockedAt }) {
  await db.execute(
    `INSERT INTO badges (user_id, badge_key, unlocked_at) SELECT $1, unnest($2::text[]), $3
     ON CONFLICT DO NOTHING`,
    [userId, badgeKeys, unlockedAt],
  );
}

export async function deleteBadges(db, userId) {
  await db.execute('DELETE FROM badges WHERE user_id = $1', [userId]);
}
