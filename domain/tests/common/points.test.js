import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { calculateLevel, calculateLevelThreshold } from '../../points.js';

describe('levels', () => {
  for (const [xp, expected] of [
    [0, 1],
    [49, 1],
    [50, 2],
    [199, 2],
    [200, 3],
  ]) {
    it(`gives level ${expected} at ${xp} XP`, () => {
      assert.equal(calculateLevel(xp), expected);
    });
  }

  it('starts level 4 at 450 XP', () => {
    assert.equal(calculateLevelThreshold(4), 450);
  });
});
