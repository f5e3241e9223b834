import { lockUsers, updateUserProfile } from '../../db/accounts/users.js';
import { publishUserChange } from '../events.js';
import { runInTransaction } from '../transaction.js';
import { assertUserAccess } from './access.js';

/**
 * Locks the requesting user's row, so that their concurrent writes pass quota checks one at a time
 * and none of them follows the suspension or deletion of their account. Lock users before any other
 * row.
 *
 * @param {string[]} [otherUserIds] Other users whose rows the transaction changes.
 * @returns The current row of the requesting user.
 */
export async function lockRequestingUser(transaction, userId, otherUserIds = []) {
  const [user] = await lockUsers(transaction.db, [userId, ...otherUserIds]);
  assertUserAccess(user, transaction.accessRule);
  return user;
}

export function updateProfile(context, user, changes) {
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, user.id);
    publishUserChange(transaction, user.id, 'me', user.id);
    return { ...user, ...(await updateUserProfile(transaction.db, user.id, changes)) };
  });
}
