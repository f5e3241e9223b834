import { setTimeout } from 'node:timers/promises';
import { createPool } from './database.js';

const HEARTBEAT_INTERVAL_MS = 200;
const HEARTBEAT_TIMEOUT_MS = 5000;

/**
 * Listens to a PostgreSQL channel on a connection that is replaced when it fails or stalls.
 *
 * @param {(payload: string) => void} handlers.onNotification
 * @param {() => void} handlers.onConnect Notifications sent before this call may have been lost.
 * @param {(timeMs: number) => void} handlers.onHeartbeat Every notification sent between the last
 *   `onConnect` and `timeMs`, a value of `performance.now()`, has been delivered.
 */
export async function startListener({ config, logger }, channel, handlers) {
  const pool = createPool(config.databaseUrl, 1, logger);
  let isListening = false;
  let isStopped = false;
  pool.on('connect', (client) => {
    isListening = false;
    client.on('notification', ({ payload }) => handlers.onNotification(payload));
  });

  // LISTEN subscribes a new connection, and changes nothing on a subscribed one.
  async function sendHeartbeat() {
    const startMs = performance.now();
    await pool.query({ text: `LISTEN ${channel}`, query_timeout: HEARTBEAT_TIMEOUT_MS });
    if (!isListening) handlers.onConnect();
    isListening = true;
    handlers.onHeartbeat(startMs);
  }

  async function repeatHeartbeat() {
    let isFailing = false;
    while (!isStopped) {
      try {
        await sendHeartbeat();
        isFailing = false;
      } catch (error) {
        if (!isFailing) logger.warn({ err: error, channel }, 'listener failed');
        isFailing = true;
      }
      await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { ref: false });
    }
  }

  await sendHeartbeat();
  repeatHeartbeat();
  return {
    async stop() {
      isStopped = true;
      await pool.end();
    },
  };
}
