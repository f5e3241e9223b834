import { PIN_LAYERS } from '@curbloop/domain/map/layers.js';

/** Pins in the grid square `key`, with their bounds and the totals that a cluster needs. */
function createEmptyGroup(key) {
  return {
    key,
    pins: [],
    bbox: { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity },
    hasExclusions: false,
    count: 0,
    layerCounts: PIN_LAYERS.map(() => 0),
    byteCount: 0,
    latSum: 0,
    lngSum: 0,
  };
}

function addPin(group, pin) {
  const { lat, lng, count = 1, byteCount = 0 } = pin;
  const { bbox } = group;
  group.pins.push(pin);
  bbox.west = Math.min(bbox.west, lng);
  bbox.south = Math.min(bbox.south, lat);
  bbox.east = Math.max(bbox.east, lng);
  bbox.north = Math.max(bbox.north, lat);
  group.hasExclusions ||= pin.excludedUserIds?.length > 0;
  group.count += count;
  group.layerCounts[PIN_LAYERS.indexOf(pin.layer)] += count;
  group.byteCount += byteCount;
  group.latSum += lat * count;
  group.lngSum += lng * count;
}

/** @param {object[]} pins One that has a `count` stands for that many. */
export function groupByGridSquare(pins, gridDegrees) {
  const columnCount = Math.ceil(360 / gridDegrees) + 1;
  const groups = new Map();
  for (const pin of pins) {
    const key = Math.floor(pin.lat / gridDegrees) * columnCount + Math.floor(pin.lng / gridDegrees);
    let group = groups.get(key);
    if (!group) {
      group = createEmptyGroup(key);
      groups.set(key, group);
    }
    addPin(group, pin);
  }
  return [...groups.values()];
}
