import { formatDate, formatNumber } from '../format.js';

export function formatXp(xp) {
  return `${formatNumber(xp)} XP`;
}

export function describeBadgeStatus({ progress, target, unlockedAt }) {
  if (unlockedAt) return `Unlocked ${formatDate(unlockedAt)}`;
  return target === 1 ? 'Locked' : `${formatNumber(progress)} of ${formatNumber(target)}`;
}

export function describeLeaderboardEntry({ rank, displayName, level, xp }) {
  return `Rank ${formatNumber(rank)}, ${displayName}, level ${level}, ${formatXp(xp)}`;
}
