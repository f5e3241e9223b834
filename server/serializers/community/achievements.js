import { calculateLevel } from '@curbloop/domain/points.js';
import { serializeList } from '../lists.js';

export function serializeBadge(badge) {
  const { id, userId, key, name, description, icon, progress, target, unlockedAt } = badge;
  return { id, userId, badgeKey: key, name, description, icon, progress, target, unlockedAt };
}

/** Entries carry no user id. `viewer` is undefined for a user whom the leaderboard excludes. */
export function serializeLeaderboard({ topUsers, viewer }) {
  function serializeEntry({ id, rank, displayName, xp }) {
    return { rank, displayName, xp, level: calculateLevel(xp), isOwn: id === viewer?.id };
  }

  return {
    ...serializeList({ items: topUsers }, serializeEntry),
    ownEntry: viewer ? serializeEntry(viewer) : null,
    xpToNextRank: viewer?.xpToNextRank ?? null,
  };
}
