import {
  freeTimesQuerySchema,
  freeTimesSchema,
  searchQuerySchema,
  searchResultSchema,
} from '@curbloop/domain/rentals/search.js';
import { createListSchema, idParamsSchema } from '@curbloop/domain/schemas.js';
import { serializeFreeTimes, serializeSearchResult } from '../../serializers/bookings/search.js';
import { serializeList } from '../../serializers/lists.js';
import { getFreeTimes } from '../../services/bookings/freeTimes.js';
import { searchListings } from '../../services/bookings/search.js';

export const rentalSearchRoutes = [
  {
    method: 'get',
    path: '/listings',
    summary: 'Search verified listings by area and, optionally, time',
    access: 'user',
    query: searchQuerySchema,
    response: createListSchema(searchResultSchema),
    async handle(context, { user, query }) {
      return serializeList(await searchListings(context, user, query), serializeSearchResult);
    },
  },
  {
    method: 'get',
    path: '/listings/:id/free-times',
    summary: 'List the starts that can be booked at a listing on one date',
    access: 'token',
    params: idParamsSchema,
    query: freeTimesQuerySchema,
    response: freeTimesSchema,
    async handle(context, { params, query }) {
      return serializeFreeTimes(await getFreeTimes(context, params.id, query));
    },
  },
];
