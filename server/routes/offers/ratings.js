import {
  createRatingSchema,
  ratingSchema,
  ratingSummarySchema,
} from '@curbloop/domain/offers/schemas.js';
import { idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeRating } from '../../serializers/offers.js';
import { getRatingSummary, rateOffer } from '../../services/offers/ratings.js';

export const ratingRoutes = [
  {
    method: 'post',
    path: '/offers/:id/ratings',
    summary: 'Rate the other party of a completed offer',
    access: 'user',
    params: idParamsSchema,
    body: createRatingSchema,
    status: 201,
    response: ratingSchema,
    async handle(context, { user, params, body }) {
      return serializeRating(await rateOffer(context, user, params.id, body));
    },
  },
  {
    method: 'get',
    path: '/me/rating',
    summary: 'Get the count and average of the ratings that the user has received',
    access: 'user',
    response: ratingSummarySchema,
    handle: (context, { user }) => getRatingSummary(context, user.id),
  },
];
