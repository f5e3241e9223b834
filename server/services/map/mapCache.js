import { createCellCache } from './cellCache.js';
import { createSummaryCache } from './summaryCache.js';

const MAX_STALENESS_MS = 800;

/**
 * This process's copy of the map. A read never lacks a change that is `MAX_STALENESS_MS` old: while
 * nothing confirms that evictions are arriving, the cache empties itself that often.
 */
export function createMapCache(db, clock) {
  const cellCache = createCellCache(db, clock);
  const summaryCache = createSummaryCache(db, clock);
  let confirmedTimeMs = 0;

  /** @param {number} timeMs No change before this `performance.now()` is still to be evicted. */
  function confirmUpTo(timeMs) {
    confirmedTimeMs = Math.max(confirmedTimeMs, timeMs);
  }

  function clearCells() {
    cellCache.clear();
    summaryCache.clear();
    confirmUpTo(performance.now());
  }

  function clearIfUnconfirmed() {
    if (performance.now() - confirmedTimeMs > MAX_STALENESS_MS) clearCells();
  }

  return {
    confirmUpTo,
    clearCells,
    evictCell(cellId) {
      cellCache.evictCell(cellId);
      summaryCache.evictCell(cellId);
    },
    getCells(cellIds) {
      clearIfUnconfirmed();
      return cellCache.getCells(cellIds);
    },
    getSummaries() {
      clearIfUnconfirmed();
      return summaryCache.getSummaries();
    },
  };
}
