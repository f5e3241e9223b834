import assert from 'node:assert/strict';
import fc from 'fast-check';
import { describe, it } from 'vitest';
import { calculateHostEarnings, calculatePrice } from '../../rentals/pricing.js';

const TWO_HOURS = { pricePerHourCents: 300, currency: 'USD', durationMinutes: 120 };

describe('calculatePrice', () => {
  const examples = [
    { name: '200 points on 6.00', terms: { availablePoints: 200 }, expected: [400, 200] },
    { name: '250 points on 6.00', terms: { availablePoints: 250 }, expected: [350, 250] },
    { name: '1,000 points on 6.00', terms: { availablePoints: 1000 }, expected: [300, 300] },
    { name: '¥300 an hour', terms: { currency: 'JPY' }, expected: [600, 0] },
    {
      name: '250 points on ¥600',
      terms: { currency: 'JPY', availablePoints: 250 },
      expected: [598, 200],
    },
    {
      name: '7 points on 0.600 KWD',
      terms: { currency: 'KWD', availablePoints: 7 },
      expected: [530, 7],
    },
    {
      name: '90 minutes at 3.35',
      terms: { pricePerHourCents: 335, durationMinutes: 90 },
      expected: [503, 0],
    },
  ];

  for (const { name, terms, expected } of examples) {
    it(`gives totalCents ${expected[0]} and pointsUsed ${expected[1]} for ${name}`, () => {
      const { totalCents, pointsUsed } = calculatePrice({ ...TWO_HOURS, ...terms });

      assert.deepEqual([totalCents, pointsUsed], expected);
    });
  }
});

describe('calculatePrice for any terms', () => {
  const CENTS_PER_MAJOR_UNIT = { JPY: 1, USD: 100, HUF: 100, KWD: 1000 };
  const termsArbitrary = fc.record({
    pricePerHourCents: fc.integer({ min: 1, max: 100_000 }),
    currency: fc.constantFrom(...Object.keys(CENTS_PER_MAJOR_UNIT)),
    durationMinutes: fc.integer({ min: 1, max: 48 }).map((blockCount) => blockCount * 30),
    availablePoints: fc.nat({ max: 1_000_000 }),
  });

  function assertForAllTerms(predicate) {
    const property = fc.property(termsArbitrary, (terms) =>
      predicate(calculatePrice(terms), terms),
    );
    fc.assert(property, { seed: 1, numRuns: 2000 });
  }

  it('gives non-negative integers', () => {
    assertForAllTerms((price) =>
      Object.values(price).every((value) => Number.isInteger(value) && value >= 0),
    );
  });

  it('rounds the gross amount half up', () => {
    assertForAllTerms(
      ({ amountCents }, { pricePerHourCents, durationMinutes }) =>
        BigInt(amountCents) === (BigInt(pricePerHourCents * durationMinutes) + 30n) / 60n,
    );
  });

  it('stays within half the amount and the available points', () => {
    assertForAllTerms(
      (price, terms) =>
        2 * price.discountCents <= price.amountCents && price.pointsUsed <= terms.availablePoints,
    );
  });

  it('converts exactly 100 points to one major unit', () => {
    assertForAllTerms(
      (price, { currency }) =>
        price.pointsUsed * CENTS_PER_MAJOR_UNIT[currency] === price.discountCents * 100,
    );
  });
});

describe('calculateHostEarnings', () => {
  it('gives the host everything at no commission', () => {
    assert.equal(calculateHostEarnings(600, 0), 600);
  });

  it('rounds a fractional commission half up', () => {
    assert.equal(calculateHostEarnings(500, 2.3), 488);
  });
});
