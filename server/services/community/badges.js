import { BADGES } from '@curbloop/domain/community/badges.js';
import { calculateLevel } from '@curbloop/domain/points.js';
import {
  insertBadges,
  selectBadgeCounters,
  selectUnlockedBadges,
} from '../../db/community/badges.js';
import { lockRequestingUser } from '../accounts/users.js';
import { runInTransaction } from '../transaction.js';

async function loadUnlockTimes(context, userId) {
  const rows = await selectUnlockedBadges(context.db, userId);
  return new Map(rows.map((row) => [row.badgeKey, row.unlockedAt]));
}

/** @returns {Promise<Map<string, Date>>} The unlock time of each of the user's badges, by key. */
async function unlockEarnedBadges(context, userId, counters) {
  const unlockTimes = await loadUnlockTimes(context, userId);
  const badgeKeys = BADGES.filter((badge) => counters[badge.counter] >= badge.target)
    .map((badge) => badge.key)
    .filter((badgeKey) => !unlockTimes.has(badgeKey));
  if (badgeKeys.length === 0) return unlockTimes;

  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, userId);
    await insertBadges(transaction.db, { userId, badgeKeys, unlockedAt: context.clock.now() });
    return loadUnlockTimes(transaction, userId);
  });
}

/**
 * Every badge with the user's progress. Badges unlock on this read, so that the writes that advance
 * a counter do no badge work and a new badge applies to past activity.
 */
export async function listBadges(context, user) {
  const { serviceTimeZone, switchOffersEnabled } = context.config;
  const counters = {
    ...(await selectBadgeCounters(context.db, user.id, serviceTimeZone)),
    level: calculateLevel(user.xp),
  };
  const unlockTimes = await unlockEarnedBadges(context, user.id, counters);
  return BADGES.filter(
    (badge) => unlockTimes.has(badge.key) || switchOffersEnabled || !badge.requiresSwitchOffers,
  ).map((badge) => ({
    ...badge,
    progress: unlockTimes.has(badge.key) ? badge.target : counters[badge.counter],
    unlockedAt: unlockTimes.get(badge.key) ?? null,
  }));
}
