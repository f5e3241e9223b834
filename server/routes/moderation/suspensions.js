import { staffNoteSchema } from '@curbloop/domain/moderation/flags.js';
import { moderatedListingSchema, suspensionSchema } from '@curbloop/domain/moderation/users.js';
import { createListSchema, idParamsSchema, pageQuerySchema } from '@curbloop/domain/schemas.js';
import { serializeList } from '../../serializers/lists.js';
import { serializeModeratedListing } from '../../serializers/moderation.js';
import {
  changeListingSuspension,
  changeUserSuspension,
  listSuspendedListings,
} from '../../services/moderation/suspensions.js';

const SUSPENSION_SERVICES = { users: changeUserSuspension, listings: changeListingSuspension };
const BODY_SCHEMAS = { suspend: suspensionSchema, reinstate: staffNoteSchema };

function createSuspensionRoute(collection, action, summary) {
  return {
    method: 'post',
    path: `/moderation/${collection}/:id/${action}`,
    summary,
    access: 'admin',
    params: idParamsSchema,
    body: BODY_SCHEMAS[action],
    status: 204,
    handle: (context, { user, params, body }) =>
      SUSPENSION_SERVICES[collection](context, user, params.id, { ...body, action }),
  };
}

export const suspensionRoutes = [
  createSuspensionRoute('users', 'suspend', 'Suspend a user, with their offer and listings'),
  createSuspensionRoute('users', 'reinstate', "Lift a user's suspension"),
  createSuspensionRoute('listings', 'suspend', 'Suspend a listing and refund its future bookings'),
  createSuspensionRoute('listings', 'reinstate', "Lift a listing's suspension"),
  {
    method: 'get',
    path: '/moderation/suspended-listings',
    summary: 'List suspended listings',
    access: 'admin',
    query: pageQuerySchema,
    response: createListSchema(moderatedListingSchema),
    async handle(context, { query }) {
      return serializeList(await listSuspendedListings(context, query), serializeModeratedListing);
    },
  },
];
