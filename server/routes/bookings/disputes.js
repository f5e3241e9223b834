import {
  createDisputeSchema,
  disputeDecisionSchema,
  disputeSchema,
  queuedDisputeSchema,
} from '@curbloop/domain/rentals/disputes.js';
import { createListSchema, idParamsSchema, pageQuerySchema } from '@curbloop/domain/schemas.js';
import { serializeDispute, serializeQueuedDispute } from '../../serializers/bookings/disputes.js';
import { serializeList } from '../../serializers/lists.js';
import { decideDispute, listOpenDisputes, openDispute } from '../../services/bookings/disputes.js';

function createDecisionRoute(action, summary) {
  return {
    method: 'post',
    path: `/moderation/disputes/:id/${action}`,
    summary,
    access: 'admin',
    params: idParamsSchema,
    body: disputeDecisionSchema,
    response: disputeSchema,
    async handle(context, { user, params, body }) {
      return serializeDispute(await decideDispute(context, user, params.id, { ...body, action }));
    },
  };
}

export const disputeRoutes = [
  {
    method: 'post',
    path: '/bookings/:id/disputes',
    summary: 'Report that the driver cannot park',
    access: 'user',
    params: idParamsSchema,
    body: createDisputeSchema,
    status: 201,
    response: disputeSchema,
    async handle(context, { user, params, body }) {
      return serializeDispute(await openDispute(context, user, params.id, body));
    },
  },
  {
    method: 'get',
    path: '/moderation/disputes',
    summary: 'List open disputes, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createListSchema(queuedDisputeSchema),
    async handle(context, { query }) {
      return serializeList(await listOpenDisputes(context, query), serializeQueuedDispute);
    },
  },
  createDecisionRoute('approve', "Approve a dispute and refund the booking's money and points"),
  createDecisionRoute('reject', "Reject a dispute and release the host's earnings"),
];
