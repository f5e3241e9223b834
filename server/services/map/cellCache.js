import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { selectCellPins } from '../../db/map/mapPins.js';
import { createCell } from './cell.js';

const MAX_CACHED_PINS = 150_000;
export const MAX_CONCURRENT_CELL_QUERIES = 2;

/**
 * Recently read cells, as `createCell` returns them. While `MAX_CONCURRENT_CELL_QUERIES` run, further
 * misses collect in one queued query, so that a burst neither loads a cell once per read nor takes
 * every connection of the pool.
 */
export function createCellCache(db, clock) {
  const cache = new LRUCache({
    maxSize: MAX_CACHED_PINS,
    sizeCalculation: (cell) => cell.pinCount + 1,
  });
  const limitConcurrency = pLimit(MAX_CONCURRENT_CELL_QUERIES);
  // The queued or running query of each cell, which concurrent reads share. An eviction removes the
  // cell from here, so that a stale result is neither cached nor given to a later read.
  const pendingQueries = new Map();
  const queuedIds = new Set();
  let queuedQuery = null;

  async function queryQueuedCells() {
    const cellIds = [...queuedIds];
    queuedIds.clear();
    queuedQuery = null;
    const pinsByCell = await selectCellPins(db, cellIds, clock.now());
    return new Map(cellIds.map((id) => [id, createCell(id, pinsByCell.get(id))]));
  }

  function enqueueCell(id) {
    queuedIds.add(id);
    // `limitConcurrency` starts the query asynchronously, so it includes all misses of this read.
    queuedQuery ??= limitConcurrency(queryQueuedCells);
    pendingQueries.set(id, queuedQuery);
  }

  async function loadCell(id) {
    if (!pendingQueries.has(id)) enqueueCell(id);
    const query = pendingQueries.get(id);
    try {
      const cell = (await query).get(id);
      if (pendingQueries.get(id) === query) cache.set(id, cell);
      return cell;
    } finally {
      if (pendingQueries.get(id) === query) pendingQueries.delete(id);
    }
  }

  return {
    async getCells(cellIds) {
      const cachedCells = cellIds.map((id) => cache.get(id));
      if (cachedCells.every(Boolean)) return cachedCells;
      return Promise.all(cellIds.map((id, index) => cachedCells[index] ?? loadCell(id)));
    },
    evictCell(cellId) {
      cache.delete(cellId);
      pendingQueries.delete(cellId);
    },
    clear() {
      cache.clear();
      pendingQueries.clear();
    },
  };
}
