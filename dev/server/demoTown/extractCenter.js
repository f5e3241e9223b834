import { encodeCell } from '@curbloop/domain/map/cells.js';
import { groupBy } from '@curbloop/server/services/mapData/import/collections.js';
import {
  calculateCenter,
  createNearestFinder,
} from '@curbloop/server/services/mapData/import/spatial.js';

const TOWN_ROAD_CLASSES = ['secondary', 'tertiary', 'residential'];

/**
 * A point on a street in the zone that has the most streets. The middle of an extract's bounding
 * box can be a harbour or a field.
 */
export function findExtractCenter({ roads }) {
  const townRoads = roads.filter((road) => TOWN_ROAD_CLASSES.includes(road.roadClass));
  const midpoints = (townRoads.length > 0 ? townRoads : roads).map(
    ({ points }) => points[Math.floor(points.length / 2)],
  );
  const [densestZone] = [...groupBy(midpoints, encodeCell).values()].sort(
    (first, second) => second.length - first.length,
  );
  return createNearestFinder(densestZone)(calculateCenter(densestZone));
}
