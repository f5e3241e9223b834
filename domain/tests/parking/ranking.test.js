import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { rankParkingOptions } from '../../parking/ranking.js';
import { MINUTE_MS } from '../../time.js';

const NOW_MS = Date.UTC(2027, 0, 8, 12);
const TIMES = { driveSeconds: 120, walkSeconds: 120 };

function createReport(id, { ageMinutes = 0, ...fields } = {}) {
  const expiresAt = NOW_MS + (20 - ageMinutes) * MINUTE_MS;
  return { ...TIMES, type: 'report', id, spaces: null, expiresAt, ...fields };
}

function createOffer(id, { leaveInMinutes = 2, ...fields } = {}) {
  const leaveAt = NOW_MS + leaveInMinutes * MINUTE_MS;
  return { ...TIMES, type: 'offer', id, hasEnoughPoints: true, leaveAt, ...fields };
}

function createListing(id, fields) {
  return { ...TIMES, type: 'listing', id, costCents: 300, ...fields };
}

function createLot(id, fields) {
  return { ...TIMES, type: 'public_lot', id, hasFee: true, capacity: null, ...fields };
}

function rankIds(options, durationMinutes = 60) {
  return rankParkingOptions(options, { nowMs: NOW_MS, durationMinutes }).map(({ id }) => id);
}

describe('rankParkingOptions order', () => {
  it('ranks a fresh report, an offer, a listing and a paid car park at equal times', () => {
    const options = [
      createLot('lot'),
      createListing('listing'),
      createOffer('offer'),
      createReport('report'),
    ];

    assert.deepEqual(rankIds(options), ['report', 'offer', 'listing', 'lot']);
  });

  it('weights walking above driving', () => {
    const options = [
      createLot('longWalk', { driveSeconds: 60, walkSeconds: 180 }),
      createLot('longDrive', { driveSeconds: 240, walkSeconds: 60 }),
    ];

    assert.deepEqual(rankIds(options), ['longDrive', 'longWalk']);
  });

  it('prefers the newer report', () => {
    const options = [
      createReport('old', { ageMinutes: 9 }),
      createReport('new', { ageMinutes: 1 }),
    ];

    assert.deepEqual(rankIds(options), ['new', 'old']);
  });

  it('prefers the report with more spaces', () => {
    const options = [createReport('one', { spaces: 1 }), createReport('four', { spaces: 4 })];

    assert.deepEqual(rankIds(options), ['four', 'one']);
  });

  it('prefers a free car park to an old report', () => {
    const options = [
      createReport('report', { ageMinutes: 15 }),
      createLot('lot', { hasFee: false }),
    ];

    assert.deepEqual(rankIds(options), ['lot', 'report']);
  });

  it('puts an unknown fee between free and paid', () => {
    const options = [
      createLot('paid'),
      createLot('unknown', { hasFee: null }),
      createLot('free', { hasFee: false }),
    ];

    assert.deepEqual(rankIds(options), ['free', 'unknown', 'paid']);
  });

  it('prefers the larger car park', () => {
    const options = [createLot('small', { capacity: 99 }), createLot('large', { capacity: 100 })];

    assert.deepEqual(rankIds(options), ['large', 'small']);
  });

  it('prefers the cheaper listing', () => {
    const options = [createListing('high', { costCents: 500 }), createListing('low')];

    assert.deepEqual(rankIds(options), ['low', 'high']);
  });

  it('accepts a longer walk to avoid a fee as the stay grows', () => {
    const options = [createLot('paid'), createLot('free', { hasFee: false, walkSeconds: 480 })];

    assert.deepEqual(rankIds(options, 60), ['paid', 'free']);
    assert.deepEqual(rankIds(options, 480), ['free', 'paid']);
  });

  it('counts the wait for a leaver', () => {
    const options = [createOffer('late', { leaveInMinutes: 15 }), createOffer('soon')];

    assert.deepEqual(rankIds(options), ['soon', 'late']);
  });

  it('puts an offer last when the driver lacks the points', () => {
    const options = [
      createOffer('offer', { hasEnoughPoints: false }),
      createLot('lot', { walkSeconds: 900 }),
    ];

    assert.deepEqual(rankIds(options), ['lot', 'offer']);
  });
});

describe('rankParkingOptions filter', () => {
  it('drops a walk of more than 15 minutes', () => {
    const options = [
      createLot('inside', { walkSeconds: 900 }),
      createLot('outside', { walkSeconds: 901 }),
    ];

    assert.deepEqual(rankIds(options), ['inside']);
  });

  it('drops a report that expires by the time of arrival', () => {
    const options = [
      createReport('live', { ageMinutes: 18, driveSeconds: 119 }),
      createReport('expired', { ageMinutes: 18, driveSeconds: 120 }),
    ];

    assert.deepEqual(rankIds(options), ['live']);
  });

  it('drops an offer that the driver reaches more than 3 minutes after leaveAt', () => {
    const options = [
      createOffer('inTime', { driveSeconds: 300 }),
      createOffer('late', { driveSeconds: 301 }),
    ];

    assert.deepEqual(rankIds(options), ['inTime']);
  });

  it('drops an offer whose 20-minute hold would end during the drive', () => {
    assert.deepEqual(
      rankIds([createOffer('offer', { leaveInMinutes: 30, driveSeconds: 1201 })]),
      [],
    );
  });
});
