import { setTimeout } from 'node:timers/promises';

const PUBLISH_POOL_SIZE = 3;
const HEARTBEAT_INTERVAL_MS = 1000;

/** A connection that only listens cannot otherwise tell a silent database from an idle one. */
async function closeWhenUnresponsive(client) {
  try {
    for (;;) {
      await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
      await client.query('SELECT 1');
    }
  } catch {
    await client.end();
  }
}

/**
 * The pool for Socket.IO's PostgreSQL adapter, which publishes with `query`, listens on the client
 * from `connect`, and calls `connect` again when that client ends.
 *
 * @param {(size: number) => import('pg').Pool} openPool
 * @param {() => void} handlers.onListen Messages sent before this call may have been lost.
 */
export function createBroadcastPool(openPool, { onListen }) {
  const publishPool = openPool(PUBLISH_POOL_SIZE);
  const listenPool = openPool(1);
  return {
    query: (text, values) => publishPool.query(text, values),
    async connect() {
      const client = await listenPool.connect();
      // The adapter does not release a client that has ended, which would leave the pool full.
      client.once('end', () => client.release(true));
      closeWhenUnresponsive(client);
      onListen();
      return client;
    },
    end: () => Promise.all([publishPool.end(), listenPool.end()]),
  };
}
