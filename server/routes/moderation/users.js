import {
  moderatedUserSchema,
  userHistorySchema,
  userSearchQuerySchema,
} from '@curbloop/domain/moderation/users.js';
import { createListSchema, idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeList } from '../../serializers/lists.js';
import { serializeModeratedUser, serializeUserHistory } from '../../serializers/moderation.js';
import { getUserHistory, searchUsers } from '../../services/moderation/users.js';

export const moderatedUserRoutes = [
  {
    method: 'get',
    path: '/moderation/users',
    summary: 'Search users, newest first',
    access: 'admin',
    query: userSearchQuerySchema,
    response: createListSchema(moderatedUserSchema),
    async handle(context, { query }) {
      return serializeList(await searchUsers(context, query), serializeModeratedUser);
    },
  },
  {
    method: 'get',
    path: '/moderation/users/:id',
    summary: "Get a user's activity, moderation history and listings",
    access: 'admin',
    params: idParamsSchema,
    response: userHistorySchema,
    async handle(context, { params }) {
      return serializeUserHistory(await getUserHistory(context, params.id));
    },
  },
];
