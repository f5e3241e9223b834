import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'vitest';
import {
  isRefundable,
  resolveBookingPeriod,
  roundUpToDuration,
} from '../../rentals/bookingRules.js';
import { quoteRequestSchema } from '../../rentals/bookings.js';

const NOW = new Date('2027-03-10T12:02:00Z');

function resolveStart(start) {
  return resolveBookingPeriod({ start, durationMinutes: 60 }, NOW).start.toISOString();
}

describe('resolveBookingPeriod', () => {
  it('starts "Park now" at the next 5-minute mark', () => {
    assert.equal(resolveStart(undefined), '2027-03-10T12:05:00.000Z');
  });

  it('accepts the last start within 90 days', () => {
    assert.equal(resolveStart('2027-06-08T12:00:00Z'), '2027-06-08T12:00:00.000Z');
  });

  it('rejects a start beyond 90 days', () => {
    assert.throws(() => resolveStart('2027-06-08T12:05:00Z'), { code: 'validation_failed' });
  });

  it('rejects a start in the past', () => {
    assert.throws(() => resolveStart('2027-03-10T12:00:00Z'), { code: 'validation_failed' });
  });

  it('counts elapsed time across a clock change', () => {
    const request = { start: '2027-03-14T01:00:00-05:00', durationMinutes: 120 };

    assert.deepEqual(resolveBookingPeriod(request, NOW).end, new Date('2027-03-14T04:00:00-04:00'));
  });
});

describe('isRefundable for a 14:00 start', () => {
  const booking = { start: '2027-03-10T14:00:00Z' };

  it('is true at 12:59:59', () => {
    assert.equal(isRefundable(booking, '2027-03-10T12:59:59Z'), true);
  });

  it('is false at 13:00:00', () => {
    assert.equal(isRefundable(booking, '2027-03-10T13:00:00Z'), false);
  });
});

describe('roundUpToDuration', () => {
  it('gives whole blocks between 1 and 24 hours', () => {
    assert.deepEqual([5, 61, 90, 2000].map(roundUpToDuration), [60, 90, 90, 1440]);
  });
});

describe('quoteRequestSchema', () => {
  const invalidFields = [
    ['durationMinutes', 30],
    ['durationMinutes', 75],
    ['durationMinutes', 1470],
    ['start', '2027-03-10T12:07:00Z'],
    ['start', '2027-03-10T12:05:00'],
  ];

  for (const [field, value] of invalidFields) {
    it(`rejects ${field} ${value}`, () => {
      const request = { listingId: randomUUID(), durationMinutes: 60, [field]: value };

      assert.deepEqual(quoteRequestSchema.safeParse(request).error.issues[0].path, [field]);
    });
  }
});
