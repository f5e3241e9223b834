import { LRUCache } from 'lru-cache';
import { assertUserAccess } from '../services/accounts/access.js';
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

/** The parameter of `assertUserAccess` for a route. */
export function getAccessRule({ access, method, allowsSuspended }) {
  const requiresAdmin = access === 'admin';
  return {
    requiresAdmin,
    rejectsSuspended: requiresAdmin || (method !== 'get' && !allowsSuspended),
  };
}

/** Sets `request.user` from the database, so that role, suspension and deletion apply at once. */
export function requireUser(context, route) {
  return async function checkUser(request, response, next) {
    const user = await getSessionUser(context, request.claims.sessionId);
    assertUserAccess(user, getAccessRule(route));
    request.user = user;
    next();
  };
}
