import { once } from 'node:events';
import { connect, createServer } from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** A TCP proxy in front of PostgreSQL, which fails the connections that go through it. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const openSockets = new Set();
  let isSilent = false;

  function trackSocket(socket) {
    openSockets.add(socket);
    socket.on('close', () => openSockets.delete(socket));
    // Either side can reset its connection during an outage.
    socket.on('error', () => socket.destroy());
    return socket.unref();
  }

  const server = createServer({ noDelay: true }, (socket) => {
    trackSocket(socket);
    if (isSilent) return;
    const upstream = connect({
      host: hostname,
      port: port || DEFAULT_POSTGRES_PORT,
      noDelay: true,
    });
    socket.pipe(trackSocket(upstream)).pipe(socket);
  }).unref();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${server.address().port}`;

  return {
    url: proxyUrl.href,
    /** Closes the open connections and refuses new ones, like a database that has stopped. */
    refuseConnections() {
      server.close();
      openSockets.forEach((socket) => socket.destroy());
    },
    /** Like a host that has lost power: the open connections never carry data again, or close. */
    dropTraffic() {
      isSilent = true;
      openSockets.forEach((socket) => socket.unpipe());
    },
    /** Forwards new connections. */
    async restoreService() {
      isSilent = false;
      if (!server.listening) await once(server.listen(proxyUrl.port, '127.0.0.1'), 'listening');
    },
  };
}
