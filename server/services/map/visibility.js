import { isInsideBbox, splitAtAntimeridian } from '@curbloop/domain/map/geometry.js';
import { PIN_LAYERS } from '@curbloop/domain/map/layers.js';

// A pin set with fewer pins has about one to a group, so groups would only use memory.
const MIN_GROUPED_PINS = 40;
const OFFERS_INDEX = PIN_LAYERS.indexOf('offers');

/** `parts` is a result of `splitAtAntimeridian`. The other bbox does not cross the antimeridian. */
export function overlapsBbox(parts, { west, south, east, north }) {
  return parts.some(
    (part) => west <= part.east && east >= part.west && south <= part.north && north >= part.south,
  );
}

function containsBbox(parts, { west, south, east, north }) {
  return parts.some(
    (part) => west >= part.west && east <= part.east && south >= part.south && north <= part.north,
  );
}

/** @param {object[][]} pinLists */
export function filterVisiblePins(config, pinLists, { viewerId, bbox }) {
  const visiblePins = [];
  for (const pins of pinLists) {
    for (const pin of pins) {
      const isVisible =
        isInsideBbox(pin, bbox) &&
        (config.switchOffersEnabled || pin.layer !== 'offers') &&
        !pin.excludedUserIds?.includes(viewerId);
      if (isVisible) visiblePins.push(pin);
    }
  }
  return visiblePins;
}

function isPublicGroup(config, { hasExclusions, layerCounts }) {
  return !hasExclusions && (config.switchOffersEnabled || layerCounts[OFFERS_INDEX] === 0);
}

/** What the viewer sees of `pinSets`: the wholly visible groups, and the other visible pins. */
export function collectVisiblePins(config, pinSets, view) {
  const { bbox, gridDegrees } = view;
  const parts = splitAtAntimeridian(bbox);
  const groups = [];
  const pinLists = [];
  for (const { pins, listGroups } of pinSets) {
    if (pins.length < MIN_GROUPED_PINS) {
      pinLists.push(pins);
      continue;
    }
    for (const group of listGroups(gridDegrees)) {
      if (!overlapsBbox(parts, group.bbox)) continue;
      if (containsBbox(parts, group.bbox) && isPublicGroup(config, group)) groups.push(group);
      else pinLists.push(group.pins);
    }
  }
  return { groups, pins: filterVisiblePins(config, pinLists, view) };
}
