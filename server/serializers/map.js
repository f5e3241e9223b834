import { PIN_LAYERS } from '@curbloop/domain/map/layers.js';

/** Returns JSON text. Pins are stored as JSON, so they are joined rather than parsed and encoded. */
export function serializeViewport({ pins, ...otherFields }) {
  const layerMembers = PIN_LAYERS.map((layer) => {
    const items = pins.filter((pin) => pin.layer === layer).map((pin) => pin.json);
    return `"${layer}":[${items.join(',')}]`;
  });
  const otherMembers = JSON.stringify(otherFields).slice(1, -1);
  return `{${otherMembers},${layerMembers.join(',')}}`;
}
