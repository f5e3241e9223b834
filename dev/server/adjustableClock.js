import { createDatabase } from '@curbloop/server/db/database.js';

// Dev servers that start together would race to create the table without the lock.
const CREATE_OFFSET_TABLE = `
  SELECT pg_advisory_xact_lock(hashtext('dev_clock'));
  CREATE SCHEMA IF NOT EXISTS dev_clock;
  CREATE TABLE IF NOT EXISTS dev_clock.state AS SELECT 0::double precision AS offset_ms`;

/**
 * A clock that runs at normal speed from wherever it was last moved. It starts with the offset from
 * real time that `saveOffset` last stored in the database of `pool`.
 */
export async function createAdjustableClock(pool) {
  const db = createDatabase(pool);
  await db.execute(CREATE_OFFSET_TABLE);
  let { offsetMs } = await db.queryRow('SELECT offset_ms FROM dev_clock.state');

  return {
    now: () => new Date(Date.now() + offsetMs),
    advanceBy(durationMs) {
      offsetMs += durationMs;
    },
    saveOffset: () => db.execute('UPDATE dev_clock.state SET offset_ms = $1', [offsetMs]),
  };
}
