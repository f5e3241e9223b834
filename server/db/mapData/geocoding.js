import { buildDistanceOrder, toBoxParameters } from '../geometry.js';

const MAX_SCANNED_ROWS_PER_TERM = 400;
const MAX_FEATURES_PER_TERM = 16;
// Puts a place whose whole name was typed before the streets that merely start with it.
const PREFIX_PRIORITY_PENALTY = 1.5;

// In the C collation '~' follows every character of a term, and '.' directly follows '-', which
// separates the parts of a number key. So the key "12" also finds "12-a" on a street with no 12.
const SEARCH_CANDIDATES = `
  WITH candidates AS (
    SELECT DISTINCT best.feature_id
    FROM unnest($1::text[]) AS query_term,
    LATERAL (
      SELECT feature_id
      FROM (
        SELECT * FROM search_terms
        WHERE term >= query_term AND term < query_term || '~'
        ORDER BY term
        LIMIT ${MAX_SCANNED_ROWS_PER_TERM}
      ) AS scanned
      ORDER BY priority + CASE WHEN term = query_term || '.' THEN 0 ELSE ${PREFIX_PRIORITY_PENALTY} END,
        ${buildDistanceOrder('$3', '$4')}
      LIMIT ${MAX_FEATURES_PER_TERM}
    ) AS best
  )
  SELECT type, label, street, house_number, town, is_prominent, lat, lng,
    to_json(names) AS names, to_json(area_names) AS area_names, to_json(postcodes) AS postcodes,
    (
      SELECT coalesce(json_agg(address), '[]')
      FROM unnest($2::text[]) AS query_key,
      LATERAL (
        SELECT query_key AS "queryKey", number_key = query_key AS "isExact",
          house_number AS "houseNumber", label, lat, lng
        FROM addresses
        WHERE street_id = map_features.id AND number_key >= query_key AND number_key < query_key || '.'
        ORDER BY number_key
        LIMIT 1
      ) AS address
      WHERE type = 'street'
    ) AS addresses
  FROM map_features
  WHERE id = ANY(ARRAY(SELECT feature_id FROM candidates))`;

/** The features that `terms` find, each with its `addresses` that match one of `numberKeys`. */
export function selectSearchCandidates(db, { terms, numberKeys, biasPosition }) {
  return db.queryRows({ name: 'selectSearchCandidates', text: SEARCH_CANDIDATES }, [
    terms,
    numberKeys,
    biasPosition.lat,
    biasPosition.lng,
  ]);
}

export function selectNearestAddress(db, position, bbox) {
  return db.queryRow(
    `SELECT label, house_number, lat, lng, (SELECT street FROM map_features WHERE id = street_id)
     FROM addresses
     WHERE point(lng, lat) <@ $1::box OR point(lng, lat) <@ $2::box
     ORDER BY ${buildDistanceOrder('$3', '$4')}, number_key
     LIMIT 1`,
    [...toBoxParameters(bbox), position.lat, position.lng],
  );
}

export function selectNamedRoads(db, bbox) {
  return db.queryRows(
    `SELECT name AS street, label, polyline
     FROM roads
     WHERE (bounds && $1::box OR bounds && $2::box) AND name IS NOT NULL`,
    toBoxParameters(bbox),
  );
}
