import assert from 'node:assert/strict';
import { encodeCell, listCells } from '@curbloop/domain/map/cells.js';
import { createBboxAround, isInsideBbox, offsetPosition } from '@curbloop/domain/map/geometry.js';
import { PIN_LAYERS } from '@curbloop/domain/map/layers.js';
import { calculateZone } from '@curbloop/domain/map/zones.js';
import fc from 'fast-check';
import { describe, it } from 'vitest';
import { groupBy, sumBy } from '../../services/collections.js';
import { createCell } from '../../services/map/cell.js';
import { MAX_CLUSTERS, MAX_PIN_BYTES } from '../../services/map/clusters.js';
import { readViewport } from '../../services/map/viewport.js';

const PIN_COUNT = 3000;
// The district straddles the antimeridian.
const CENTER = { lat: -16.8, lng: 179.998 };

const allPins = Array.from({ length: PIN_COUNT }, (element, index) => ({
  ...offsetPosition(CENTER, (index * 7) % 1500, index * 137.5),
  layer: PIN_LAYERS[index % PIN_LAYERS.length],
  type: ['empty', 'busy', 'full'][index % 3],
  expiresAtMs: index,
  excludedUserIds: index % 100 === 1 ? ['blocker'] : null,
  json: '{}',
  byteCount: 200,
}));
const pinsByCell = groupBy(allPins, (pin) => encodeCell(pin));
// Every read shares these cells, so each meets the totals that earlier reads left.
const cells = new Map([...pinsByCell].map(([id, pins]) => [id, createCell(id, pins)]));
const mapCache = { getCells: (ids) => ids.map((id) => cells.get(id) ?? createCell(id, [])) };

const requestArbitrary = fc.record({
  bbox: fc
    .tuple(fc.nat(1500), fc.nat(359), fc.integer({ min: 50, max: 2500 }))
    .map(([distanceMeters, bearingDegrees, radiusMeters]) =>
      createBboxAround(offsetPosition(CENTER, distanceMeters, bearingDegrees), radiusMeters),
    ),
  nowMs: fc.nat(PIN_COUNT),
  viewerId: fc.constantFrom('blocker', 'otherUser'),
  switchOffersEnabled: fc.boolean(),
});

function checkRandomViewports(assertViewport) {
  const property = fc.asyncProperty(requestArbitrary, async (request) => {
    const { bbox, nowMs, viewerId, switchOffersEnabled } = request;
    const context = {
      mapCache,
      config: { switchOffersEnabled },
      clock: { now: () => new Date(nowMs) },
    };
    assertViewport(await readViewport(context, viewerId, bbox), request);
  });
  return fc.assert(property, { seed: 1, numRuns: 200 });
}

function countVisiblePins(layer, { bbox, nowMs, viewerId, switchOffersEnabled }) {
  if (layer === 'offers' && !switchOffersEnabled) return 0;
  return allPins
    .filter((pin) => pin.layer === layer && pin.expiresAtMs > nowMs && isInsideBbox(pin, bbox))
    .filter((pin) => !pin.excludedUserIds?.includes(viewerId)).length;
}

describe('a viewport in a dense district', () => {
  it('lists or clusters each visible pin once', () =>
    checkRandomViewports(({ pins, clusters }, request) => {
      for (const layer of PIN_LAYERS) {
        const listedCount = pins.filter((pin) => pin.layer === layer).length;
        const clusteredCount = sumBy(clusters, (cluster) => cluster.layerCounts[layer] ?? 0);
        assert.equal(listedCount + clusteredCount, countVisiblePins(layer, request));
      }
    }));

  it('scores each zone at the time of the read', () =>
    checkRandomViewports(({ zones }, { bbox, nowMs }) => {
      const expectedZones = listCells(bbox).map((id) => {
        const reports = (pinsByCell.get(id) ?? []).filter((pin) => pin.layer === 'reports');
        return calculateZone(id, reports, nowMs);
      });
      assert.deepEqual(zones, expectedZones.filter(Boolean));
    }));

  it('stays within the limits on pin bytes and clusters', () =>
    checkRandomViewports(({ pins, clusters }) => {
      assert.ok(sumBy(pins, (pin) => pin.byteCount) <= MAX_PIN_BYTES);
      assert.ok(clusters.length <= MAX_CLUSTERS);
    }));
});
