import { decodeCellBbox } from '@curbloop/domain/map/cells.js';
import { selectPinAggregates } from '../../db/map/mapPins.js';

/**
 * @typedef {object} Summary
 * @property {string} id The geohash of a cell that has a live pin or a zone.
 * @property {object} bbox
 * @property {object[]} pins Each stands for `count` pins, at their centroid.
 * @property {number} expiresAtMs When the first of the cell's pins expires.
 */

function addAggregate(summaries, aggregate) {
  const { cell: id, count, expiresAtMs } = aggregate;
  if (!summaries.has(id)) {
    summaries.set(id, { id, bbox: decodeCellBbox(id), pins: [], expiresAtMs });
  }
  const summary = summaries.get(id);
  summary.expiresAtMs = Math.min(summary.expiresAtMs, expiresAtMs);
  if (count > 0) summary.pins.push(aggregate);
}

/** A summary of every occupied cell, for zoomed-out viewports. A change reloads only its cell. */
export function createSummaryCache(db, clock) {
  const summaries = new Map();
  // Null stands for every cell.
  let staleIds = null;
  let runningRefresh = null;

  async function reloadCells(cellIds, now) {
    staleIds = new Set();
    try {
      const aggregates = await selectPinAggregates(db, cellIds, now);
      if (cellIds) cellIds.forEach((id) => summaries.delete(id));
      else summaries.clear();
      aggregates.forEach((aggregate) => addAggregate(summaries, aggregate));
    } catch (error) {
      staleIds = null;
      throw error;
    }
  }

  async function refreshSummaries() {
    const now = clock.now();
    const nowMs = now.getTime();
    for (const { id, expiresAtMs } of summaries.values()) {
      if (expiresAtMs <= nowMs) staleIds?.add(id);
    }
    if (staleIds === null) await reloadCells(null, now);
    else if (staleIds.size > 0) await reloadCells([...staleIds], now);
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
      staleIds?.add(cellId);
    },
    clear() {
      staleIds = null;
    },
  };
}
