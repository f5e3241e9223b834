// Runs outside Jest's module system. Each message from testServer.js replaces the server with a new one.
import { seedPinGrid } from '@curbloop/dev/fixtures/pinGrid.js';
import { createTemplateDatabase } from '@curbloop/dev/server/databases.js';
import { seedMapData } from '@curbloop/dev/server/demo/mapData.js';
import { startScratchServer } from '@curbloop/dev/server/scratchServer.js';

// The other suites run at the same time, and PostgreSQL allows 100 connections by default.
const DEFAULT_SETTINGS = { DATABASE_POOL_SIZE: '3' };

const template = await createTemplateDatabase();
let server;

process.on('message', async ({ settings, hasDemoTown, pinCount }) => {
  await server?.close();
  server = await startScratchServer(
    { ...DEFAULT_SETTINGS, ...settings },
    { templateUrl: template.url, seedData: hasDemoTown ? seedMapData : undefined },
  );
  if (pinCount) await seedPinGrid(server.context, pinCount);
  process.send({ url: server.url, mapCenter: server.context.config.mapCenter });
});

process.once('disconnect', async () => {
  await server?.close();
  await template.drop();
});
