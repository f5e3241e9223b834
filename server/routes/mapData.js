import { mapQuerySchema } from '@curbloop/domain/map/layers.js';
import {
  geocodeQuerySchema,
  geocodeResultSchema,
  reverseGeocodeQuerySchema,
} from '@curbloop/domain/mapData/geocoding.js';
import { publicLotSchema, streetSchema } from '@curbloop/domain/mapData/layers.js';
import { routeQuerySchema, routeSchema } from '@curbloop/domain/mapData/routes.js';
import { createListSchema } from '@curbloop/domain/schemas.js';
import { serializeList } from '../serializers/lists.js';
import {
  serializeGeocodeResult,
  serializePublicLot,
  serializeStreet,
} from '../serializers/mapData.js';
import { describePosition } from '../services/mapData/geocoding/reverse.js';
import { searchMap } from '../services/mapData/geocoding/search.js';
import { listPublicLots, listStreets } from '../services/mapData/layers.js';

export const mapDataRoutes = [
  {
    method: 'get',
    path: '/routes',
    summary: 'Plan a driving or walking route',
    access: 'token',
    query: routeQuerySchema,
    response: routeSchema,
    isLongRunning: true,
    handle: (context, { query }) => context.routePlanner.planRoute(query),
  },
  {
    method: 'get',
    path: '/geocode',
    summary: 'Search for an address, a street or a place',
    access: 'token',
    query: geocodeQuerySchema,
    response: createListSchema(geocodeResultSchema),
    async handle(context, { query }) {
      return serializeList({ items: await searchMap(context, query) }, serializeGeocodeResult);
    },
  },
  {
    method: 'get',
    path: '/geocode/reverse',
    summary: 'Get the address or street at a position, as a list of at most one',
    access: 'token',
    query: reverseGeocodeQuerySchema,
    response: createListSchema(geocodeResultSchema),
    async handle(context, { query }) {
      const result = await describePosition(context, query.position);
      return serializeList({ items: result ? [result] : [] }, serializeGeocodeResult);
    },
  },
  {
    method: 'get',
    path: '/streets',
    summary: 'List the street lines of a viewport',
    access: 'public',
    query: mapQuerySchema,
    response: createListSchema(streetSchema),
    async handle(context, { query }) {
      return serializeList({ items: await listStreets(context, query.bbox) }, serializeStreet);
    },
  },
  {
    method: 'get',
    path: '/public-lots',
    summary: 'List the public car parks of a viewport',
    access: 'token',
    query: mapQuerySchema,
    response: createListSchema(publicLotSchema),
    async handle(context, { query }) {
      return serializeList(
        { items: await listPublicLots(context, query.bbox) },
        serializePublicLot,
      );
    },
  },
];
