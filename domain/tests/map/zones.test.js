import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { calculateZone, classifyZoneScore } from '../../map/zones.js';
import { MINUTE_MS } from '../../time.js';

const NOW_MS = Date.parse('2027-01-08T12:20:00Z');

function createReport(type, ageMinutes) {
  return { type, expiresAtMs: NOW_MS + (20 - ageMinutes) * MINUTE_MS };
}

describe('calculateZone', () => {
  it('is yellow for two full reports and one empty report of the same age', () => {
    const reports = [createReport('full', 3), createReport('full', 3), createReport('empty', 3)];

    assert.equal(calculateZone('dphgr6', reports, NOW_MS).occupancy, 'yellow');
  });

  it('weights each report by its remaining lifetime', () => {
    const reports = [createReport('full', 15), createReport('empty', 5)];

    assert.equal(calculateZone('dphgr6', reports, NOW_MS).score, 0.25);
  });

  it('counts a busy report as 0.5', () => {
    assert.equal(calculateZone('dphgr6', [createReport('busy', 1)], NOW_MS).score, 0.5);
  });

  it('returns null when the only report is exactly 20 minutes old', () => {
    assert.equal(calculateZone('dphgr6', [createReport('full', 20)], NOW_MS), null);
  });

  it('sets updatedAt to the time of the newest report', () => {
    const reports = [createReport('full', 4), createReport('busy', 9)];

    assert.equal(calculateZone('dphgr6', reports, NOW_MS).updatedAt, '2027-01-08T12:16:00.000Z');
  });
});

describe('classifyZoneScore', () => {
  for (const [score, expected] of [
    [0.3399, 'green'],
    [0.34, 'yellow'],
    [0.6699, 'yellow'],
    [0.67, 'red'],
  ]) {
    it(`classifies ${score} as ${expected}`, () => {
      assert.equal(classifyZoneScore(score), expected);
    });
  }
});
