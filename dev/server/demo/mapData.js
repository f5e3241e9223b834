import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { formatCoordinates } from '@curbloop/domain/map/geometry.js';
import { coordinatesQuerySchema } from '@curbloop/domain/schemas.js';
import { ConfigError } from '@curbloop/server/config.js';
import { createDatabase, createPool } from '@curbloop/server/db/database.js';
import { readExtract } from '@curbloop/server/services/mapData/import/extract.js';
import {
  findCurrentImport,
  importMap,
} from '@curbloop/server/services/mapData/import/importMap.js';
import { hashFile, MapFileError } from '@curbloop/server/services/mapData/import/osmFile.js';
import { find as findTimeZones } from 'geo-tz';
import { findExtractCenter } from '../demoTown/extractCenter.js';
import { generateDemoTown } from '../demoTown/generateTown.js';

function getExtractPath({ OSM_EXTRACT, INIT_CWD = '.' }) {
  return path.resolve(INIT_CWD, OSM_EXTRACT);
}

function parseDemoCenter(text) {
  const result = coordinatesQuerySchema.safeParse(text);
  if (!result.success) throw new ConfigError(`DEMO_CENTER must be lat,lng; received ${text}`);
  return result.data;
}

async function readExtractCenter(filePath) {
  try {
    return findExtractCenter(await readExtract(filePath));
  } catch (error) {
    throw error instanceof MapFileError ? new ConfigError(`OSM_EXTRACT: ${error.message}`) : error;
  }
}

/**
 * `MAP_CENTER` and `SERVICE_TIME_ZONE` for `OSM_EXTRACT` or, without it, for `DEMO_CENTER`.
 *
 * @throws {ConfigError}
 */
export async function resolveMapSettings(environment) {
  const { OSM_EXTRACT, DEMO_CENTER } = environment;
  if (!OSM_EXTRACT && !DEMO_CENTER) return {};
  const center = OSM_EXTRACT
    ? await readExtractCenter(getExtractPath(environment))
    : parseDemoCenter(DEMO_CENTER);
  const [timeZone] = findTimeZones(center.lat, center.lng);
  return { MAP_CENTER: formatCoordinates(center), SERVICE_TIME_ZONE: timeZone };
}

async function writeDemoTown({ dataDirectory, mapCenter }) {
  const filePath = path.join(dataDirectory, 'demo-town.osm.pbf');
  await writeFile(filePath, generateDemoTown(mapCenter));
  return filePath;
}

/** This file exists for an import that `seedMapData` made, and not for one by `npm run import-map`. */
function getSeedMarkerPath({ dataDirectory }, mapImport) {
  return path.join(dataDirectory, `seeded-map-${mapImport.id}`);
}

/** The server's pool ends a transaction that idles for `DATABASE_TIMEOUT_MS`, as a tile build can. */
async function importWithOwnPool({ config, logger }, filePath, options) {
  const pool = createPool(config.databaseUrl, 1, logger);
  try {
    await importMap({ config, db: createDatabase(pool) }, filePath, options);
  } finally {
    await pool.end();
  }
}

/**
 * Imports `OSM_EXTRACT`, or the demo town at `config.mapCenter`, unless that file is already in use.
 * Data from `npm run import-map` stays until `OSM_EXTRACT` or `DEMO_CENTER` asks for other data.
 */
export async function seedMapData({ context }, environment = {}) {
  const { config } = context;
  const { OSM_EXTRACT, DEMO_CENTER } = environment;
  const currentImport = await findCurrentImport(context);
  const isManualImport = currentImport && !existsSync(getSeedMarkerPath(config, currentImport));
  if (isManualImport && !OSM_EXTRACT && !DEMO_CENTER) return;

  await mkdir(config.dataDirectory, { recursive: true });
  const filePath = OSM_EXTRACT ? getExtractPath(environment) : await writeDemoTown(config);
  if (currentImport?.fileHash === (await hashFile(filePath))) return;
  // Only a real extract takes long enough to need progress lines.
  await importWithOwnPool(context, filePath, { onProgress: OSM_EXTRACT ? console.log : undefined });
  await writeFile(getSeedMarkerPath(config, await findCurrentImport(context)), '');
}
