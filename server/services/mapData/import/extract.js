import { MapFileError, readOsmBlocks } from './osmFile.js';
import { createPositionTable } from './positionTable.js';
import { calculateCenter } from './spatial.js';
import {
  getRoadClass,
  isNamedPlace,
  isProminentPlace,
  isPublicLot,
  isSettlement,
  listNames,
  parseAddress,
  parseLot,
} from './tags.js';

// Writers start a new block after this many elements.
const FULL_BLOCK_SIZE = 8000;

function createCollector() {
  const extract = { roads: [], addresses: [], places: [], lots: [] };
  const positions = { node: createPositionTable(), way: createPositionTable() };
  const addressesWithoutStreet = new Map();

  function addTaggedElement({ type, id, tags }, { lat, lng }, outline = []) {
    if (tags['addr:housenumber']?.trim()) {
      const address = { lat, lng, ...parseAddress(tags) };
      if (address.street) extract.addresses.push(address);
      else addressesWithoutStreet.set(`${type}/${id}`, address);
    }
    if (isNamedPlace(tags)) {
      extract.places.push({
        lat,
        lng,
        ...parseAddress(tags),
        names: listNames(tags),
        isProminent: isProminentPlace(tags),
        isSettlement: isSettlement(tags),
      });
    }
    if (isPublicLot(tags)) extract.lots.push({ lat, lng, outline, ...parseLot(tags) });
  }

  function addNode(node) {
    const position = { lat: node.lat, lng: node.lon };
    positions.node.addElement(node, position);
    if (node.tags) addTaggedElement(node, position);
  }

  function addWay(way) {
    const points = way.refs.map(positions.node.resolveMember).filter(Boolean);
    if (points.length === 0) return;
    const center = calculateCenter(points);
    positions.way.addElement(way, center);
    if (!way.tags) return;

    addTaggedElement(way, center, points);
    const roadClass = getRoadClass(way.tags);
    if (roadClass && points.length > 1) {
      extract.roads.push({ roadClass, names: listNames(way.tags), points });
    }
  }

  /** In France and elsewhere, a relation gives the street of the houses that are its members. */
  function addAssociatedStreet({ tags, members }) {
    for (const { type, ref } of members) {
      const address = addressesWithoutStreet.get(`${type}/${ref}`);
      if (address) extract.addresses.push({ ...address, street: tags.name });
    }
  }

  function addRelation(relation) {
    const { tags = {}, members } = relation;
    const points = members
      .map(({ type, ref }) => positions[type]?.resolveMember(ref))
      .filter(Boolean);
    if (tags.type === 'associatedStreet' && tags.name) addAssociatedStreet(relation);
    else if (points.length > 0) addTaggedElement({ ...relation, tags }, calculateCenter(points));
  }

  return { extract, positions, addNode, addWay, addRelation };
}

/**
 * The format has no end marker, so a file cut between two blocks still parses. It gives itself away
 * by orphans, whose ways or relations were in the lost blocks. A complete file can have a few too,
 * but it has relations and its last block is not full.
 */
function isCutBetweenBlocks({ positions, relationCount, lastBlockSize }) {
  if (lastBlockSize === FULL_BLOCK_SIZE) {
    return positions.node.hasOrphans() || positions.way.hasOrphans();
  }
  return relationCount === 0 && positions.way.hasOrphans();
}

/**
 * Reads the `roads`, `addresses`, `places` and `lots` of an .osm.pbf file.
 *
 * @throws {MapFileError}
 */
export async function readExtract(filePath, { allowsPartial = false } = {}) {
  const { extract, positions, addNode, addWay, addRelation } = createCollector();
  const relations = [];
  let lastBlockSize = 0;
  for await (const block of readOsmBlocks(filePath)) {
    lastBlockSize = block.length;
    for (const element of block) {
      if (element.type === 'node') addNode(element);
      if (element.type === 'way') addWay(element);
      if (element.type === 'relation') relations.push(element);
    }
  }
  // Some files list their relations before their ways.
  relations.forEach(addRelation);

  if (!positions.node.isSorted() || !positions.way.isSorted()) {
    throw new MapFileError(filePath, 'is not sorted by id; run `osmium sort` on it');
  }
  if (extract.roads.length === 0) {
    throw new MapFileError(filePath, 'has no roads; it is truncated or covers an empty area');
  }
  if (
    !allowsPartial &&
    isCutBetweenBlocks({ positions, relationCount: relations.length, lastBlockSize })
  ) {
    throw new MapFileError(
      filePath,
      'is truncated: its last ways or relations are missing. If they were removed on purpose, pass --allow-partial to import-map',
    );
  }
  return extract;
}
