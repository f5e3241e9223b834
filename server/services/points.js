import { RuleError } from '@curbloop/domain/errors.js';
import {
  calculateSpendablePoints,
  calculateXpGain,
  POINTS_AWARDS,
} from '@curbloop/domain/points.js';
import { lockUsers } from '../db/accounts/users.js';
import {
  countEntriesSince,
  insertPointsEntry,
  selectEntriesByRefId,
  selectLedgerPage,
  updateBalance,
} from '../db/points.js';
import { publishUserChange } from './events.js';
import { createPage } from './pagination.js';
import { getServiceDayStart } from './serviceDay.js';

async function changeBalance(transaction, userId, change) {
  if (!(await updateBalance(transaction.db, userId, change))) {
    const requiredPoints = change.reservedDelta ?? -change.pointsDelta;
    throw new RuleError(
      'insufficient_points',
      `spendablePoints must be at least ${requiredPoints}`,
    );
  }
  publishUserChange(transaction, userId, 'me', userId);
}

async function applyEntry(transaction, entry, xpDelta) {
  await changeBalance(transaction, entry.userId, { pointsDelta: entry.delta, xpDelta });
  await insertPointsEntry(transaction.db, { ...entry, createdAt: transaction.clock.now() });
}

/**
 * Writes a ledger entry and applies it to the user's balance and XP.
 *
 * @param {{ userId: string, delta: number, reason: string, refId: string }} entry
 * @throws {RuleError} `insufficient_points` when a negative `delta` exceeds the spendable points.
 */
export async function recordPoints(transaction, entry) {
  await applyEntry(transaction, entry, calculateXpGain(entry));
}

/** Records the fixed award for `reason`, and returns its size. */
export async function awardPoints(transaction, { userId, reason, refId }) {
  const delta = POINTS_AWARDS[reason];
  await recordPoints(transaction, { userId, delta, reason, refId });
  return delta;
}

/** Counts ledger entries, which outlast their items, so deleting an item restores no quota. */
export function countAwardsToday(context, userId, reason) {
  return countEntriesSince(context.db, { userId, reason, since: getServiceDayStart(context) });
}

/**
 * Reserves points for an unpaid booking, or releases them when `reservedDelta` is negative.
 *
 * @throws {RuleError} `insufficient_points`
 */
export async function changeReservedPoints(transaction, userId, reservedDelta) {
  await changeBalance(transaction, userId, { reservedDelta });
}

/** Takes back the award for `refId` once: all of its XP, and as many points as are spendable. */
export async function reverseAward(transaction, { userId, refId }) {
  const [user] = await lockUsers(transaction.db, [userId]);
  const entries = await selectEntriesByRefId(transaction.db, userId, refId);
  const award = entries.find((entry) => entry.reason in POINTS_AWARDS);
  const isReversed = entries.some((entry) => entry.reason === 'adjustment');
  if (!award || isReversed) return;

  const delta = -Math.min(award.delta, calculateSpendablePoints(user));
  await applyEntry(transaction, { userId, delta, reason: 'adjustment', refId }, -award.delta);
}

export async function listLedgerEntries(context, user, pageQuery) {
  return createPage(await selectLedgerPage(context.db, user.id, pageQuery), pageQuery.limit);
}
