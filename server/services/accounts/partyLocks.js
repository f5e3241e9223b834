import { lockUsers } from '../../db/accounts/users.js';
import { listBookingPartyIds } from '../bookings/cancellation.js';
import { listActiveOfferPartyIds } from '../offers/cancellation.js';
import { runInTransaction } from '../transaction.js';

class PartiesChangedError extends Error {}

/** The user, and everyone who shares a live offer or an unfinished booking with them. */
async function listPartyIds(context, userId) {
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
 * @param {string} [users.staffId] Is locked too, because the audit log refers to their row.
 */
export async function runWithPartiesLocked(context, { userId, staffId = userId }, callback) {
  try {
    return await runInTransaction(context, async (transaction) => {
      const lockedIds = [...(await listPartyIds(transaction, userId)), staffId];
      const [user] = await lockUsers(transaction.db, lockedIds);
      const partyIds = await listPartyIds(transaction, userId);
      if (!partyIds.every((id) => lockedIds.includes(id))) throw new PartiesChangedError();
      return callback(transaction, user);
    });
  } catch (error) {
    if (!(error instanceof PartiesChangedError)) throw error;
    // Locking the new party after the others could deadlock, so the rollback released them all.
    return runWithPartiesLocked(context, { userId, staffId }, callback);
  }
}
