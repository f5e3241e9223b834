import { ForbiddenError } from '@curbloop/domain/errors.js';
import { LRUCache } from 'lru-cache';
import { verifyAccessToken } from '../services/accounts/accessTokens.js';
import { getSessionUser } from '../services/accounts/sessions.js';

const MAX_CACHED_TOKENS = 20_000;

/** Sets `request.claims` from the bearer token, whose signature is checked on its first use. */
export function requireToken(context) {
  const claimsByHeader = new LRUCache({ max: MAX_CACHED_TOKENS });

  return function checkToken(request, response, next) {
    const { authorization = '' } = request.headers;
    let claims = claimsByHeader.get(authorization);
    if (!claims || claims.expiresAtMs <= context.clock.now().getTime()) {
      claims = verifyAccessToken(context, authorization.match(/^Bearer +(.+)$/i)?.[1]);
      claimsByHeader.set(authorization, claims);
    }
    request.claims = claims;
    next();
  };
}

/** Sets `request.user` from the database, so that role, suspension and deletion apply at once. */
export function requireUser(context, { access, method, allowsSuspended }) {
  const rejectsSuspended = access === 'admin' || (method !== 'get' && !allowsSuspended);

  return async function checkUser(request, response, next) {
    const user = await getSessionUser(context, request.claims.sessionId);
    if (access === 'admin' && user.role !== 'admin') {
      throw new ForbiddenError('forbidden', `role must be admin; received ${user.role}`);
    }
    if (rejectsSuspended && user.suspendedAt) {
      throw new ForbiddenError('account_suspended', `user ${user.id} is suspended`);
    }
    request.user = user;
    next();
  };
}
