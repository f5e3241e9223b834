import { lockUsers } from '../../db/accounts/users.js';
import { listBookingPartyIds } from '../bookings/cancellation.js';
import { listActiveOfferPartyIds } from '../offers/cancellation.js';
import { assertUsersLocked, runWithLockRetry } from '../userLocks.js';
import { lockRequestingUser } from './users.js';

/** The user, and everyone who shares a live offer or an unfinished booking with them. */
async function listAffectedUserIds(context, userId) {
  return [
    userId,
    ...(await listActiveOfferPartyIds(context, userId)),
    ...(await listBookingPartyIds(context, { userId })),
  ];
}

/**
 * Calls `callback(transaction, user)` with the locks that cancelling the user's offer and bookings
 * needs. `user` is the locked row, or undefined if `userId` matches none.
 *
 * @param {string} [users.staffId] The requesting user of a staff action.
 */
export function runWithPartiesLocked(context, { userId, staffId }, callback) {
  return runWithLockRetry(context, async (transaction) => {
    const lockedIds = await listAffectedUserIds(transaction, userId);
    if (staffId) await lockRequestingUser(transaction, staffId, lockedIds);
    const [user] = await lockUsers(transaction.db, lockedIds);
    assertUsersLocked(await listAffectedUserIds(transaction, userId), lockedIds);
    return callback(transaction, user);
  });
}
