import helmet from 'helmet';
import { createBroadcastPool } from './db/broadcastPool.js';
import { createDatabase, createPool } from './db/database.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';
import { startMetricsServer } from './metrics.js';
import { handleError, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createAdminSiteRouter } from './routes/adminSite.js';
import { routes } from './routes/index.js';
import { createRouter } from './routes/router.js';
import { listenForMapChanges } from './services/map/changes.js';
import { createMapCache } from './services/map/mapCache.js';
import { createRoutePlanner } from './services/mapData/routePlanner.js';
import { schedulePurge } from './services/purge.js';
import { trackConnections } from './shutdown.js';
import { createSocketServer, registerSocketHandlers } from './sockets/socketServer.js';

function mountRoutes(app, context, metricsServer) {
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.disable('x-powered-by');
  if (metricsServer) app.use(metricsServer.measureRequest);
  app.use(createRequestLogger(context.logger));
  app.use('/admin', createAdminSiteRouter());
  app.use(helmet());
  app.use(createRouter(context, routes));
  app.use(rejectUnknownRoute);
  app.use(handleError);
}

/** A client whose transport closes connects again, is authenticated again, and refetches. */
function reconnectSockets(io) {
  io.of('/').sockets.forEach((socket) => socket.conn.close());
}

/**
 * Builds the API on a migrated database and starts its job worker.
 *
 * @param {object} options.config The result of `loadConfig`.
 * @param {object} options.adapters `clock`, `identity`, `paymentProcessor` (null disables
 *   payments) and `getPublicUrl(request)`.
 */
export async function createApp({ config, adapters }) {
  const logger = createLogger(config.logLevel);
  function openPool(size) {
    return createPool(config.databaseUrl, size, logger, config.databaseTimeoutMs);
  }
  const requestPool = openPool(config.databasePoolSize);
  const db = createDatabase(requestPool, logger);
  // Events and sign-outs from other processes are lost while this one is not listening.
  const broadcastPool = createBroadcastPool(openPool, { onListen: () => reconnectSockets(io) });
  const io = createSocketServer(broadcastPool, logger);

  // The first parameter of every service function.
  const context = {
    ...adapters,
    config,
    logger,
    db,
    io,
    mapCache: createMapCache(db, adapters.clock),
    routePlanner: createRoutePlanner({ config, db }),
  };
  registerSocketHandlers(context);
  const mapListener = await listenForMapChanges(context);
  await schedulePurge(context);
  const worker = startWorker(context, openPool);
  const metricsServer =
    config.metricsPort === undefined ? null : await startMetricsServer(context, requestPool);
  let drainConnections;

  return {
    context,
    mountRoutes: (expressApp) => mountRoutes(expressApp, context, metricsServer),
    attachSockets(httpServer) {
      io.attach(httpServer);
      drainConnections = trackConnections(httpServer);
    },
    /** Closes the attached HTTP server too, and waits for running requests and jobs. */
    async close() {
      drainConnections?.();
      await Promise.all([io.close(), worker.stop(), metricsServer?.close()]);
      await Promise.all([mapListener.stop(), requestPool.end(), broadcastPool.end()]);
    },
  };
}
