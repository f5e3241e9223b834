import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { calculateDistanceMeters, offsetPosition } from '../../map/geometry.js';
import { slicePathEnd } from '../../map/paths.js';

const END = { lat: 39.29, lng: -76.61 };

describe('slicePathEnd', () => {
  const corner = offsetPosition(END, 300, 0);

  it('cuts a path inside the segment where 500 m remain', () => {
    const approach = slicePathEnd([offsetPosition(corner, 900, 90), corner, END], 500);

    assert.equal(Math.round(calculateDistanceMeters(approach[0], corner)), 200);
    assert.deepEqual(approach.slice(1), [corner, END]);
  });

  it('keeps all of a shorter path', () => {
    assert.deepEqual(slicePathEnd([corner, END], 500), [corner, END]);
  });
});
