const ERASURE_STATEMENTS = [
  'DELETE FROM vehicles WHERE user_id = $1',
  'DELETE FROM user_blocks WHERE $1 IN (blocker_id, blocked_id)',
  "UPDATE switch_offers SET vehicle_id = NULL, vehicle = NULL, note = '' WHERE leaver_id = $1",
  'UPDATE switch_offers SET seeker_vehicle_id = NULL, seeker_vehicle = NULL WHERE seeker_id = $1',
  'UPDATE offer_ratings SET rater_id = NULL WHERE rater_id = $1',
  'UPDATE offer_ratings SET ratee_id = NULL WHERE ratee_id = $1',
];

export async function eraseOfferRows(db, userId) {
  for (const statement of ERASURE_STATEMENTS) await db.execute(statement, [userId]);
}
