import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { finished } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';

// The type of the first block, which is within the first bytes of every file.
const SIGNATURE = 'OSMHeader';
const SIGNATURE_SEARCH_BYTES = 32;

export class MapFileError extends Error {
  constructor(filePath, problem, options) {
    super(`map file ${filePath} ${problem}`, options);
  }
}

/** @throws {MapFileError} When the file is unreadable, empty or in another format. */
async function checkOsmFile(filePath) {
  const firstBytes = await buffer(
    createReadStream(filePath, { end: SIGNATURE_SEARCH_BYTES }),
  ).catch((error) => {
    const problem = error.code === 'ENOENT' ? 'does not exist' : `cannot be read (${error.code})`;
    throw new MapFileError(filePath, problem);
  });
  if (firstBytes.length === 0) throw new MapFileError(filePath, 'is empty');
  if (!firstBytes.includes(SIGNATURE)) {
    throw new MapFileError(
      filePath,
      'is not an OpenStreetMap extract in .osm.pbf format; convert an .osm file with `osmium cat map.osm -o map.osm.pbf`',
    );
  }
}

export async function hashFile(filePath) {
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest('hex');
}

/**
 * Yields the nodes, ways and relations of each block of the file.
 *
 * @throws {MapFileError}
 */
export async function* readOsmBlocks(filePath) {
  await checkOsmFile(filePath);
  const parser = new OSMTransform();
  try {
    for await (const chunk of createReadStream(filePath)) {
      // The parser throws from `write` on bad input, which `pipe` would leave uncaught.
      parser.write(chunk);
      for (let block = parser.read(); block !== null; block = parser.read()) yield block;
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw new MapFileError(filePath, `is truncated or damaged (${error.message})`, {
      cause: error,
    });
  }
}
