import assert from 'node:assert/strict';
import { setImmediate } from 'node:timers/promises';
import { beforeEach, describe, it, vi } from 'vitest';
import { systemClock } from '../../adapters/systemClock.js';
import { createMapCache } from '../../services/map/mapCache.js';

const CELL = 'dphgr6';
const READERS = {
  cells: (cache) => cache.getCells([CELL]),
  summaries: (cache) => cache.getSummaries(),
};

let timeMs = 0;
beforeEach(() => {
  vi.spyOn(performance, 'now').mockImplementation(() => timeMs);
});

for (const [name, readCache] of Object.entries(READERS)) {
  describe(`cached ${name}`, () => {
    let queries;
    let cache;

    beforeEach(() => {
      queries = [];
      // Each query stays running until the test settles it.
      const db = {
        queryRows: () => new Promise((resolve, reject) => queries.push({ resolve, reject })),
      };
      cache = createMapCache(db, systemClock);
    });

    async function completeRead() {
      let isComplete = false;
      const read = readCache(cache).finally(() => (isComplete = true));
      while (!isComplete) {
        queries.forEach((query) => query.resolve([]));
        await setImmediate();
      }
      await read;
    }

    it('come from one query for concurrent reads', async () => {
      await Promise.all([readCache(cache), completeRead()]);

      assert.equal(queries.length, 1);
    });

    it('are kept while heartbeats confirm them', async () => {
      await completeRead();

      timeMs += 60_000;
      cache.confirmUpTo(timeMs);
      await completeRead();

      assert.equal(queries.length, 1);
    });

    it('are reloaded within a second of the last heartbeat', async () => {
      cache.confirmUpTo(timeMs);
      await completeRead();

      timeMs += 999;
      await completeRead();

      assert.equal(queries.length, 2);
    });

    it('do not come from a running query that began before an eviction', async () => {
      const earlierRead = readCache(cache);
      await setImmediate();

      cache.evictCell(CELL);
      await Promise.all([earlierRead, completeRead()]);

      assert.equal(queries.length, 2);
    });

    it('do not come from a finished query that began before an eviction', async () => {
      const earlierRead = readCache(cache);
      await setImmediate();

      cache.evictCell(CELL);
      queries[0].resolve([]);
      await earlierRead;
      await completeRead();

      assert.equal(queries.length, 2);
    });

    it('are queried again after a failed query', async () => {
      const failedRead = readCache(cache);
      await setImmediate();
      queries[0].reject(new Error('connection lost'));
      await assert.rejects(failedRead);

      await completeRead();

      assert.equal(queries.length, 2);
    });
  });
}
