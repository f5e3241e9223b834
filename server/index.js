import { once } from 'node:events';
import express from 'express';
import { createOidcIdentity } from './adapters/oidcIdentity.js';
import { systemClock } from './adapters/systemClock.js';
import { createApp } from './app.js';
import { ConfigError, loadConfig } from './config.js';
import { createHttpServer } from './httpServer.js';
import { migrateDatabase } from './db/migrate.js';
import { closeOnSignal } from './shutdown.js';

async function main() {
  const config = loadConfig(process.env);
  const redirectUris = ['app.curbloop://sign-in', `${config.publicUrl}/admin/sign-in`];
  const adapters = {
    clock: systemClock,
    identity: createOidcIdentity({
      ...config.oidc,
      isRedirectUriAllowed: (redirectUri) => redirectUris.includes(redirectUri),
    }),
    // The card processor is chosen at release; see docs/payments.md.
    paymentProcessor: null,
    getPublicUrl: () => config.publicUrl,
  };

  await migrateDatabase(config.databaseUrl);
  const app = await createApp({ config, adapters });
  const expressApp = express();
  app.mountRoutes(expressApp);
  const httpServer = createHttpServer(expressApp);
  app.attachSockets(httpServer);
  await once(httpServer.listen(config.port), 'listening');
  closeOnSignal(app);
  app.context.logger.info({ port: httpServer.address().port }, 'listening');
}

try {
  await main();
} catch (error) {
  if (!(error instanceof ConfigError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
