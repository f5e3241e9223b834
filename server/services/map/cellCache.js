import { LRUCache } from 'lru-cache';
import { selectCellPins } from '../../db/map/mapPins.js';
import { createCell } from './cell.js';

const MAX_CACHED_PINS = 150_000;

/** Recently read cells, as `createCell` returns them. */
export function createCellCache(db, clock) {
  const cache = new LRUCache({
    maxSize: MAX_CACHED_PINS,
    sizeCalculation: (cell) => cell.pinCount + 1,
  });
  // The running query of each cell, which concurrent reads share. An eviction removes the cell from
  // here, so that the stale result is neither cached nor given to a later read.
  const runningQueries = new Map();

  async function queryCells(cellIds) {
    const pinsByCell = await selectCellPins(db, cellIds, clock.now());
    return new Map(cellIds.map((id) => [id, createCell(id, pinsByCell.get(id))]));
  }

  async function receiveCell(id) {
    const query = runningQueries.get(id);
    try {
      const cell = (await query).get(id);
      if (runningQueries.get(id) === query) cache.set(id, cell);
      return cell;
    } finally {
      if (runningQueries.get(id) === query) runningQueries.delete(id);
    }
  }

  return {
    async getCells(cellIds) {
      const cachedCells = cellIds.map((id) => cache.get(id));
      if (cachedCells.every(Boolean)) return cachedCells;

      const newIds = cellIds.filter((id, index) => !cachedCells[index] && !runningQueries.has(id));
      if (newIds.length > 0) {
        const query = queryCells(newIds);
        newIds.forEach((id) => runningQueries.set(id, query));
      }
      return Promise.all(cellIds.map((id, index) => cachedCells[index] ?? receiveCell(id)));
    },
    evictCell(cellId) {
      cache.delete(cellId);
      runningQueries.delete(cellId);
    },
    clear() {
      cache.clear();
      runningQueries.clear();
    },
  };
}
