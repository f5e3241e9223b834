import { ForbiddenError } from '@curbloop/domain/errors.js';
import { verifyAccessToken } from '../services/accounts/accessTokens.js';
import { getSessionUser } from '../services/accounts/sessions.js';

/** Sets `request.claims` from the bearer token. */
export function requireToken(context) {
  return function checkToken(request, response, next) {
    const accessToken = request.headers.authorization?.match(/^Bearer +(.+)$/i)?.[1];
    request.claims = verifyAccessToken(context, accessToken);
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
