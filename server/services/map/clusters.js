import { calculateLongitudeSpan } from '@curbloop/domain/map/geometry.js';

const MAX_GRID_SQUARES_PER_SIDE = 8;
// A viewport that is not aligned with the grid touches one more square each way.
export const MAX_CLUSTERS = (MAX_GRID_SQUARES_PER_SIDE + 1) ** 2;
export const MAX_PIN_BYTES = 34_000;
// A viewport with this grid is a few hundred metres wide: zooming in no longer separates its pins.
const STREET_LEVEL_GRID_DEGREES = 2 ** -10;

/** A power of two, so that the grid and its clusters stay in position while the map pans. */
export function calculateGridDegrees(bbox) {
  const spanDegrees = Math.max(bbox.north - bbox.south, calculateLongitudeSpan(bbox));
  const gridDegrees = 2 ** Math.ceil(Math.log2(spanDegrees / MAX_GRID_SQUARES_PER_SIDE));
  return Math.max(gridDegrees, STREET_LEVEL_GRID_DEGREES);
}

function groupByGridSquare(points, gridDegrees) {
  const columnCount = Math.ceil(360 / gridDegrees) + 1;
  const groups = new Map();
  for (const point of points) {
    const key =
      Math.floor(point.lat / gridDegrees) * columnCount + Math.floor(point.lng / gridDegrees);
    const group = groups.get(key);
    if (group) group.points.push(point);
    else groups.set(key, { key, points: [point] });
  }
  return [...groups.values()];
}

function roundCoordinate(degrees) {
  return Math.round(degrees * 1e5) / 1e5;
}

function createCluster({ key, points }) {
  const layerCounts = {};
  let totalCount = 0;
  let latSum = 0;
  let lngSum = 0;
  for (const { layer, lat, lng, count = 1 } of points) {
    layerCounts[layer] = (layerCounts[layer] ?? 0) + count;
    totalCount += count;
    latSum += lat * count;
    lngSum += lng * count;
  }
  return {
    id: String(key),
    lat: roundCoordinate(latSum / totalCount),
    lng: roundCoordinate(lngSum / totalCount),
    count: totalCount,
    layerCounts,
  };
}

/** @param {{ layer: string, lat: number, lng: number, count: number }[]} aggregates */
export function clusterAggregates(aggregates, gridDegrees) {
  return groupByGridSquare(aggregates, gridDegrees).map(createCluster);
}

function sumBytes(pins) {
  return pins.reduce((byteCount, pin) => byteCount + pin.byteCount, 0);
}

/** Keeps as many pins as the response has room for, and clusters the densest grid squares. */
export function fitPinsToResponse(allPins, gridDegrees) {
  if (sumBytes(allPins) <= MAX_PIN_BYTES) return { pins: allPins, clusters: [] };

  const groups = groupByGridSquare(allPins, gridDegrees);
  groups.sort((first, second) => first.points.length - second.points.length);
  const canSplitGroup = gridDegrees === STREET_LEVEL_GRID_DEGREES;
  const pins = [];
  const clusters = [];
  let freeBytes = MAX_PIN_BYTES;
  for (const group of groups) {
    const { points } = group;
    if (canSplitGroup || sumBytes(points) <= freeBytes) {
      while (points.length > 0 && points.at(-1).byteCount <= freeBytes) {
        freeBytes -= points.at(-1).byteCount;
        pins.push(points.pop());
      }
    }
    if (points.length > 0) clusters.push(createCluster(group));
  }
  return { pins, clusters };
}
