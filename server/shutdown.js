/**
 * @returns {() => void} Makes each connection of `httpServer` close as soon as it has no request to
 *   answer. `httpServer.close()` alone waits for a proxy that keeps reusing its connections, and for
 *   a phone that has lost its signal.
 */
export function trackConnections(httpServer) {
  const sockets = new Set();
  const upgradedSockets = new WeakSet();
  httpServer.on('connection', (socket) => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  httpServer.on('upgrade', (request, socket) => upgradedSockets.add(socket));

  return function drainConnections() {
    httpServer.keepAliveTimeout = 1;
    httpServer.prependListener('request', (request, response) =>
      response.setHeader('Connection', 'close'),
    );
    for (const socket of sockets) {
      if (upgradedSockets.has(socket) || socket.bytesRead === 0) socket.destroy();
    }
  };
}

/** On SIGTERM or SIGINT, exits with 0 once `app` has closed, or with 1 at the shutdown timeout. */
export async function closeOnSignal(app) {
  const { config, logger } = app.context;
  // The listeners stay, because npm repeats a signal that the whole process group has received.
  const signal = await new Promise((resolve) =>
    process.on('SIGTERM', resolve).on('SIGINT', resolve),
  );
  logger.info({ signal }, 'shutting down');
  setTimeout(() => {
    logger.error(`shutdown exceeded SHUTDOWN_TIMEOUT_MS (${config.shutdownTimeoutMs})`);
    process.exit(1);
  }, config.shutdownTimeoutMs);
  await app.close();
  process.exit(0);
}
