import { once } from 'node:events';
import { createOidcIdentity } from '@curbloop/server/adapters/oidcIdentity.js';
import { createApp } from '@curbloop/server/app.js';
import { loadConfig, loadSettings } from '@curbloop/server/config.js';
import { createDatabase, createPool } from '@curbloop/server/db/database.js';
import { migrateDatabase } from '@curbloop/server/db/migrate.js';
import { createHttpServer } from '@curbloop/server/httpServer.js';
import { createLogger } from '@curbloop/server/logger.js';
import cors from 'cors';
import express from 'express';
import { createAdjustableClock } from './adjustableClock.js';
import { createDevRouter } from './devRoutes.js';
import { DEFAULT_ENVIRONMENT } from './environment.js';
import { createFakePayments } from './payments/fakePayments.js';
import { PAGES_PATH } from './payments/fakeProcessor.js';
import {
  AUTHORIZATION_PATH,
  createTestIdentityProvider,
  isDevRedirectUri,
  REALM_PATH,
} from './testIdentityProvider.js';

const STAND_IN_POOL_SIZE = 4;
const STAND_IN_PATHS = ['/identity/*path', `${PAGES_PATH}/*path`, '/dev/*path'];

/** A phone reaches this server by its LAN address, so public URLs follow the request's host. */
function getPublicUrl(request) {
  return `${request.protocol}://${request.host}`;
}

function createDevIdentity(oidcConfig) {
  return {
    ...createOidcIdentity({ ...oidcConfig, isRedirectUriAllowed: isDevRedirectUri }),
    getSignInSettings: (publicUrl) => ({
      clientId: oidcConfig.clientId,
      authorizationEndpoint: `${publicUrl}${REALM_PATH}${AUTHORIZATION_PATH}`,
    }),
  };
}

/**
 * Starts the real API with stand-in adapters and the dev routes.
 *
 * @param {object} settings Environment variables that override `DEFAULT_ENVIRONMENT`.
 * @param {object} [options.adapters] Adapters that replace the stand-ins.
 * @param {(server: object) => Promise<void>} [options.seedData] Runs before `/health` answers 200.
 */
export async function startDevServer(settings, { adapters, seedData } = {}) {
  const environment = { ...DEFAULT_ENVIRONMENT, ...settings };
  const { DATABASE_URL, PORT } = loadSettings(environment, ['DATABASE_URL', 'PORT']);
  await migrateDatabase(DATABASE_URL);

  let isReady = false;
  const devApp = express();
  // The preview is served from another origin.
  devApp.use(cors({ exposedHeaders: ['Server-Time'], maxAge: 600 }));
  devApp.get('/health', (request, response, next) => (isReady ? next() : response.sendStatus(503)));

  // The issuer URL includes the port, which PORT=0 leaves unknown until the server listens.
  const httpServer = createHttpServer(devApp);
  await once(httpServer.listen(PORT), 'listening');
  const url = `http://127.0.0.1:${httpServer.address().port}`;
  const config = loadConfig({
    ...environment,
    PUBLIC_URL: url,
    OIDC_ISSUER: `${url}${REALM_PATH}`,
  });

  const pool = createPool(config.databaseUrl, STAND_IN_POOL_SIZE, createLogger(config.logLevel));
  const clock = await createAdjustableClock(pool);
  const identityProvider = createTestIdentityProvider(config.oidc);
  const payments = await createFakePayments({ config, clock, pool });
  const app = await createApp({
    config,
    adapters: {
      clock,
      identity: createDevIdentity(config.oidc),
      paymentProcessor: payments.processor,
      getPublicUrl,
      ...adapters,
    },
  });
  // A request that enters a router and matches nothing waits for the next turn of the event loop.
  devApp.all(STAND_IN_PATHS, identityProvider.router, payments.router);
  devApp.use('/dev', createDevRouter(app.context, pool));
  app.mountRoutes(devApp);
  app.attachSockets(httpServer);

  const server = {
    url,
    context: app.context,
    identityProvider,
    payments,
    async close() {
      await app.close();
      await pool.end();
    },
  };
  // A map import outlasts DATABASE_TIMEOUT_MS, which does not apply to the stand-ins' pool.
  await seedData?.({ ...server, context: { ...app.context, db: createDatabase(pool) } });
  isReady = true;
  return server;
}
