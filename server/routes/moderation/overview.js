import { auditLogQuerySchema, staffActionSchema } from '@curbloop/domain/moderation/auditLog.js';
import { pointsSummarySchema, queueCountsSchema } from '@curbloop/domain/moderation/overview.js';
import { createListSchema } from '@curbloop/domain/schemas.js';
import { serializeList } from '../../serializers/lists.js';
import { serializeStaffAction } from '../../serializers/moderation.js';
import { listStaffActions } from '../../services/moderation/auditLog.js';
import { getPointsSummary, getQueueCounts } from '../../services/moderation/overview.js';

export const overviewRoutes = [
  {
    method: 'get',
    path: '/moderation/queue-counts',
    summary: 'Count the items that wait in each staff queue',
    access: 'admin',
    response: queueCountsSchema,
    handle: (context) => getQueueCounts(context),
  },
  {
    method: 'get',
    path: '/moderation/points',
    summary: 'Sum the points issued, outstanding, redeemed and cancelled',
    access: 'admin',
    response: pointsSummarySchema,
    handle: (context) => getPointsSummary(context),
  },
  {
    method: 'get',
    path: '/moderation/audit-log',
    summary: 'List staff actions, newest first',
    access: 'admin',
    query: auditLogQuerySchema,
    response: createListSchema(staffActionSchema),
    async handle(context, { query }) {
      return serializeList(await listStaffActions(context, query), serializeStaffAction);
    },
  },
];
