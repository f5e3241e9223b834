import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { countCells, encodeCell, listCells } from '../../map/cells.js';

describe('cells', () => {
  it('lists the cells on both sides of the antimeridian', () => {
    const cells = listCells({ west: 179.999, south: -16.8, east: -179.999, north: -16.8 });

    assert.deepEqual(cells, [
      encodeCell({ lat: -16.8, lng: 179.999 }),
      encodeCell({ lat: -16.8, lng: -179.999 }),
    ]);
  });

  it('counts as many cells as it lists', () => {
    const bbox = { west: -76.62, south: 39.27, east: -76.58, north: 39.3 };

    assert.equal(countCells(bbox), listCells(bbox).length);
  });

  it('counts 32 top-level cells for the whole world', () => {
    assert.equal(countCells({ west: -180, south: -90, east: 180, north: 90 }, 1), 32);
  });
});
