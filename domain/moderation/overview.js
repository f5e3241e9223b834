import * as z from 'zod';
import { POINTS_AWARDS } from '../points.js';

const ISSUING_REASONS = [...Object.keys(POINTS_AWARDS), 'adjustment'];
const ESCROW_REASONS = ['accept_escrow', 'escrow_release', 'escrow_refund', 'escrow_forfeit'];

export const queueCountsSchema = z.object({
  verificationCount: z.int(),
  caseCount: z.int(),
  disputeCount: z.int(),
  paymentCount: z.int().describe('Refunds and transfers that keep failing or await approval'),
});

function createBreakdownSchema(parts) {
  return z.record(z.enum(['total', ...parts]), z.int());
}

export const pointsSummarySchema = z.object({
  issued: createBreakdownSchema(ISSUING_REASONS),
  outstanding: createBreakdownSchema(['balances', 'escrow']),
  redeemed: createBreakdownSchema(['rentals', 'vouchers']),
  cancelled: createBreakdownSchema(['reversals', 'deletedAccounts']),
});

function sumValues(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

function addTotal(parts) {
  return { total: sumValues(Object.values(parts)), ...parts };
}

/**
 * Accounts for every point: issued = outstanding + redeemed + cancelled.
 *
 * @param {Record<string, { credited: number, debited: number }>} totals.ledgerTotals By reason.
 * @param {number} totals.deletedBalance The points that deleted accounts held.
 */
export function summarizePoints({ ledgerTotals, deletedBalance }) {
  function getTotals(reason) {
    return ledgerTotals[reason] ?? { credited: 0, debited: 0 };
  }

  function sumNetDebits(reasons) {
    return sumValues(reasons.map(getTotals).map(({ credited, debited }) => debited - credited));
  }

  const netCredits = Object.values(ledgerTotals).map(({ credited, debited }) => credited - debited);
  return {
    issued: addTotal(
      Object.fromEntries(ISSUING_REASONS.map((reason) => [reason, getTotals(reason).credited])),
    ),
    outstanding: addTotal({
      balances: sumValues(netCredits) - deletedBalance,
      escrow: sumNetDebits(ESCROW_REASONS),
    }),
    redeemed: addTotal({
      rentals: sumNetDebits(['rental_discount', 'rental_refund']),
      vouchers: sumNetDebits(['voucher']),
    }),
    cancelled: addTotal({
      reversals: getTotals('adjustment').debited,
      deletedAccounts: deletedBalance,
    }),
  };
}
