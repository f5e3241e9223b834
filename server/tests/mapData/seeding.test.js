import assert from 'node:assert/strict';
import { resolveMapSettings, seedMapData } from '@curbloop/dev/server/demo/mapData.js';
import { createOsmWriter } from '@curbloop/dev/server/demoTown/osmWriter.js';
import { describe, it } from 'vitest';
import { findCurrentImport, importMap } from '../../services/mapData/import/importMap.js';
import { addStreet, writeMapFile } from '../support/mapFiles.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const { context } = server;

function writeOneStreetFile() {
  const writer = createOsmWriter();
  addStreet(writer, { lat: 52.09, lng: 5.12 }, { name: 'Kade' });
  writer.addNode({ lat: 52.08, lng: 5.11 }, { natural: 'water', name: 'Meer' });
  return writeMapFile(writer.encodeBlocks());
}

describe('resolveMapSettings', () => {
  it('takes the time zone from DEMO_CENTER', async () => {
    assert.deepEqual(await resolveMapSettings({ DEMO_CENTER: '37.98, 23.73' }), {
      MAP_CENTER: '37.98,23.73',
      SERVICE_TIME_ZONE: 'Europe/Athens',
    });
  });

  it('centres on a street of OSM_EXTRACT', async () => {
    const settings = await resolveMapSettings({ OSM_EXTRACT: await writeOneStreetFile() });

    assert.equal(settings.MAP_CENTER, '52.09,5.12');
  });

  it('names a malformed DEMO_CENTER', async () => {
    await assert.rejects(
      resolveMapSettings({ DEMO_CENTER: 'Athens' }),
      /DEMO_CENTER must be lat,lng/,
    );
  });

  it('names a bad OSM_EXTRACT', async () => {
    await assert.rejects(
      resolveMapSettings({ OSM_EXTRACT: await writeMapFile('') }),
      /OSM_EXTRACT: .* is empty/,
    );
  });
});

describe('seedMapData', () => {
  it('skips an unchanged demo town', async () => {
    await seedMapData(server);
    const firstImport = await findCurrentImport(context);

    await seedMapData(server);

    assert.deepEqual(await findCurrentImport(context), firstImport);
  });

  it('imports the demo town again when its centre moves', async () => {
    await seedMapData(server);
    const firstImport = await findCurrentImport(context);
    const config = { ...context.config, mapCenter: { lat: -33.87, lng: 151.2 } };

    await seedMapData({ context: { ...context, config } });

    assert.notEqual((await findCurrentImport(context)).id, firstImport.id);
  });

  it('keeps the data of npm run import-map', async () => {
    await importMap(context, await writeOneStreetFile());
    const manualImport = await findCurrentImport(context);

    await seedMapData(server);

    assert.deepEqual(await findCurrentImport(context), manualImport);
  });
});
