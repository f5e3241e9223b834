import { MINUTE_MS } from '@curbloop/domain/time.js';
import { LRUCache } from 'lru-cache';
import { selectCellPins } from '../../db/map/mapPins.js';

const MAX_CACHED_PINS = 150_000;
const CELL_TTL_MS = MINUTE_MS;

/**
 * The pins of recently read cells. An entry can hold pins that have expired since it was loaded,
 * so readers check `expiresAtMs`.
 */
export function createCellCache(db, clock) {
  const cache = new LRUCache({
    maxSize: MAX_CACHED_PINS,
    sizeCalculation: (cell) => cell.pins.length + 1,
    ttl: CELL_TTL_MS,
  });
  // An eviction during a query removes its cell from here, so that the stale result is not cached.
  const loadingCells = new Map();

  async function loadCells(cellIds) {
    const cells = new Map(cellIds.map((id) => [id, { id, pins: [], reports: [] }]));
    cells.forEach((cell, id) => loadingCells.set(id, cell));
    for (const pin of await selectCellPins(db, cellIds, clock.now())) {
      if (pin.json !== null) cells.get(pin.cell).pins.push(pin);
      if (pin.layer === 'reports') cells.get(pin.cell).reports.push(pin);
    }
    for (const [id, cell] of cells) {
      if (loadingCells.get(id) !== cell) continue;
      loadingCells.delete(id);
      cache.set(id, cell);
    }
    return cells;
  }

  return {
    /** @returns {Promise<{ id: string, pins: object[], reports: object[] }[]>} */
    async getCells(cellIds) {
      const cachedCells = cellIds.map((id) => cache.get(id));
      const missingIds = cellIds.filter((id, index) => !cachedCells[index]);
      if (missingIds.length === 0) return cachedCells;
      const loadedCells = await loadCells(missingIds);
      return cellIds.map((id, index) => cachedCells[index] ?? loadedCells.get(id));
    },
    evictCell(cellId) {
      cache.delete(cellId);
      loadingCells.delete(cellId);
    },
  };
}
