// Runs one scratch server at a time for testServer.js, outside Jest's module system.
import { seedPinGrid } from '@curbloop/dev/fixtures/pinGrid.js';
import { createTemplateDatabase } from '@curbloop/dev/server/databases.js';
import { seedMapData } from '@curbloop/dev/server/demo/mapData.js';
import { startScratchServer } from '@curbloop/dev/server/scratchServer.js';

const template = await createTemplateDatabase();
let server;

const commands = {
  async startServer({ settings, hasDemoTown, pinCount }) {
    server = await startScratchServer(settings, {
      templateUrl: template.url,
      seedData: hasDemoTown ? seedMapData : undefined,
    });
    if (pinCount) await seedPinGrid(server.context, pinCount);
    return { url: server.url, mapCenter: server.context.config.mapCenter };
  },
  stopServer: () => server.close(),
};

process.on('message', async ({ name, options }) => {
  process.send({ result: await commands[name](options) });
});
process.once('disconnect', template.drop);
