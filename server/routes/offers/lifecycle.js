import {
  acceptOfferSchema,
  completeOfferSchema,
  createOfferSchema,
  offerSchema,
} from '@curbloop/domain/offers/schemas.js';
import { createListSchema, idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeList } from '../../serializers/lists.js';
import { serializeOffer } from '../../serializers/offers.js';
import { acceptOffer } from '../../services/offers/acceptance.js';
import { cancelOffer } from '../../services/offers/cancellation.js';
import { completeOffer } from '../../services/offers/completion.js';
import { createOffer } from '../../services/offers/creation.js';
import { getOffer, listActiveOffers } from '../../services/offers/visibility.js';

export const lifecycleRoutes = [
  {
    method: 'post',
    path: '/offers',
    summary: 'Create a Switch Offer',
    access: 'user',
    body: createOfferSchema,
    status: 201,
    response: offerSchema,
    async handle(context, { user, body }) {
      return serializeOffer(await createOffer(context, user, body));
    },
  },
  {
    method: 'get',
    path: '/me/active-offers',
    summary: "List the user's open or accepted offer in either role: at most one item",
    access: 'user',
    response: createListSchema(offerSchema),
    async handle(context, { user }) {
      return serializeList(await listActiveOffers(context, user), serializeOffer);
    },
  },
  {
    method: 'get',
    path: '/offers/:id',
    summary: 'Get an offer as the viewer may see it',
    access: 'user',
    params: idParamsSchema,
    response: offerSchema,
    async handle(context, { user, params }) {
      return serializeOffer(await getOffer(context, user, params.id));
    },
  },
  {
    method: 'post',
    path: '/offers/:id/accept',
    summary: 'Accept an offer and put points in escrow',
    access: 'user',
    params: idParamsSchema,
    body: acceptOfferSchema,
    response: offerSchema,
    async handle(context, { user, params, body }) {
      return serializeOffer(await acceptOffer(context, user, params.id, body));
    },
  },
  {
    method: 'post',
    path: '/offers/:id/complete',
    summary: 'Complete a handoff and pay the leaver',
    access: 'user',
    params: idParamsSchema,
    body: completeOfferSchema,
    response: offerSchema,
    async handle(context, { user, params, body }) {
      return serializeOffer(await completeOffer(context, user, params.id, body));
    },
  },
  {
    method: 'post',
    path: '/offers/:id/cancel',
    summary: 'Cancel an offer. The leaver refunds the escrow; the seeker forfeits it',
    access: 'user',
    params: idParamsSchema,
    response: offerSchema,
    async handle(context, { user, params }) {
      return serializeOffer(await cancelOffer(context, user, params.id));
    },
  },
];
