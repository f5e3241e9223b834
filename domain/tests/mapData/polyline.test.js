import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { decodePolyline, encodePolyline, findNearestPoint } from '../../mapData/polyline.js';

describe('encodePolyline', () => {
  it('keeps six decimal places', () => {
    const positions = [
      { lat: 52.090737, lng: 5.121421 },
      { lat: -33.868821, lng: -179.999999 },
    ];

    assert.deepEqual(decodePolyline(encodePolyline(positions)), positions);
  });
});

describe('findNearestPoint', () => {
  const line = [
    { lat: 0, lng: 0 },
    { lat: 1, lng: 0 },
  ];

  it('projects onto a segment', () => {
    assert.deepEqual(findNearestPoint(line, { lat: 0.25, lng: 0.1 }), { lat: 0.25, lng: 0 });
  });

  it('stops at the end of the line', () => {
    assert.deepEqual(findNearestPoint(line, { lat: 2, lng: 0.1 }), { lat: 1, lng: 0 });
  });

  it('accepts a repeated point', () => {
    assert.deepEqual(findNearestPoint([line[0], line[0]], { lat: 1, lng: 1 }), line[0]);
  });
});
