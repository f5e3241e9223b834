function createOfferQuery(authorColumn, vehicleColumn, noteExpression) {
  return `SELECT ${authorColumn} AS author_id, NULL AS category,
      concat_ws(E'\\n', nullif(${noteExpression}, ''), concat_ws(' ',
        ${vehicleColumn}->>'colour', ${vehicleColumn}->>'make', ${vehicleColumn}->>'model'
      )) AS text,
      '{}'::uuid[] AS photo_ids, approximate_lat AS lat, approximate_lng AS lng,
      false AS is_hidden, created_at
    FROM switch_offers WHERE id = $1`;
}

/** Reads each kind of item that can be flagged as the same columns. */
const CONTENT_QUERIES = {
  report: `SELECT user_id AS author_id, type AS category, '' AS text, '{}'::uuid[] AS photo_ids,
      lat, lng, hidden AS is_hidden, created_at
    FROM reports WHERE id = $1`,
  parking_info: `SELECT user_id AS author_id, category, text, photo_ids,
      lat, lng, hidden AS is_hidden, created_at
    FROM parking_info WHERE id = $1`,
  listing: `SELECT host_id AS author_id, NULL AS category,
      concat_ws(E'\\n', title, nullif(rules, '')) AS text, photo_ids,
      lat, lng, suspended_at IS NOT NULL AS is_hidden, created_at
    FROM listings WHERE id = $1 AND erased_at IS NULL AND first_verified_at IS NOT NULL`,
  offer: createOfferQuery('leaver_id', 'vehicle', 'note'),
  offer_seeker: createOfferQuery('seeker_id', 'seeker_vehicle', "''"),
};

export function selectContent(db, { targetType, targetId }) {
  return db.queryRow(CONTENT_QUERIES[targetType], [targetId]);
}

export function lockContent(db, { targetType, targetId }) {
  return db.queryRow(`${CONTENT_QUERIES[targetType]} FOR NO KEY UPDATE`, [targetId]);
}

export function updateReportVisibility(db, reportId, isHidden) {
  return db.queryRow('UPDATE reports SET hidden = $2 WHERE id = $1 RETURNING *', [
    reportId,
    isHidden,
  ]);
}

export function updateParkingInfoVisibility(db, itemId, isHidden) {
  return db.queryRow('UPDATE parking_info SET hidden = $2 WHERE id = $1 RETURNING *', [
    itemId,
    isHidden,
  ]);
}

export async function clearParkingInfoPhotos(db, itemId) {
  await db.execute(`UPDATE parking_info SET photo_ids = '{}' WHERE id = $1`, [itemId]);
}
