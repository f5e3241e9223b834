import {
  hostListingSchema,
  rejectListingSchema,
  verificationItemSchema,
  verifyListingSchema,
} from '@curbloop/domain/rentals/listings.js';
import { createListSchema, idParamsSchema, pageQuerySchema } from '@curbloop/domain/schemas.js';
import { serializeHostListing, serializeVerificationItem } from '../../serializers/listings.js';
import { serializeList } from '../../serializers/lists.js';
import {
  listVerificationQueue,
  rejectListing,
  verifyListing,
} from '../../services/listings/verification.js';

export const verificationRoutes = [
  {
    method: 'get',
    path: '/moderation/listings',
    summary: 'List the listings that await verification, oldest first',
    access: 'admin',
    query: pageQuerySchema,
    response: createListSchema(verificationItemSchema),
    async handle(context, { query }) {
      return serializeList(await listVerificationQueue(context, query), serializeVerificationItem);
    },
  },
  {
    method: 'post',
    path: '/moderation/listings/:id/verify',
    summary: 'Verify one revision of a listing',
    access: 'admin',
    params: idParamsSchema,
    body: verifyListingSchema,
    response: hostListingSchema,
    async handle(context, { user, params, body }) {
      return serializeHostListing(await verifyListing(context, user, params.id, body));
    },
  },
  {
    method: 'post',
    path: '/moderation/listings/:id/reject',
    summary: 'Reject one revision of a listing, with a reason for its host',
    access: 'admin',
    params: idParamsSchema,
    body: rejectListingSchema,
    response: hostListingSchema,
    async handle(context, { user, params, body }) {
      return serializeHostListing(await rejectListing(context, user, params.id, body));
    },
  },
];
