import { PIN_LAYERS } from '@curbloop/domain/map/layers.js';

/**
 * Returns UTF-8 JSON. Pins are stored as JSON, so they are joined rather than parsed and encoded.
 * Each layer is encoded separately, since one non-ASCII character slows down its whole string.
 */
export function serializeViewport({ pins, ...otherFields }) {
  const layerMembers = PIN_LAYERS.map((layer) => {
    const items = pins.filter((pin) => pin.layer === layer).map((pin) => pin.json);
    return `,"${layer}":[${items.join(',')}]`;
  });
  const parts = [JSON.stringify(otherFields).slice(0, -1), ...layerMembers, '}'];
  return Buffer.concat(parts.map((part) => Buffer.from(part)));
}
