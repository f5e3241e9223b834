import { mapQuerySchema, mapSchema } from '@curbloop/domain/map/layers.js';
import { serializeViewport } from '../../serializers/map.js';
import { readViewport } from '../../services/map/viewport.js';

export const viewportRoutes = [
  {
    method: 'get',
    path: '/map',
    summary: 'Get the zones, pins and clusters of a viewport',
    access: 'token',
    query: mapQuerySchema,
    response: mapSchema,
    async handle(context, { claims, query }) {
      return serializeViewport(await readViewport(context, claims.userId, query.bbox));
    },
    sendResult: (response, body) => response.type('json').end(body),
  },
];
