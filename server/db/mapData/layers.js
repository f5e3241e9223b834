import { calculateBboxCenter } from '@curbloop/domain/map/geometry.js';
import { ROAD_CLASSES } from '@curbloop/domain/mapData/layers.js';
import { buildDistanceOrder, toBoxParameters } from '../geometry.js';

export function selectRoads(db, bbox, limit) {
  return db.queryRows(
    `SELECT name, road_class, polyline
     FROM roads
     WHERE bounds && $1::box OR bounds && $2::box
     ORDER BY array_position($3, road_class), width(bounds) + height(bounds) DESC
     LIMIT $4`,
    [...toBoxParameters(bbox), ROAD_CLASSES, limit],
  );
}

export function selectPublicLots(db, bbox, limit) {
  const center = calculateBboxCenter(bbox);
  return db.queryRows(
    `SELECT id, name, street, has_fee, capacity, outline, lat, lng
     FROM public_lots
     WHERE point(lng, lat) <@ $1::box OR point(lng, lat) <@ $2::box
     ORDER BY ${buildDistanceOrder('$3', '$4')}
     LIMIT $5`,
    [...toBoxParameters(bbox), center.lat, center.lng, limit],
  );
}
