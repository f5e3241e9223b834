import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { offsetPosition } from '../../map/geometry.js';
import { findAcceptWarning, isAtSpot, isSeekerAtSpot } from '../../offers/handoff.js';
import { isOfferOverdue } from '../../offers/lifecycle.js';

const SPOT = { lat: 39.29, lng: -76.61 };
const NOON = '2027-02-01T12:00:00Z';

describe('isAtSpot', () => {
  it('accepts 50 m', () => {
    assert.equal(isAtSpot(offsetPosition(SPOT, 50, 0), SPOT), true);
  });

  it('rejects 51 m', () => {
    assert.equal(isAtSpot(offsetPosition(SPOT, 51, 0), SPOT), false);
  });

  it('rejects a fix with an error above 100 m', () => {
    assert.equal(isAtSpot({ ...SPOT, accuracyMeters: 101 }, SPOT), false);
  });
});

describe('isSeekerAtSpot', () => {
  const offer = { ...SPOT, seekerProgress: { hasArrived: true, updatedAt: NOON } };

  it('accepts an update that is exactly 2 minutes old', () => {
    assert.equal(isSeekerAtSpot(offer, '2027-02-01T12:02:00Z'), true);
  });

  it('rejects an older update', () => {
    assert.equal(isSeekerAtSpot(offer, '2027-02-01T12:02:01Z'), false);
  });

  it('prefers a given position to the last update', () => {
    assert.equal(isSeekerAtSpot(offer, NOON, offsetPosition(SPOT, 200, 0)), false);
  });
});

describe('isOfferOverdue', () => {
  it('is true at exactly expiresAt', () => {
    assert.equal(isOfferOverdue({ status: 'open', expiresAt: NOON }, NOON), true);
  });

  it('is false for an offer that has ended', () => {
    assert.equal(isOfferOverdue({ status: 'completed', expiresAt: NOON }, NOON), false);
  });
});

describe('findAcceptWarning', () => {
  for (const [leaveTime, etaMinutes, expectedWarning] of [
    ['12:10', 5, null],
    ['12:20', 20, null],
    ['12:21', 5, 'leaves_after_hold'],
    ['12:10', 21, 'arrives_after_hold'],
    ['12:10', 11, 'arrives_after_leave'],
  ]) {
    it(`is ${expectedWarning} at 12:00 for leaveAt ${leaveTime} and a ${etaMinutes} min drive`, () => {
      const offer = { leaveAt: `2027-02-01T${leaveTime}:00Z` };

      assert.equal(findAcceptWarning(offer, NOON, etaMinutes * 60), expectedWarning);
    });
  }
});
