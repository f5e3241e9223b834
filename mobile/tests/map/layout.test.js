import {
  calculateDistanceMeters,
  isInsideBbox,
  offsetPosition,
} from '@curbloop/domain/map/geometry.js';
import { addPriceLabels, groupMarkers, MAX_MARKER_GROUPS } from '../../utils/map/markerGroups.js';
import { addPaddingToRegion, createRegion, getRegionBbox } from '../../utils/map/regions.js';
import { findZoneLabelPosition } from '../../utils/map/zoneLabels.js';

const ORIGIN = { lat: 0, lng: 0 };
// One point is 2.4 m at the equator.
const ZOOM = 16;

describe('groupMarkers', () => {
  it('bounds the groups of 10,000 pins, and loses none', () => {
    const pins = Array.from({ length: 10_000 }, (element, index) => ({
      id: String(index),
      layer: 'reports',
      lat: Math.floor(index / 100) / 1000,
      lng: (index % 100) / 1000,
    }));

    const groups = groupMarkers(pins, ZOOM);

    expect(groups.length).toBeLessThanOrEqual(MAX_MARKER_GROUPS);
    expect(groups.reduce((total, group) => total + group.count, 0)).toBe(10_000);
  });
});

describe('addPriceLabels', () => {
  function listPrices(neighborFields, distanceMeters) {
    const neighbor = { ...offsetPosition(ORIGIN, distanceMeters, 90), ...neighborFields };
    const groups = [{ ...ORIGIN, text: '$2.50/h' }, neighbor];
    return addPriceLabels(groups, ZOOM, ({ text }) => text).flatMap(
      ({ priceText }) => priceText ?? [],
    );
  }

  it('shows a price that is clear of the next pin', () => {
    expect(listPrices({}, 150)).toEqual(['$2.50/h']);
  });

  it('leaves out a price that would touch the next pin', () => {
    expect(listPrices({}, 110)).toEqual([]);
  });

  it('shows one of two prices that would touch each other', () => {
    expect(listPrices({ text: '$3.50/h' }, 150)).toEqual(['$2.50/h']);
  });
});

describe('findZoneLabelPosition', () => {
  // Its south-west corner is at `ORIGIN`.
  const zoneId = 's00000';
  const view = { pins: [], center: ORIGIN, zoom: ZOOM };

  it("stays in view when the zone's centre is not", () => {
    const position = findZoneLabelPosition(zoneId, view);

    expect(calculateDistanceMeters(position, ORIGIN)).toBeLessThan(300);
  });

  it('moves aside for a pin', () => {
    const pin = findZoneLabelPosition(zoneId, view);

    const position = findZoneLabelPosition(zoneId, { ...view, pins: [pin] });

    expect(calculateDistanceMeters(position, pin)).toBeGreaterThan(50);
  });
});

describe('addPaddingToRegion', () => {
  it('contains the inner region when the padding fills the view', () => {
    const region = addPaddingToRegion(createRegion(ORIGIN, 450), { top: 150, bottom: 900 }, 844);

    expect(isInsideBbox(offsetPosition(ORIGIN, 450, 0), getRegionBbox(region))).toBe(true);
  });
});
