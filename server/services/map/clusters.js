import { calculateLongitudeSpan } from '@curbloop/domain/map/geometry.js';
import { PIN_LAYERS } from '@curbloop/domain/map/layers.js';
import { groupBy, sumBy } from '../collections.js';
import { groupByGridSquare } from './pinGroups.js';

const MAX_GRID_SQUARES_PER_SIDE = 8;
// A viewport that is not aligned with the grid touches one more square each way.
export const MAX_CLUSTERS = (MAX_GRID_SQUARES_PER_SIDE + 1) ** 2;
export const MAX_PIN_BYTES = 34_000;
// A square is at most a quarter of the screen's length, too small to show more pins apart.
const MAX_PINS_PER_SQUARE = 8;
// A viewport with this grid is a few hundred metres wide: zooming in no longer separates its pins.
const STREET_LEVEL_GRID_DEGREES = 2 ** -10;

/** A power of two, so that the grid and its clusters stay in position while the map pans. */
export function calculateGridDegrees(bbox) {
  const spanDegrees = Math.max(bbox.north - bbox.south, calculateLongitudeSpan(bbox));
  const gridDegrees = 2 ** Math.ceil(Math.log2(spanDegrees / MAX_GRID_SQUARES_PER_SIDE));
  return Math.max(gridDegrees, STREET_LEVEL_GRID_DEGREES);
}

function roundCoordinate(degrees) {
  return Math.round(degrees * 1e5) / 1e5;
}

/** A grid square can have several groups, since it can span cells. */
function listSquares(pins, gridDegrees, groups) {
  const allGroups = [...groups, ...groupByGridSquare(pins, gridDegrees)];
  return [...groupBy(allGroups, (group) => group.key).values()].map((squareGroups) => ({
    groups: squareGroups,
    count: sumBy(squareGroups, (group) => group.count),
  }));
}

function createCluster({ groups, count }) {
  const layerCounts = {};
  PIN_LAYERS.forEach((layer, index) => {
    const layerCount = sumBy(groups, (group) => group.layerCounts[index]);
    if (layerCount > 0) layerCounts[layer] = layerCount;
  });
  return {
    id: String(groups[0].key),
    lat: roundCoordinate(sumBy(groups, (group) => group.latSum) / count),
    lng: roundCoordinate(sumBy(groups, (group) => group.lngSum) / count),
    count,
    layerCounts,
  };
}

/** @param {object[]} [groups] Further pins, already grouped by `gridDegrees`. */
export function clusterPins(pins, gridDegrees, groups = []) {
  return listSquares(pins, gridDegrees, groups).map(createCluster);
}

function sumBytes(pinsOrGroups) {
  return sumBy(pinsOrGroups, (item) => item.byteCount);
}

function listGroupPins(groups) {
  // `flatMap` is several times slower.
  return [].concat(...groups.map((group) => group.pins));
}

/** Lists the sparsest squares first. At street level, lists part of a square that does not fit. */
function fillResponse(squares, gridDegrees) {
  const isStreetLevel = gridDegrees === STREET_LEVEL_GRID_DEGREES;
  const pins = [];
  const clusters = [];
  let freeBytes = MAX_PIN_BYTES;
  for (const square of squares.sort((first, second) => first.count - second.count)) {
    const isListed = square.count <= MAX_PINS_PER_SQUARE && sumBytes(square.groups) <= freeBytes;
    if (!isListed && !isStreetLevel) {
      clusters.push(createCluster(square));
      continue;
    }
    const remainingPins = listGroupPins(square.groups);
    while (remainingPins.length > 0 && remainingPins.at(-1).byteCount <= freeBytes) {
      freeBytes -= remainingPins.at(-1).byteCount;
      pins.push(remainingPins.pop());
    }
    if (remainingPins.length > 0) clusters.push(...clusterPins(remainingPins, gridDegrees));
  }
  return { pins, clusters };
}

/** Lists all of `pins` and of the pins in `groups` if they fit. Otherwise clusters dense squares. */
export function fitPinsToResponse({ pins, groups }, gridDegrees) {
  if (sumBytes(pins) + sumBytes(groups) <= MAX_PIN_BYTES) {
    return { pins: pins.concat(listGroupPins(groups)), clusters: [] };
  }
  return fillResponse(listSquares(pins, gridDegrees, groups), gridDegrees);
}
