import { AuthenticationError, ForbiddenError } from '@curbloop/domain/errors.js';

/**
 * @param {{ requiresAdmin: boolean, rejectsSuspended: boolean }} [accessRule]
 * @throws {AuthenticationError} `session_revoked`
 * @throws {ForbiddenError} `forbidden` or `account_suspended`
 */
export function assertUserAccess(user, { requiresAdmin, rejectsSuspended } = {}) {
  if (user.deletedAt) {
    throw new AuthenticationError('session_revoked', `user ${user.id} is deleted`);
  }
  if (requiresAdmin && user.role !== 'admin') {
    throw new ForbiddenError('forbidden', `role must be admin; received ${user.role}`);
  }
  if (rejectsSuspended && user.suspendedAt) {
    throw new ForbiddenError('account_suspended', `user ${user.id} is suspended`);
  }
}
