import { encodeCell } from '@curbloop/domain/map/cells.js';
import { groupBy } from '@curbloop/server/services/collections.js';
import {
  calculateCenter,
  createNearestFinder,
} from '@curbloop/server/services/mapData/import/spatial.js';

const TOWN_ROAD_CLASSES = ['secondary', 'tertiary', 'residential'];

/**
 * A point on a street in the zone that has the most named places, which is the town centre. The
 * middle of an extract's bounding box can be a harbour or a field.
 */
export function findExtractCenter({ roads, places }) {
  const townRoads = roads.filter((road) => TOWN_ROAD_CLASSES.includes(road.roadClass));
  const roadPoints = (townRoads.length > 0 ? townRoads : roads).flatMap((road) => road.points);
  const zones = groupBy(places.length > 0 ? places : roadPoints, encodeCell);
  const [densestZone] = [...zones.values()].sort((first, second) => second.length - first.length);
  const { lat, lng } = createNearestFinder(roadPoints)(calculateCenter(densestZone));
  return { lat, lng };
}
