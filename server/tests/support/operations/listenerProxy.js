import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { MAP_CHANGE_CHANNEL } from '../../../db/map/mapPins.js';

/** A TCP proxy to the database that can break the connection that listens for map changes. */
export async function startListenerProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const databaseAddress = { host: url.hostname, port: url.port || 5432 };
  let listener;
  let isBlocked = false;

  const proxy = createServer((client) => {
    const database = connect(databaseAddress);
    client.on('data', (bytes) => {
      if (!bytes.includes(`LISTEN ${MAP_CHANGE_CHANNEL}`)) return;
      listener = { client, database };
      if (isBlocked) client.destroy();
    });
    client.pipe(database).pipe(client);
    client.on('error', () => {}).on('close', () => database.destroy());
    database.on('error', () => client.destroy());
  });
  await once(proxy.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${proxy.address().port}`;

  return {
    url: url.href,
    /** Keeps the connection open and delivers nothing on it, like a failed network. */
    stallListener: () => listener.database.pause(),
    /** Closes the connection, and each one that replaces it. */
    blockListener() {
      isBlocked = true;
      listener.client.destroy();
    },
    restoreListener() {
      isBlocked = false;
      listener.database.resume();
    },
  };
}
