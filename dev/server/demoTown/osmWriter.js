import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

// Field numbers are those of fileformat.proto and osmformat.proto in the OSM PBF specification.

const MAX_BLOCK_SIZE = 8000;
const UNITS_PER_DEGREE = 1e7;
const MEMBER_TYPES = ['node', 'way', 'relation'];

function encodeMessage(writeFields) {
  const writer = new PbfWriter();
  writeFields(writer);
  return writer.finish();
}

function encodeBlock(type, content) {
  const blob = encodeMessage((writer) => {
    writer.writeVarintField(2, content.length);
    writer.writeBytesField(3, deflateSync(content));
  });
  const header = encodeMessage((writer) => {
    writer.writeStringField(1, type);
    writer.writeVarintField(3, blob.length);
  });
  const headerLength = Buffer.alloc(4);
  headerLength.writeUInt32BE(header.length);
  return Buffer.concat([headerLength, header, blob]);
}

function encodeDeltas(ids) {
  return ids.map((id, index) => id - (ids[index - 1] ?? 0));
}

function writeTags({ keyIds, valueIds }, writer) {
  writer.writePackedVarint(2, keyIds);
  writer.writePackedVarint(3, valueIds);
}

function writeNode(node, writer) {
  writer.writeSVarintField(1, node.id);
  writeTags(node, writer);
  writer.writeSVarintField(8, Math.round(node.position.lat * UNITS_PER_DEGREE));
  writer.writeSVarintField(9, Math.round(node.position.lng * UNITS_PER_DEGREE));
}

function writeWay(way, writer) {
  writer.writeVarintField(1, way.id);
  writeTags(way, writer);
  writer.writePackedSVarint(8, encodeDeltas(way.nodeIds));
}

function writeRelation(relation, writer) {
  const { members } = relation;
  writer.writeVarintField(1, relation.id);
  writeTags(relation, writer);
  // Every role is the empty string.
  writer.writePackedVarint(
    8,
    members.map(() => 0),
  );
  writer.writePackedSVarint(9, encodeDeltas(members.map((member) => member.id)));
  writer.writePackedVarint(
    10,
    members.map((member) => MEMBER_TYPES.indexOf(member.type)),
  );
}

function encodeDataBlock(elements, groupField, writeElement) {
  const stringIds = new Map([['', 0]]);
  function getStringId(text) {
    if (!stringIds.has(text)) stringIds.set(text, stringIds.size);
    return stringIds.get(text);
  }

  const group = encodeMessage((writer) => {
    for (const element of elements) {
      const keyIds = Object.keys(element.tags).map(getStringId);
      const valueIds = Object.values(element.tags).map(getStringId);
      writer.writeMessage(groupField, writeElement, { ...element, keyIds, valueIds });
    }
  });
  const stringTable = encodeMessage((writer) => {
    for (const text of stringIds.keys()) writer.writeStringField(1, text);
  });
  const content = encodeMessage((writer) => {
    writer.writeBytesField(1, stringTable);
    writer.writeBytesField(2, group);
  });
  return encodeBlock('OSMData', content);
}

function* encodeDataBlocks(elements, groupField, writeElement) {
  for (let start = 0; start < elements.length; start += MAX_BLOCK_SIZE) {
    yield encodeDataBlock(elements.slice(start, start + MAX_BLOCK_SIZE), groupField, writeElement);
  }
}

/** Builds an .osm.pbf file. Each `add` method returns the new element's id. */
export function createOsmWriter() {
  const nodes = [];
  const ways = [];
  const relations = [];
  return {
    addNode: (position, tags = {}) => nodes.push({ id: nodes.length + 1, position, tags }),
    addWay: (nodeIds, tags = {}) => ways.push({ id: ways.length + 1, nodeIds, tags }),
    /** @param {{ type: 'node' | 'way', id: number }[]} members */
    addRelation: (members, tags) => relations.push({ id: relations.length + 1, members, tags }),
    /** @returns {Buffer[]} The file's blocks, in order. `writeFile` accepts the array. */
    encodeBlocks: () => [
      encodeBlock(
        'OSMHeader',
        encodeMessage((writer) => writer.writeStringField(4, 'OsmSchema-V0.6')),
      ),
      ...encodeDataBlocks(nodes, 1, writeNode),
      ...encodeDataBlocks(ways, 3, writeWay),
      ...encodeDataBlocks(relations, 4, writeRelation),
    ],
  };
}
