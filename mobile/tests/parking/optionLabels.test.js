import { describeOption } from '../../utils/parking/optionLabels.js';

describe('the cost of a parking option', () => {
  it.each([
    ['a reported spot', { type: 'report', evidenceAt: '2027-03-10T12:00:00Z' }, 'Check signs'],
    ['a car park without a fee', { type: 'public_lot', hasFee: false }, 'Free'],
    ['a car park whose fee is not mapped', { type: 'public_lot', hasFee: null }, 'Fee unknown'],
  ])('claims only what is known of %s', (description, option, expectedCost) => {
    expect(describeOption(option, Date.parse('2027-03-10T12:05:00Z')).cost).toBe(expectedCost);
  });
});
