import { badgeSchema } from '@curbloop/domain/community/badges.js';
import { leaderboardSchema } from '@curbloop/domain/community/leaderboard.js';
import { createListSchema } from '@curbloop/domain/schemas.js';
import { serializeBadge, serializeLeaderboard } from '../../serializers/community/achievements.js';
import { serializeList } from '../../serializers/lists.js';
import { listBadges } from '../../services/community/badges.js';
import { getLeaderboard } from '../../services/community/leaderboard.js';

export const achievementRoutes = [
  {
    method: 'get',
    path: '/me/badges',
    summary: "List every badge with the user's progress",
    access: 'user',
    response: createListSchema(badgeSchema),
    async handle(context, { user }) {
      return serializeList({ items: await listBadges(context, user) }, serializeBadge);
    },
  },
  {
    method: 'get',
    path: '/leaderboard',
    summary: "Get the top 100 users by XP, and the user's own rank",
    access: 'user',
    response: leaderboardSchema,
    async handle(context, { user }) {
      return serializeLeaderboard(await getLeaderboard(context, user));
    },
  },
];
