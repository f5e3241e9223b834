import { splitAtAntimeridian } from '@curbloop/domain/map/geometry.js';

/**
 * An SQL expression that grows with the distance from a row's `lat` and `lng` to a position: the
 * haversine of the angle between them. The arguments are placeholders such as `$1`.
 */
export function buildDistanceOrder(latParameter, lngParameter) {
  return `sin(radians(lat - ${latParameter}::float8) / 2) ^ 2
    + cos(radians(lat)) * cos(radians(${latParameter})) * sin(radians(lng - ${lngParameter}::float8) / 2) ^ 2`;
}

/** Two `box` parameters for `bbox`. The second is NULL unless `bbox` crosses the antimeridian. */
export function toBoxParameters(bbox) {
  const [first, second = null] = splitAtAntimeridian(bbox).map(
    ({ west, south, east, north }) => `(${west},${south}),(${east},${north})`,
  );
  return [first, second];
}
