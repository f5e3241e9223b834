import assert from 'node:assert/strict';
import { it } from 'vitest';
import { summarizePoints } from '../../moderation/overview.js';

const summary = summarizePoints({
  ledgerTotals: {
    report: { credited: 500, debited: 0 },
    offer_completed: { credited: 15, debited: 0 },
    adjustment: { credited: 100, debited: 5 },
    accept_escrow: { credited: 0, debited: 30 },
    escrow_release: { credited: 10, debited: 0 },
    escrow_refund: { credited: 10, debited: 0 },
    rental_discount: { credited: 0, debited: 300 },
    rental_refund: { credited: 100, debited: 0 },
    voucher: { credited: 0, debited: 50 },
  },
  deletedBalance: 20,
});

it('counts awards and grants as issued, but not a transferred escrow', () => {
  assert.equal(summary.issued.total, 615);
});

it('counts an unsettled escrow as outstanding', () => {
  assert.deepEqual(summary.outstanding, { total: 340, balances: 330, escrow: 10 });
});

it('subtracts refunded discounts from the redeemed points', () => {
  assert.deepEqual(summary.redeemed, { total: 250, rentals: 200, vouchers: 50 });
});

it('counts reversed awards and the balances of deleted accounts as cancelled', () => {
  assert.deepEqual(summary.cancelled, { total: 25, reversals: 5, deletedAccounts: 20 });
});
