import { locateGridPoint } from './layout.js';
import { createOsmWriter } from './osmWriter.js';
import { CAR_PARKS, PLACES, STREETS, TOWN_NAME } from './plan.js';

// Lengths are in blocks.
const ROAD_POINT_FRACTIONS = [0.25, 0.5, 0.75, 1];
const HOUSE_FRACTIONS = [0.25, 0.5, 0.75];
const HOUSE_SETBACK = 0.12;
const CAR_PARK_OUTLINE = [
  [0.2, 0.08],
  [0.8, 0.08],
  [0.8, 0.4],
  [0.2, 0.4],
];

/** Splits a street into stretches of one block, each a start point and a unit direction. */
function listStretches(corners) {
  return corners.slice(1).flatMap(([endColumn, endRow], index) => {
    const [column, row] = corners[index];
    const columnStep = Math.sign(endColumn - column);
    const rowStep = Math.sign(endRow - row);
    const length = Math.max(Math.abs(endColumn - column), Math.abs(endRow - row));
    return Array.from({ length }, (element, step) => ({
      column: column + step * columnStep,
      row: row + step * rowStep,
      columnStep,
      rowStep,
    }));
  });
}

function getStretchPoint({ column, row, columnStep, rowStep }, fraction, leftOffset = 0) {
  return [
    column + fraction * columnStep - leftOffset * rowStep,
    row + fraction * rowStep + leftOffset * columnStep,
  ];
}

function getPostcode([column, row]) {
  return `100${row < 0 ? 1 : 2}${column < 0 ? 1 : 2}`;
}

/**
 * A town about 3 km wide. The same `center` always gives the same bytes.
 *
 * @returns {Buffer[]} The blocks of an .osm.pbf file.
 */
export function generateDemoTown(center) {
  const writer = createOsmWriter();
  const roadNodeIds = new Map();

  function addNode(point, tags) {
    return writer.addNode(locateGridPoint(center, point), tags);
  }

  // Streets that pass through the same point share its node, which makes it a junction.
  function getRoadNodeId(point) {
    const key = point.join();
    if (!roadNodeIds.has(key)) roadNodeIds.set(key, addNode(point));
    return roadNodeIds.get(key);
  }

  /** Numbers run from 1, with the odd ones on the left. */
  function addHouses(street, stretches) {
    const points = stretches.flatMap((stretch) =>
      HOUSE_FRACTIONS.flatMap((fraction) =>
        [HOUSE_SETBACK, -HOUSE_SETBACK].map((offset) => getStretchPoint(stretch, fraction, offset)),
      ),
    );
    points.forEach((point, index) =>
      addNode(point, {
        'addr:housenumber': String(index + 1),
        'addr:street': street,
        'addr:city': TOWN_NAME,
        'addr:postcode': getPostcode(point),
      }),
    );
  }

  for (const { tags, corners } of STREETS) {
    const stretches = listStretches(corners);
    const points = stretches.flatMap((stretch) =>
      ROAD_POINT_FRACTIONS.map((fraction) => getStretchPoint(stretch, fraction)),
    );
    writer.addWay([corners[0], ...points].map(getRoadNodeId), tags);
    if (tags.highway !== 'footway') addHouses(tags.name, stretches);
  }
  for (const { block, tags } of PLACES) {
    const [column, row] = block;
    addNode([column + 0.5, row + 0.3], tags);
  }
  for (const { block, tags } of CAR_PARKS) {
    const [column, row] = block;
    const nodeIds = CAR_PARK_OUTLINE.map(([x, y]) => addNode([column + x, row + y]));
    writer.addWay([...nodeIds, nodeIds[0]], { amenity: 'parking', ...tags });
  }
  addNode([0, 0], { place: 'town', name: TOWN_NAME });
  return writer.encodeBlocks();
}
