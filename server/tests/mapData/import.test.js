import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { requireSuccess } from '@curbloop/dev/apiClient.js';
import { createOsmWriter } from '@curbloop/dev/server/demoTown/osmWriter.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { beforeAll, describe, it } from 'vitest';
import { deleteMapData } from '../../db/mapData/imports.js';
import { importMap } from '../../services/mapData/import/importMap.js';
import { MapFileError } from '../../services/mapData/import/osmFile.js';
import { addStreet, writeMapFile } from '../support/mapFiles.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

const { context } = await startTestServer();
const { databaseUrl, dataDirectory } = context.config;
const user = await createTestUser();

const ASH_STREET = { name: 'Ash Street', start: { lat: 40.1, lng: -83.1 } };
const BEECH_STREET = { name: 'Beech Street', start: { lat: 40.15, lng: -83.1 } };

function createMap({ name, start }) {
  const writer = createOsmWriter();
  addStreet(writer, start, { name });
  return writer;
}

/** A car park whose outline is an untagged way. */
function addMultipolygonLot(writer, center) {
  const nodeIds = [0, 120, 240].map((bearing) =>
    writer.addNode(offsetPosition(center, 20, bearing)),
  );
  const outline = { type: 'way', id: writer.addWay([...nodeIds, nodeIds[0]]) };
  writer.addRelation([outline], { type: 'multipolygon', amenity: 'parking', name: 'Round Lot' });
}

async function importContent(content, options) {
  return importMap(context, await writeMapFile(content), options);
}

function importStreet(street, options) {
  return importContent(createMap(street).encodeBlocks(), options);
}

async function listLabels(query) {
  const { items } = await requireSuccess(user.get(`/geocode?query=${encodeURIComponent(query)}`));
  return items.map((item) => item.label);
}

async function hasStreetRoute({ start }) {
  const route = await context.routePlanner.planRoute({
    origin: start,
    destination: offsetPosition(start, 200, 90),
  });
  return !route.isEstimate;
}

function runImportCommand(...commandArguments) {
  return promisify(execFile)(
    process.execPath,
    [path.join(import.meta.dirname, '../../commands/importMap.js'), ...commandArguments],
    {
      env: {
        ...process.env,
        DATABASE_URL: databaseUrl,
        DATA_DIRECTORY: dataDirectory,
        INIT_CWD: dataDirectory,
      },
    },
  );
}

describe('a second import', () => {
  beforeAll(async () => {
    await importStreet(ASH_STREET);
    assert.ok(await hasStreetRoute(ASH_STREET));
    await importStreet(BEECH_STREET);
  });

  it('replaces the search results', async () => {
    assert.deepEqual([await listLabels('Ash'), await listLabels('Beech')], [[], ['Beech Street']]);
  });

  it('replaces the routing tiles of a running server', async () => {
    assert.deepEqual(
      [await hasStreetRoute(ASH_STREET), await hasStreetRoute(BEECH_STREET)],
      [false, true],
    );
  });

  it('leaves the previous data readable until it commits', async () => {
    const labels = await context.db.runTransaction(async (db) => {
      await deleteMapData(db);
      return listLabels('Beech');
    });

    assert.deepEqual(labels, ['Beech Street']);
  });
});

describe('a map file with spaces and no extension in its name', () => {
  it('is imported', async () => {
    const filePath = path.join(dataDirectory, 'download (1)');
    await writeFile(filePath, createMap(ASH_STREET).encodeBlocks());

    await importMap(context, filePath);

    assert.equal(await hasStreetRoute(ASH_STREET), true);
  });
});

describe('simultaneous imports', () => {
  beforeAll(() =>
    Promise.all([ASH_STREET, BEECH_STREET, ASH_STREET].map((street) => importStreet(street))),
  );

  it('end with the tables and the tiles of one file', async () => {
    const labels = [...(await listLabels('Ash')), ...(await listLabels('Beech'))];

    assert.deepEqual(labels, [(await hasStreetRoute(ASH_STREET)) ? 'Ash Street' : 'Beech Street']);
  });

  it('keep only the current and the previous tiles', async () => {
    assert.equal((await readdir(path.join(dataDirectory, 'routing-tiles'))).length, 2);
  });
});

