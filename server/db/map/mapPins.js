import { splitAtAntimeridian } from '@curbloop/domain/map/geometry.js';

const LIVE_IN_BBOX =
  '(point(lng, lat) <@ $1::box OR point(lng, lat) <@ $2::box) AND expires_at > $3';

/** Two `box` parameters for `bbox`. The second is NULL unless `bbox` crosses the antimeridian. */
export function toBoxParameters(bbox) {
  const [first, second = null] = splitAtAntimeridian(bbox).map(
    ({ west, south, east, north }) => `(${west},${south}),(${east},${north})`,
  );
  return [first, second];
}

export async function insertMapPin(
  db,
  { id, layer, cell, lat, lng, expiresAt, reportType, excludedUserIds, content },
) {
  await db.execute(
    `INSERT INTO map_pins
       (id, layer, cell, lat, lng, expires_at, report_type, excluded_user_ids, content)
     VALUES ($1, $2, $3, $4, $5, coalesce($6, timestamptz 'infinity'), $7, $8, $9)`,
    [id, layer, cell, lat, lng, expiresAt, reportType, excludedUserIds, content],
  );
}

export function deleteMapPin(db, id) {
  return db.queryRow('DELETE FROM map_pins WHERE id = $1 RETURNING cell', [id]);
}

export function selectCellPins(db, cells, now) {
  return db.queryRows(
    {
      name: 'selectCellPins',
      text: `SELECT cell, layer, lat, lng, report_type AS type, excluded_user_ids,
               round(date_part('epoch', expires_at) * 1000) AS expires_at_ms,
               content::text AS json, octet_length(content::text) AS byte_count
             FROM map_pins
             WHERE cell = ANY($1) AND expires_at > $2`,
    },
    [cells, now],
  );
}

export async function selectOccupiedCells(db, bbox, now, limit) {
  const rows = await db.queryRows(
    `SELECT DISTINCT cell FROM map_pins WHERE ${LIVE_IN_BBOX} LIMIT $4`,
    [...toBoxParameters(bbox), now, limit],
  );
  return rows.map((row) => row.cell);
}

/** The count and centroid of each layer's pins in each square of a `gridDegrees` grid. */
export function selectPinAggregates(db, { bbox, now, gridDegrees, viewerId }) {
  return db.queryRows(
    `SELECT layer, count(*), avg(lat) AS lat, avg(lng) AS lng
     FROM map_pins
     WHERE ${LIVE_IN_BBOX} AND content IS NOT NULL AND ($5 = ANY(excluded_user_ids)) IS NOT TRUE
     GROUP BY layer, floor(lat / $4), floor(lng / $4)`,
    [...toBoxParameters(bbox), now, gridDegrees, viewerId],
  );
}
