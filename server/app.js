import express from 'express';
import helmet from 'helmet';
import { createDatabase, createPool } from './db/database.js';
import { startWorker } from './jobs/worker.js';
import { createLogger } from './logger.js';
import { handleError, rejectUnknownRoute } from './middleware/errorHandler.js';
import { createRequestLogger } from './middleware/requestLogger.js';
import { createAdminSiteRouter } from './routes/adminSite.js';
import { routes } from './routes/index.js';
import { createRouter } from './routes/router.js';
import { listenForMapChanges } from './services/map/changes.js';
import { createMapCache } from './services/map/mapCache.js';
import { createRoutePlanner } from './services/mapData/routePlanner.js';
import { createSocketServer, registerSocketHandlers } from './sockets/socketServer.js';

// The job worker and the socket adapter each hold one of these connections for LISTEN.
const BACKGROUND_POOL_SIZE = 6;

function createExpressApp(context) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(context.logger));
  app.use('/admin', createAdminSiteRouter());
  app.use(helmet());
  app.use(createRouter(context, routes));
  app.use(rejectUnknownRoute);
  app.use(handleError);
  return app;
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
  const requestPool = createPool(config.databaseUrl, config.databasePoolSize, logger);
  const backgroundPool = createPool(config.databaseUrl, BACKGROUND_POOL_SIZE, logger);
  const db = createDatabase(requestPool);
  const io = createSocketServer(backgroundPool, logger);

  // The first parameter of every service function.
  const context = {
    ...adapters,
    config,
    logger,
    db,
    io,
    mapCache: createMapCache(db, adapters.clock),
    routePlanner: createRoutePlanner({ config, db, logger }),
  };
  registerSocketHandlers(context);
  const mapListener = await listenForMapChanges(context);
  const worker = await startWorker(context, backgroundPool);

  return {
    context,
    handleRequest: createExpressApp(context),
    attachSockets: (httpServer) => io.attach(httpServer),
    /** Closes the attached HTTP server too, and waits for running requests and jobs. */
    async close() {
      await worker.stop();
      await io.close();
      await Promise.all([mapListener.stop(), requestPool.end(), backgroundPool.end()]);
    },
  };
}
