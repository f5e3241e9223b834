import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import {
  deleteMapData,
  insertMapRows,
  lockMapImport,
  selectMapImport,
  vacuumMapData,
} from '../../../db/mapData/imports.js';
import { runInTransaction } from '../../transaction.js';
import {
  buildTiles,
  deleteTilesExcept,
  getTileDirectory,
  hasValhallaBinary,
} from '../routing/tiles.js';
import { readExtract } from './extract.js';
import { hashFile } from './osmFile.js';
import { insertExtract } from './tables.js';

/** The `id` and `fileHash` of the import in use, or null when there is none or its tiles are gone. */
export async function findCurrentImport({ db, config }) {
  const mapImport = await selectMapImport(db);
  if (!mapImport) return null;
  const hasTiles = existsSync(getTileDirectory(config.dataDirectory, mapImport.id));
  return hasTiles || !hasValhallaBinary() ? mapImport : null;
}

/**
 * Replaces the routing tiles and the map tables with the content of an .osm.pbf file. Running
 * servers switch to both at the commit. After any failure they keep the previous data.
 *
 * @param {boolean} [options.isLeftHandTraffic]
 * @param {boolean} [options.allowsPartial] Accepts a file that appears cut between two blocks.
 * @param {(message: string) => void} [options.onProgress]
 * @returns {Promise<object>} `streetCount`, `addressCount`, `placeCount` and `lotCount`.
 * @throws {MapFileError}
 */
export async function importMap(
  context,
  filePath,
  { isLeftHandTraffic, allowsPartial, onProgress } = {},
) {
  const { dataDirectory } = context.config;
  onProgress?.(`Reading ${filePath}`);
  const extract = await readExtract(filePath, { allowsPartial });
  const fileHash = await hashFile(filePath);

  const counts = await runInTransaction(context, async ({ db }) => {
    await lockMapImport(db);
    const id = randomUUID();
    if (hasValhallaBinary()) {
      onProgress?.(`Building routing tiles for ${extract.roads.length} roads`);
      await buildTiles(filePath, getTileDirectory(dataDirectory, id), { isLeftHandTraffic });
      // Servers route on the previous tiles until the commit, so the next import deletes those.
      const previousImport = await selectMapImport(db);
      await deleteTilesExcept(dataDirectory, [id, previousImport?.id]);
    } else {
      onProgress?.(
        `Valhalla has no binary for ${process.platform}/${process.arch}; routes will be straight lines`,
      );
    }

    onProgress?.('Loading streets, addresses, places and car parks');
    await deleteMapData(db);
    await insertMapRows(db, 'map_imports', [{ id, file_hash: fileHash }]);
    return insertExtract(db, extract);
  });

  onProgress?.('Optimizing the search indexes');
  await vacuumMapData(context.db);
  return counts;
}
