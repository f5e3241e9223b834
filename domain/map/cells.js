import geohash from 'ngeohash';
import { splitAtAntimeridian } from './geometry.js';

/** A zone is one geohash cell of this length: about 1.2 km by 0.6 km at the equator. */
export const ZONE_PRECISION = 6;

export function encodeCell({ lat, lng }, precision = ZONE_PRECISION) {
  return geohash.encode(lat, lng, precision);
}

export function decodeCellBbox(cell) {
  const [south, west, north, east] = geohash.decode_bbox(cell);
  return { west, south, east, north };
}

/** The length of `listCells(bbox, precision)` at most, without building the list. */
export function countCells(bbox, precision = ZONE_PRECISION) {
  let cellCount = 0;
  for (const { west, south, east, north } of splitAtAntimeridian(bbox)) {
    const first = decodeCellBbox(encodeCell({ lat: south, lng: west }, precision));
    const last = decodeCellBbox(encodeCell({ lat: north, lng: east }, precision));
    const rowCount = (last.north - first.south) / (first.north - first.south);
    const columnCount = (last.east - first.west) / (first.east - first.west);
    cellCount += rowCount * columnCount;
  }
  return cellCount;
}

/** Every cell that touches `bbox`. Bound the result with `countCells` first. */
export function listCells(bbox, precision = ZONE_PRECISION) {
  const cells = splitAtAntimeridian(bbox).flatMap(({ west, south, east, north }) =>
    geohash.bboxes(south, west, north, east, precision),
  );
  return [...new Set(cells)];
}