describe('a bad map file', () => {
  const writer = createMap(BEECH_STREET);
  addMultipolygonLot(writer, BEECH_STREET.start);
  const validBytes = Buffer.concat(writer.encodeBlocks());

  it('is rejected when missing', async () => {
    await assert.rejects(
      importMap(context, path.join(dataDirectory, 'absent.osm.pbf')),
      /absent.osm.pbf does not exist/,
    );
  });

  it('is rejected when it is a directory', async () => {
    await assert.rejects(importMap(context, dataDirectory), /cannot be read \(EISDIR\)/);
  });

  it('is rejected when empty', async () => {
    await assert.rejects(importContent(''), /is empty/);
  });

  it('is rejected when in another format', async () => {
    await assert.rejects(
      importContent('<?xml version="1.0"?><osm/>'),
      /is not an OpenStreetMap extract/,
    );
  });

  it('is rejected when damaged', async () => {
    const damagedBytes = Buffer.from(validBytes).fill(0xff, validBytes.length - 20);

    await assert.rejects(importContent(damagedBytes), /is truncated or damaged/);
  });

  it('is rejected when truncated at any byte', async () => {
    for (let byteCount = 0; byteCount < validBytes.length; byteCount += 1) {
      await assert.rejects(importContent(validBytes.subarray(0, byteCount)), MapFileError);
    }
  });

  it('is rejected when truncated between two blocks of ways', async () => {
    const largeMap = createMap(BEECH_STREET);
    for (let index = 0; index < 8000; index += 1) {
      addStreet(largeMap, BEECH_STREET.start, BEECH_STREET);
    }

    await assert.rejects(importContent(largeMap.encodeBlocks().slice(0, -1)), /is truncated/);
  });

  it('leaves the previous data in use', async () => {
    await importStreet(ASH_STREET);

    await assert.rejects(importContent(validBytes.subarray(0, -1)));

    assert.deepEqual(
      [await listLabels('Ash'), await hasStreetRoute(ASH_STREET)],
      [['Ash Street'], true],
    );
  });
});

describe('importMap', () => {
  it('loads a car park that is mapped as a relation', async () => {
    const writer = createMap(ASH_STREET);
    addMultipolygonLot(writer, ASH_STREET.start);

    const { lotCount } = await importContent(writer.encodeBlocks());

    assert.equal(lotCount, 1);
  });

  it('accepts a file without its relations when allowsPartial is set', async () => {
    const writer = createMap(ASH_STREET);
    addMultipolygonLot(writer, ASH_STREET.start);

    const { streetCount } = await importContent(writer.encodeBlocks().slice(0, -1), {
      allowsPartial: true,
    });

    assert.equal(streetCount, 1);
  });

  it("takes a house's street from an associatedStreet relation", async () => {
    const writer = createMap(ASH_STREET);
    const house = {
      type: 'node',
      id: writer.addNode(ASH_STREET.start, { 'addr:housenumber': '7' }),
    };
    writer.addRelation([house], { type: 'associatedStreet', name: 'Ash Street' });

    await importContent(writer.encodeBlocks());

    assert.deepEqual(await listLabels('7 Ash St'), ['7 Ash Street']);
  });

  it('writes the house number last where streets have Dutch names', async () => {
    const writer = createOsmWriter();
    addStreet(writer, ASH_STREET.start, { name: 'Biltstraat', houseNumbers: ['7'] });

    await importContent(writer.encodeBlocks());

    assert.deepEqual(await listLabels('7 Biltstraat'), ['Biltstraat 7']);
  });

  for (const [isLeftHandTraffic, expectedManeuver] of [
    [false, 'uturn_left'],
    [true, 'uturn_right'],
  ]) {
    it(`gives ${expectedManeuver} at a dead end when isLeftHandTraffic is ${isLeftHandTraffic}`, async () => {
      await importStreet(ASH_STREET, { isLeftHandTraffic });

      const { steps } = await context.routePlanner.planRoute({
        origin: offsetPosition(ASH_STREET.start, 200, 90),
        destination: offsetPosition(ASH_STREET.start, 100, 90),
        headingDegrees: 90,
      });

      assert.equal(steps[1].maneuver, expectedManeuver);
    });
  }
});

describe('npm run import-map', () => {
  it('prints its progress and the counts', async () => {
    const { stdout } = await runImportCommand(
      await writeMapFile(createMap(ASH_STREET).encodeBlocks()),
    );

    assert.match(stdout, /Reading .*Building routing tiles.*Imported 1 streets/s);
  });

  it("resolves a relative path from the caller's directory", async () => {
    await assert.rejects(runImportCommand('my maps/city.osm.pbf'), {
      stderr: `map file ${dataDirectory}/my maps/city.osm.pbf does not exist\n`,
    });
  });

  it('exits with 1 and one line for a bad file', async () => {
    const filePath = await writeMapFile('');

    await assert.rejects(runImportCommand(filePath), {
      code: 1,
      stderr: `map file ${filePath} is empty\n`,
    });
  });
});
