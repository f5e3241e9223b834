import { BADGES } from '@curbloop/domain/community/badges.js';
import {
  insertBadge,
  selectBadgeCounters,
  selectUnlockedBadges,
} from '../../db/community/badges.js';
import { lockRequestingUser } from '../accounts/users.js';
import { runInTransaction } from '../transaction.js';

/** @returns {Promise<Map<string, object>>} The row of each of the user's badges, by key. */
async function unlockEarnedBadges(context, userId, counters) {
  const unlockedBadges = await selectUnlockedBadges(context.db, userId);
  const newBadges = BADGES.filter(
    ({ key, counter, target }) => !unlockedBadges.has(key) && counters.get(counter) >= target,
  );
  if (newBadges.length === 0) return unlockedBadges;

  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, userId);
    for (const badge of newBadges) {
      await insertBadge(transaction.db, userId, context.config.serviceTimeZone, badge);
    }
    return selectUnlockedBadges(transaction.db, userId);
  });
}

/**
 * Every badge with the user's progress. Badges are stored on this read, so that the writes that
 * advance a counter do no badge work and a new badge applies to past activity.
 */
export async function listBadges(context, user) {
  const { serviceTimeZone, switchOffersEnabled } = context.config;
  const counters = await selectBadgeCounters(context.db, user.id, serviceTimeZone);
  const unlockedBadges = await unlockEarnedBadges(context, user.id, counters);
  return BADGES.filter(
    (badge) => unlockedBadges.has(badge.key) || switchOffersEnabled || !badge.requiresSwitchOffers,
  ).map((badge) => ({
    ...badge,
    id: unlockedBadges.get(badge.key)?.id ?? null,
    userId: user.id,
    progress: unlockedBadges.has(badge.key) ? badge.target : (counters.get(badge.counter) ?? 0),
    unlockedAt: unlockedBadges.get(badge.key)?.unlockedAt ?? null,
  }));
}
