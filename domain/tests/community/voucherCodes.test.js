import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { parseVoucherCodes } from '../../community/vouchers.js';

describe('parseVoucherCodes', () => {
  for (const [name, text] of [
    ['one code per line', 'A-1\nB-2'],
    ['CRLF line endings', 'A-1\r\nB-2\r\n'],
    ['CR line endings', 'A-1\rB-2'],
    ['blank lines', '\n\nA-1\n  \nB-2\n\n'],
    ['surrounding spaces and tabs', '  A-1\t\n\u00A0B-2 '],
    ['a byte order mark', '\uFEFFA-1\nB-2'],
    ['zero-width characters', 'A\u200B-1\nB-2\u200E'],
  ]) {
    it(`accepts ${name}`, () => {
      assert.deepEqual(parseVoucherCodes(text), ['A-1', 'B-2']);
    });
  }

  it('keeps the case and the grouping of a code', () => {
    assert.deepEqual(parseVoucherCodes('aB12   cd34'), ['aB12 cd34']);
  });

  for (const [name, text, expectedMessage] of [
    ['text with no code', ' \n\n', /received 0/],
    ['a comma-separated list', 'A-1\n\nB-2, C-3', /line 3 must hold one code/],
    ['two spreadsheet columns', 'A-1\t2027-05-01', /line 1 must hold one code/],
    ['a code of 41 characters', `A-1\n${'X'.repeat(41)}`, /line 2 must be at most 40/],
    ['a NUL character', 'A\0B', /line 1 .* printable/],
    ['2,001 codes', 'A\n'.repeat(2001), /received 2001/],
  ]) {
    it(`rejects ${name} and names the problem`, () => {
      assert.throws(() => parseVoucherCodes(text), { status: 400, message: expectedMessage });
    });
  }
});
