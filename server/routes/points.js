import { pointsEntrySchema } from '@curbloop/domain/points.js';
import { createListSchema, pageQuerySchema } from '@curbloop/domain/schemas.js';
import { serializeList } from '../serializers/lists.js';
import { serializePointsEntry } from '../serializers/points.js';
import { listLedgerEntries } from '../services/points.js';

export const pointsRoutes = [
  {
    method: 'get',
    path: '/points/ledger',
    summary: "List the user's points entries, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: createListSchema(pointsEntrySchema),
    async handle(context, { user, query }) {
      return serializeList(await listLedgerEntries(context, user, query), serializePointsEntry);
    },
  },
];
