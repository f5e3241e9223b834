import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { offerFormSchema } from '../../offers/schemas.js';
import { vehicleFormSchema } from '../../offers/vehicles.js';

describe('plateLast3', () => {
  const plateSchema = vehicleFormSchema.shape.plateLast3;

  for (const [text, expectedPlate] of [
    ['7kd', '7KD'],
    [' 7 k d ', '7KD'],
    ['7-KD', '7KD'],
    ['７ｋｄ', '7KD'],
    ['мр7', 'МР7'],
    ['  ', null],
  ]) {
    it(`reads "${text}" as ${expectedPlate}`, () => {
      assert.equal(plateSchema.parse(text), expectedPlate);
    });
  }

  for (const text of ['7K', '7KD4', '7K!']) {
    it(`rejects "${text}"`, () => {
      assert.equal(plateSchema.safeParse(text).success, false);
    });
  }
});

describe('note', () => {
  const noteSchema = offerFormSchema.shape.note;

  it('accepts 139 letters and an emoji', () => {
    assert.equal(noteSchema.safeParse(`${'a'.repeat(139)}🚗`).success, true);
  });

  it('rejects 141 letters', () => {
    assert.equal(noteSchema.safeParse('a'.repeat(141)).success, false);
  });
});
