import { seedPinGrid } from '@curbloop/dev/fixtures/pinGrid.js';
import { seedMapData } from '@curbloop/dev/server/demo/mapData.js';
import { startScratchServer } from '@curbloop/dev/server/scratchServer.js';

const { settings, hasDemoTown, pinCount } = JSON.parse(process.argv[2]);
const server = await startScratchServer(settings, {
  seedData: hasDemoTown ? seedMapData : undefined,
});
if (pinCount) await seedPinGrid(server.context, pinCount);
process.once('disconnect', server.close);
process.send({ url: server.url, mapCenter: server.context.config.mapCenter });
