import assert from 'node:assert/strict';
import fc from 'fast-check';
import { describe, it } from 'vitest';
import { formatMoney, formatPriceInput, parsePrice } from '../../rentals/money.js';

describe('parsePrice', () => {
  const prices = [
    ['3,50', 'USD', 350],
    ['3.50', 'USD', 350],
    [' 3.5 ', 'USD', 350],
    ['$3.50', 'USD', 350],
    ['4.35', 'USD', 435],
    ['3', 'USD', 300],
    ['3.', 'USD', 300],
    ['.5', 'USD', 50],
    ['3.50 usd', 'USD', 350],
    ['3,50 €', 'EUR', 350],
    ['$3.50', 'CAD', 350],
    ['35 kr', 'SEK', 3500],
    ['¥300', 'JPY', 300],
    ['３００', 'JPY', 300],
    ['1.250', 'KWD', 1250],
    ['500', 'HUF', 50000],
  ];
  for (const [text, currency, amountCents] of prices) {
    it(`reads "${text}" in ${currency} as ${amountCents}`, () => {
      assert.deepEqual(parsePrice(text, currency), { amountCents });
    });
  }

  const refusals = [
    ['1,234', 'USD', 'thousands_separator'],
    ['1.234,50', 'EUR', 'thousands_separator'],
    ['1 200', 'JPY', 'thousands_separator'],
    ['3abc', 'USD', 'not_a_number'],
    ['', 'USD', 'not_a_number'],
    ['-3', 'USD', 'not_a_number'],
    ['1e3', 'USD', 'not_a_number'],
    ['3 50', 'USD', 'not_a_number'],
    ['€3.50', 'USD', 'wrong_currency'],
    ['0.125', 'USD', 'too_many_decimals'],
    ['300.5', 'JPY', 'too_many_decimals'],
  ];
  for (const [text, currency, errorCode] of refusals) {
    it(`refuses "${text}" in ${currency} with ${errorCode}`, () => {
      assert.deepEqual(parsePrice(text, currency), { errorCode });
    });
  }

  it('reads back every amount that formatPriceInput writes', () => {
    const property = fc.property(
      fc.nat(10_000_000),
      fc.constantFrom('USD', 'JPY', 'KWD'),
      (amountCents, currency) => {
        assert.deepEqual(parsePrice(formatPriceInput(amountCents, currency), currency), {
          amountCents,
        });
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('formatMoney', () => {
  it('shows two decimals for USD', () => {
    assert.equal(formatMoney(300, 'USD', { locale: 'en-US' }), '$3.00');
  });

  it('shows no decimals for JPY', () => {
    assert.equal(formatMoney(600, 'JPY', { locale: 'en-US' }), '¥600');
  });

  it('omits the decimals of a whole amount when compact', () => {
    assert.equal(formatMoney(300, 'USD', { locale: 'en-US', isCompact: true }), '$3');
  });

  it('keeps the decimals of a fractional amount when compact', () => {
    assert.equal(formatMoney(350, 'USD', { locale: 'en-US', isCompact: true }), '$3.50');
  });
});
