import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { beforeEach, describe, it } from 'vitest';
import { systemClock } from '../../adapters/systemClock.js';
import { createCellCache, MAX_CONCURRENT_CELL_QUERIES } from '../../services/map/cellCache.js';

describe('a cell cache at its limit of concurrent queries', () => {
  let runningQueries;
  let laterQueries;
  let cache;

  beforeEach(async () => {
    laterQueries = [];
    // Each query stays running until the test settles it.
    const db = {
      queryRows: (statement, [cellIds]) =>
        new Promise((resolve, reject) => laterQueries.push({ cellIds, resolve, reject })),
    };
    cache = createCellCache(db, systemClock);
    for (let index = 0; index < MAX_CONCURRENT_CELL_QUERIES; index += 1) {
      cache.getCells([`s0000${index}`]);
      await setImmediate();
    }
    runningQueries = laterQueries.splice(0);
  });

  async function resolveQueries(queries) {
    queries.forEach((query) => query.resolve([]));
    await setImmediate();
  }

  function listQueriedCells() {
    return laterQueries.map((query) => query.cellIds);
  }

  it('starts no further query', async () => {
    cache.getCells(['dphgr1']);
    await setImmediate();

    assert.deepEqual(listQueriedCells(), []);
  });

  it('loads the cells of all queued reads in one query', async () => {
    cache.getCells(['dphgr1', 'dphgr2']);
    cache.getCells(['dphgr2', 'dphgr3']);

    await resolveQueries(runningQueries);

    assert.deepEqual(listQueriedCells(), [['dphgr1', 'dphgr2', 'dphgr3']]);
  });

  it('returns a cell that was evicted while it was queued', async () => {
    const read = cache.getCells(['dphgr1']);

    cache.evictCell('dphgr1');
    await resolveQueries(runningQueries);
    await resolveQueries(laterQueries);

    const [cell] = await read;
    assert.equal(cell.pinCount, 0);
  });

  it('queries a cell again after its queued query fails', async () => {
    const failedRead = cache.getCells(['dphgr1']);
    await resolveQueries(runningQueries);
    laterQueries[0].reject(new Error('connection lost'));
    await assert.rejects(failedRead);

    cache.getCells(['dphgr1']);
    await setImmediate();

    assert.deepEqual(listQueriedCells(), [['dphgr1'], ['dphgr1']]);
  });
});
