import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { requiresPassengerConfirmation } from '../../speedCheck.js';

describe('requiresPassengerConfirmation', () => {
  for (const [speedMetersPerSecond, expected] of [
    [4.16, false],
    [4.17, true],
    [-1, false],
    [null, false],
    [undefined, false],
  ]) {
    it(`is ${expected} at ${speedMetersPerSecond} m/s`, () => {
      assert.equal(requiresPassengerConfirmation(speedMetersPerSecond), expected);
    });
  }
});
