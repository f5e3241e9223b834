import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { bboxQuerySchema, coordinatesSchema, createTextSchema } from '../../schemas.js';

describe('createTextSchema', () => {
  const schema = createTextSchema({ maxLength: 140 });

  it('counts an emoji as one character', () => {
    assert.equal(schema.safeParse(`${'a'.repeat(139)}🚗`).success, true);
  });

  it('rejects one character too many', () => {
    assert.equal(schema.safeParse('a'.repeat(141)).success, false);
  });

  it('trims whitespace', () => {
    assert.equal(schema.parse(' \tblue door\n'), 'blue door');
  });

  it('rejects NUL', () => {
    assert.equal(schema.safeParse('a\0b').success, false);
  });

  it('rejects a lone surrogate', () => {
    assert.equal(schema.safeParse('a\ud83d').success, false);
  });
});

describe('bboxQuerySchema', () => {
  it('accepts spaces after the commas', () => {
    assert.deepEqual(bboxQuerySchema.parse('1, 2, 3, 4'), { west: 1, south: 2, east: 3, north: 4 });
  });

  for (const text of ['1,2,3', '1,,3,4', '1,4,3,2', '1,2,3,91', 'a,b,c,d']) {
    it(`rejects ${text}`, () => {
      assert.equal(bboxQuerySchema.safeParse(text).success, false);
    });
  }
});

describe('coordinatesSchema', () => {
  it('reads a coordinate that would underflow as 0', () => {
    assert.deepEqual(coordinatesSchema.parse({ lat: 1e-200, lng: 5.12 }), { lat: 0, lng: 5.12 });
  });
});
