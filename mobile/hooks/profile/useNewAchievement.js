import { useEffect } from 'react';
import { useCurrentUser } from '../account/useCurrentUser.js';
import { useStoredValue } from '../useStoredValue.js';
import { useBadgesQuery } from './useReputation.js';

function listUnlockedKeys(badges) {
  return badges.filter((badge) => badge.unlockedAt).map((badge) => badge.badgeKey);
}

/**
 * The next level or badge that this phone has not announced yet, or null.
 *
 * @returns {{ key: string, level?: number, badge?: object, markSeen: Function } | null}
 */
export function useNewAchievement() {
  const { level } = useCurrentUser();
  const { data: badges } = useBadgesQuery();
  const [seen, storeSeen] = useStoredValue('seenAchievements');

  // What the account already has at sign-in counts as seen.
  useEffect(() => {
    if (seen === null && badges) storeSeen({ level, badgeKeys: listUnlockedKeys(badges) });
  }, [seen, storeSeen, level, badges]);

  if (!seen || !badges) return null;
  if (level > seen.level) {
    return { key: `level:${level}`, level, markSeen: () => storeSeen({ ...seen, level }) };
  }

  const badge = badges.find(
    ({ badgeKey, unlockedAt }) => unlockedAt && !seen.badgeKeys.includes(badgeKey),
  );
  if (!badge) return null;
  return {
    key: badge.badgeKey,
    badge,
    markSeen: () => storeSeen({ ...seen, badgeKeys: [...seen.badgeKeys, badge.badgeKey] }),
  };
}
