import { parkingOptionSchema, parkingQuerySchema } from '@curbloop/domain/parking/options.js';
import { createListSchema } from '@curbloop/domain/schemas.js';
import { listParkingOptions } from '../services/parking/options.js';

export const parkingOptionRoutes = [
  {
    method: 'get',
    path: '/parking-options',
    summary: 'Rank the reports, offers, listings and public car parks near a destination',
    access: 'user',
    query: parkingQuerySchema,
    response: createListSchema(parkingOptionSchema),
    isLongRunning: true,
    async handle(context, { user, query }) {
      return { items: await listParkingOptions(context, user, query), nextCursor: null };
    },
  },
];
