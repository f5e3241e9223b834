import {
  createSessionSchema,
  refreshSessionSchema,
  refreshTokenSchema,
  sessionSchema,
} from '@curbloop/domain/accounts.js';
import { serializeSession } from '../../serializers/users.js';
import { endSession, refreshSession, signInWithCode } from '../../services/accounts/sessions.js';

export const sessionRoutes = [
  {
    method: 'post',
    path: '/auth/session',
    summary: 'Sign in with an OpenID Connect authorization code',
    access: 'public',
    body: createSessionSchema,
    response: sessionSchema,
    async handle(context, { body }) {
      return serializeSession(await signInWithCode(context, body));
    },
  },
  {
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for a new token pair',
    access: 'public',
    body: refreshSessionSchema,
    response: sessionSchema,
    async handle(context, { body }) {
      return serializeSession(await refreshSession(context, body));
    },
  },
  {
    method: 'delete',
    path: '/auth/session',
    summary: 'Sign out',
    access: 'public',
    body: refreshTokenSchema,
    status: 204,
    handle: (context, { body }) => endSession(context, body.refreshToken),
  },
];
