import { decodeCellBbox } from '@curbloop/domain/map/cells.js';
import { selectPinAggregates } from '../../db/map/mapPins.js';
import { groupBy, listDistinct } from '../collections.js';
import { createPinSet } from './pinSet.js';

// A region is the geohash that contains 32 cells: about 5 km square at the equator.
const REGION_PRECISION = 5;

/**
 * @typedef {object} Summary
 * @property {object} bbox The region's bounds.
 * @property {{ id: string, bbox: object }[]} cells Those that have a live pin or a zone.
 * @property {object[]} aggregates The region's rows of `selectPinAggregates`.
 * @property {object} pinSet Each of its pins stands for `count` pins, at their centroid.
 * @property {number} expiresAtMs When the first of the region's pins expires.
 */

function getRegionId(cellId) {
  return cellId.slice(0, REGION_PRECISION);
}

function createSummary(regionId, aggregates) {
  const cellIds = new Set(aggregates.map(({ cell }) => cell));
  return {
    bbox: decodeCellBbox(regionId),
    cells: [...cellIds].map((id) => ({ id, bbox: decodeCellBbox(id) })),
    aggregates,
    pinSet: createPinSet(aggregates.filter(({ count }) => count > 0)),
    expiresAtMs: Math.min(...aggregates.map(({ expiresAtMs }) => expiresAtMs)),
  };
}

/**
 * A summary of every occupied region, for zoomed-out viewports. A change reloads only its cell, and
 * regroups only its region.
 */
export function createSummaryCache(db, clock) {
  const summaries = new Map();
  // Null stands for every cell.
  let staleCellIds = null;
  let runningRefresh = null;

  function addRegions(allAggregates) {
    for (const [regionId, aggregates] of groupBy(allAggregates, ({ cell }) => getRegionId(cell))) {
      summaries.set(regionId, createSummary(regionId, aggregates));
    }
  }

  function replaceAllCells(aggregates) {
    summaries.clear();
    addRegions(aggregates);
  }

  function replaceCells(cellIds, aggregates) {
    const regionIds = listDistinct([...cellIds].map(getRegionId));
    const unchangedAggregates = regionIds
      .flatMap((regionId) => summaries.get(regionId)?.aggregates ?? [])
      .filter(({ cell }) => !cellIds.has(cell));
    regionIds.forEach((regionId) => summaries.delete(regionId));
    addRegions([...unchangedAggregates, ...aggregates]);
  }

  async function reloadStaleCells(now) {
    const cellIds = staleCellIds;
    staleCellIds = new Set();
    try {
      const aggregates = await selectPinAggregates(db, cellIds && [...cellIds], now);
      if (cellIds) replaceCells(cellIds, aggregates);
      else replaceAllCells(aggregates);
    } catch (error) {
      staleCellIds = null;
      throw error;
    }
  }

  function evictExpiredCells(nowMs) {
    for (const summary of summaries.values()) {
      if (summary.expiresAtMs > nowMs) continue;
      for (const { cell, expiresAtMs } of summary.aggregates) {
        if (expiresAtMs <= nowMs) staleCellIds?.add(cell);
      }
    }
  }

  async function refreshSummaries() {
    const now = clock.now();
    evictExpiredCells(now.getTime());
    if (staleCellIds === null || staleCellIds.size > 0) await reloadStaleCells(now);
    return { now, summaries: [...summaries.values()] };
  }

  return {
    /** @returns {Promise<{ now: Date, summaries: Summary[] }>} The summaries are exact at `now`. */
    async getSummaries() {
      // A refresh that began before this call may lack the caller's write. Callers share the next.
      await runningRefresh;
      runningRefresh ??= refreshSummaries().finally(() => (runningRefresh = null));
      return runningRefresh;
    },
    evictCell(cellId) {
      staleCellIds?.add(cellId);
    },
    clear() {
      staleCellIds = null;
    },
  };
}
