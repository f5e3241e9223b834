import { selectPublicLots, selectRoads } from '../../db/mapData/layers.js';

const MAX_STREETS = 4000;
const MAX_PUBLIC_LOTS = 300;

/** The roads that touch `bbox`. The least important are left out above `MAX_STREETS`. */
export function listStreets(context, bbox) {
  return selectRoads(context.db, bbox, MAX_STREETS);
}

/** The public car parks in `bbox`, nearest to its centre first, up to `MAX_PUBLIC_LOTS`. */
export function listPublicLots(context, bbox) {
  return selectPublicLots(context.db, bbox, MAX_PUBLIC_LOTS);
}
