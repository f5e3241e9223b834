import { ConfigError } from '@curbloop/server/config.js';
import { closeOnSignal } from '@curbloop/server/shutdown.js';
import { createDatabaseIfMissing } from './databases.js';
import { resolveMapSettings } from './demo/mapData.js';
import { seedDemoData } from './demo/seedDemoData.js';
import { startDevServer } from './devServer.js';
import { getDatabaseUrl } from './environment.js';

async function main() {
  const databaseUrl = getDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);
  const settings = {
    ...(await resolveMapSettings(process.env)),
    ...process.env,
    DATABASE_URL: databaseUrl,
  };
  const server = await startDevServer(settings, {
    seedData: (startingServer) => seedDemoData(startingServer, process.env),
  });
  closeOnSignal(server);
  console.log(`API ready at ${server.url}`);
}

try {
  await main();
} catch (error) {
  console.error(error instanceof ConfigError ? error.message : error);
  process.exit(1);
}
