import { paymentQueueQuerySchema, queuedPaymentSchema } from '@curbloop/domain/rentals/payments.js';
import { createListSchema, idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeQueuedPayment } from '../../serializers/bookings/payments.js';
import { serializeList } from '../../serializers/lists.js';
import {
  approveTransfer,
  listQueuedPayments,
  retryPayment,
} from '../../services/payments/paymentQueue.js';

export const paymentQueueRoutes = [
  {
    method: 'get',
    path: '/moderation/payments',
    summary: 'List the refunds and transfers that keep failing or await approval',
    access: 'admin',
    query: paymentQueueQuerySchema,
    response: createListSchema(queuedPaymentSchema),
    async handle(context, { query }) {
      return serializeList(await listQueuedPayments(context, query), serializeQueuedPayment);
    },
  },
  {
    method: 'post',
    path: '/moderation/refunds/:id/retry',
    summary: 'Retry a failing refund now',
    access: 'admin',
    params: idParamsSchema,
    status: 204,
    handle: (context, { user, params }) => retryPayment(context, user, 'refund', params.id),
  },
  {
    method: 'post',
    path: '/moderation/transfers/:id/retry',
    summary: 'Retry a failing transfer now',
    access: 'admin',
    params: idParamsSchema,
    status: 204,
    handle: (context, { user, params }) => retryPayment(context, user, 'transfer', params.id),
  },
  {
    method: 'post',
    path: '/moderation/transfers/:id/approve',
    summary: "Approve a transfer that the host's funded discounts have held",
    access: 'admin',
    params: idParamsSchema,
    status: 204,
    handle: (context, { user, params }) => approveTransfer(context, user, params.id),
  },
];
