import { splitAtAntimeridian } from '@curbloop/domain/map/geometry.js';

/** Carries `{ cell, id }` for each pin that a transaction changed, when that transaction commits. */
export const MAP_CHANGE_CHANNEL = 'map_changes';
const NOTIFY_CHANGE = `pg_notify('${MAP_CHANGE_CHANNEL}', json_build_object('cell', cell, 'id', id)::text)`;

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
     VALUES ($1, $2, $3, $4, $5, coalesce($6, timestamptz 'infinity'), $7, $8, $9)
     RETURNING ${NOTIFY_CHANGE}`,
    [id, layer, cell, lat, lng, expiresAt, reportType, excludedUserIds, content],
  );
}

export function deleteMapPin(db, id) {
  return db.queryRow(`DELETE FROM map_pins WHERE id = $1 RETURNING cell, ${NOTIFY_CHANGE}`, [id]);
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

/**
 * The count, centroid and first expiry of the live pins that share a cell, a layer and an audience.
 *
 * @param {string[] | null} cells Null selects every cell.
 */
export function selectPinAggregates(db, cells, now) {
  return db.queryRows(
    `SELECT cell, layer, excluded_user_ids, count(content), avg(lat) AS lat, avg(lng) AS lng,
       round(date_part('epoch', min(expires_at)) * 1000) AS expires_at_ms
     FROM map_pins
     WHERE ($1::text[] IS NULL OR cell = ANY($1)) AND expires_at > $2
     GROUP BY cell, layer, excluded_user_ids, content IS NULL`,
    [cells, now],
  );
}
