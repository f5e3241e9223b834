import { around } from 'geokdbush';
import KDBush from 'kdbush';
import { groupBy } from '../../collections.js';

// About 450 m of latitude.
const CLUSTER_CELL_DEGREES = 0.004;
const NEIGHBOR_OFFSETS = [-1, 0, 1];

/** The mean of `positions`, which may lie on both sides of the antimeridian. */
export function calculateCenter(positions) {
  const [first] = positions;
  let latSum = 0;
  let lngOffsetSum = 0;
  for (const { lat, lng } of positions) {
    latSum += lat;
    lngOffsetSum += wrapLongitude(lng - first.lng);
  }
  return {
    lat: roundCoordinate(latSum / positions.length),
    lng: roundCoordinate(wrapLongitude(first.lng + lngOffsetSum / positions.length)),
  };
}

function wrapLongitude(lng) {
  return lng - 360 * Math.round(lng / 360);
}

function roundCoordinate(degrees) {
  return Math.round(degrees * 1e7) / 1e7;
}

/**
 * Indexes `items`, which have `lat` and `lng`.
 *
 * @returns {(position: object, maxDistanceMeters?: number) => object | undefined} Finds the nearest.
 */
export function createNearestFinder(items) {
  const index = new KDBush(items.length);
  for (const { lat, lng } of items) index.add(lng, lat);
  index.finish();
  return function findNearest({ lat, lng }, maxDistanceMeters = Infinity) {
    const [itemIndex] = around(index, lng, lat, 1, maxDistanceMeters / 1000);
    return items[itemIndex];
  };
}

function getCellKey({ lat, lng }, rowOffset = 0, columnOffset = 0) {
  const row = Math.floor(lat / CLUSTER_CELL_DEGREES) + rowOffset;
  const column = Math.floor(lng / CLUSTER_CELL_DEGREES) + columnOffset;
  return `${row},${column}`;
}

/** Splits `items` into groups that cover connected cells of a grid. */
export function clusterByProximity(items) {
  const unvisitedCells = groupBy(items, (item) => getCellKey(item));
  const clusters = [];
  for (const [firstKey, firstCell] of unvisitedCells) {
    unvisitedCells.delete(firstKey);
    const cells = [firstCell];
    // The loop also visits the cells that it appends.
    for (const [item] of cells) {
      const neighborKeys = NEIGHBOR_OFFSETS.flatMap((rowOffset) =>
        NEIGHBOR_OFFSETS.map((columnOffset) => getCellKey(item, rowOffset, columnOffset)),
      );
      for (const key of neighborKeys.filter((neighborKey) => unvisitedCells.has(neighborKey))) {
        cells.push(unvisitedCells.get(key));
        unvisitedCells.delete(key);
      }
    }
    clusters.push(cells.flat());
  }
  return clusters;
}
