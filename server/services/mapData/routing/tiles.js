import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rm, symlink } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createValhallaConfig } from './valhallaConfig.js';

// The package's `valhalla` command exits with 0 when this program crashes, so it is run directly.
const BUILD_PROGRAM = fileURLToPath(
  new URL(
    `${process.platform}/${process.arch}/valhalla_build_tiles`,
    import.meta.resolve('@valhallajs/valhallajs'),
  ),
);

// By default the program's file reader, libosmium, keeps dozens of decoded blocks in memory.
const READER_LIMITS = {
  OSMIUM_POOL_THREADS: '1',
  OSMIUM_MAX_INPUT_QUEUE_SIZE: '2',
  OSMIUM_MAX_OSMDATA_QUEUE_SIZE: '2',
};

/** Valhalla ships binaries for Linux and for macOS on Apple silicon. */
export function hasValhallaBinary() {
  return existsSync(BUILD_PROGRAM);
}

function getTileRoot(dataDirectory) {
  return path.join(dataDirectory, 'routing-tiles');
}

export function getTileDirectory(dataDirectory, importId) {
  return path.join(getTileRoot(dataDirectory), importId);
}

/** Leaves no `tileDirectory` behind when it fails. */
export async function buildTiles(filePath, tileDirectory, { isLeftHandTraffic }) {
  const config = JSON.stringify(createValhallaConfig(tileDirectory, { isLeftHandTraffic }));
  await mkdir(tileDirectory, { recursive: true });
  // The program detects the format from the file's extension, which a download may have lost.
  const linkPath = path.join(tileDirectory, 'extract.osm.pbf');
  try {
    await symlink(path.resolve(filePath), linkPath);
    await promisify(execFile)(BUILD_PROGRAM, ['--inline-config', config, linkPath], {
      env: { ...process.env, ...READER_LIMITS },
    });
    await rm(linkPath);
  } catch (error) {
    await rm(tileDirectory, { recursive: true });
    throw new Error(
      `valhalla_build_tiles failed on ${filePath} with ${error.signal ?? error.code}: ${error.stderr.trim()}`,
      { cause: error },
    );
  }
}

export async function deleteTilesExcept(dataDirectory, keptImportIds) {
  const tileRoot = getTileRoot(dataDirectory);
  for (const importId of await readdir(tileRoot)) {
    if (!keptImportIds.includes(importId)) {
      await rm(path.join(tileRoot, importId), { recursive: true });
    }
  }
}
