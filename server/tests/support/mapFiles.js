import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { getTestServer } from './testServer.js';

const STREET_LENGTH_METERS = 300;
const HOUSE_SPACING_METERS = 30;

/** Adds a street that runs east from `start`, with a house on its north side for each number. */
export function addStreet(writer, start, { name, houseNumbers = [], city, postcode, tags }) {
  const nodeIds = [start, offsetPosition(start, STREET_LENGTH_METERS, 90)].map((position) =>
    writer.addNode(position),
  );
  writer.addWay(nodeIds, { highway: 'residential', name, ...tags });
  houseNumbers.forEach((houseNumber, index) => {
    const curb = offsetPosition(start, (index + 1) * HOUSE_SPACING_METERS, 90);
    writer.addNode(offsetPosition(curb, 10, 0), {
      'addr:street': name,
      'addr:housenumber': houseNumber,
      ...(city && { 'addr:city': city }),
      ...(postcode && { 'addr:postcode': postcode }),
    });
  });
}

/** Writes `content` to a new file in the test server's data directory, and returns its path. */
export async function writeMapFile(content) {
  const filePath = path.join(
    getTestServer().context.config.dataDirectory,
    `${randomUUID()}.osm.pbf`,
  );
  await writeFile(filePath, content);
  return filePath;
}
