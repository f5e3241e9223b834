/** Carries `{ cell, id }` for each pin that a transaction changed, when that transaction commits. */
export const MAP_CHANGE_CHANNEL = 'map_changes';
const NOTIFY_CHANGE = `pg_notify('${MAP_CHANGE_CHANNEL}', json_build_object('cell', cell, 'id', id)::text)`;
const EXPIRY_MS = `round(date_part('epoch', expires_at) * 1000)`;

/** @returns {Promise<{ cell: string }[]>} The pin's cell, and its previous cell if it has moved. */
export function upsertMapPin(
  db,
  { id, layer, cell, lat, lng, expiresAt, reportType, excludedUserIds, content },
) {
  return db.queryRows(
    {
      name: 'upsertMapPin',
      text: `WITH saved AS (
               INSERT INTO map_pins
                 (id, layer, cell, lat, lng, expires_at, report_type, excluded_user_ids, content)
               VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
               ON CONFLICT (id) DO UPDATE
               SET (cell, lat, lng, expires_at, report_type, excluded_user_ids, content)
                 = ($3, $4, $5, $6, $7, $8, $9)
               RETURNING id, cell
             )
             SELECT cell, ${NOTIFY_CHANGE}
             FROM (TABLE saved UNION SELECT id, cell FROM map_pins WHERE id = $1) AS changes`,
    },
    [id, layer, cell, lat, lng, expiresAt ?? 'infinity', reportType, excludedUserIds, content],
  );
}

export function deleteMapPin(db, id) {
  return db.queryRow(`DELETE FROM map_pins WHERE id = $1 RETURNING cell, ${NOTIFY_CHANGE}`, [id]);
}

function readDouble(bytes, index) {
  return bytes.readDoubleBE(index * Float64Array.BYTES_PER_ELEMENT);
}

function expandBatch({ layer, excludedUserIds, lats, lngs, expiriesMs, types, jsonLines }) {
  return jsonLines.split('\n').map((json, index) => ({
    layer,
    lat: readDouble(lats, index),
    lng: readDouble(lngs, index),
    expiresAtMs: readDouble(expiriesMs, index),
    type: types?.[index],
    excludedUserIds,
    json,
    byteCount: Buffer.byteLength(json),
  }));
}

/**
 * The live pins of `cells`. `json` is empty for a report that only counts toward its zone.
 *
 * A dense viewport has thousands of pins, and parsing a text row for each would be most of the read,
 * so they travel in batches, with binary numbers. `layer` travels as JSON because parsing interns it.
 *
 * @returns {Promise<Map<string, object[]>>}
 */
export async function selectCellPins(db, cells, now) {
  const rows = await db.queryRows(
    {
      name: 'selectCellPins',
      text: `SELECT * FROM unnest($1::text[]) AS requested (cell), LATERAL (
               SELECT to_json(layer) AS layer, excluded_user_ids,
                 string_agg(float8send(lat), '') AS lats,
                 string_agg(float8send(lng), '') AS lngs,
                 string_agg(float8send(${EXPIRY_MS}), '') AS expiries_ms,
                 json_agg(report_type) FILTER (WHERE report_type IS NOT NULL) AS types,
                 string_agg(coalesce(content::text, ''), E'\\n') AS json_lines
               FROM map_pins
               WHERE cell = requested.cell AND expires_at > $2
               GROUP BY map_pins.layer, excluded_user_ids
             ) AS batches`,
    },
    [cells, now],
  );
  const pinsByCell = new Map(cells.map((cell) => [cell, []]));
  for (const row of rows) {
    pinsByCell.set(row.cell, pinsByCell.get(row.cell).concat(expandBatch(row)));
  }
  return pinsByCell;
}

/**
 * The count, centroid and first expiry of the live pins that share a cell, a layer and an audience.
 *
 * @param {string[] | null} cells Null selects every cell.
 */
export function selectPinAggregates(db, cells, now) {
  return db.queryRows(
    `SELECT cell, layer, excluded_user_ids, count(content), avg(lat) AS lat, avg(lng) AS lng,
       min(${EXPIRY_MS}) AS expires_at_ms
     FROM map_pins
     WHERE ($1::text[] IS NULL OR cell = ANY($1)) AND expires_at > $2
     GROUP BY cell, layer, excluded_user_ids, content IS NULL`,
    [cells, now],
  );
}
