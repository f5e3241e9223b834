import { coordinatesSchema } from '@curbloop/domain/schemas.js';
import * as z from 'zod';
import { checkHealth, getClientConfig } from '../services/system.js';

export const systemRoutes = [
  {
    method: 'get',
    path: '/health',
    summary: 'Check that the server can serve every route',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
    handle: (context) => checkHealth(context),
  },
  {
    method: 'get',
    path: '/config',
    summary: 'Get the settings that a client needs before sign-in',
    access: 'public',
    response: z.object({
      signIn: z.object({ clientId: z.string(), authorizationEndpoint: z.url() }),
      currency: z.string(),
      mapCenter: coordinatesSchema,
      paymentsEnabled: z.boolean(),
      switchOffersEnabled: z.boolean(),
    }),
    handle: (context, { request }) => getClientConfig(context, context.getPublicUrl(request)),
  },
];
