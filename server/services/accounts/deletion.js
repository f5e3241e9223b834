import {
  DELETED_DISPLAY_NAME,
  SUSPENDED_LOGIN_RETENTION_MS,
} from '@curbloop/domain/accountDeletion.js';
import { getOfferRole, isOfferOverdue } from '@curbloop/domain/offers/lifecycle.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import {
  deleteIdentityDeletion,
  eraseAccountRows,
  insertIdentityDeletion,
  lockAccountDeletion,
  markUserDeleted,
  selectDueIdentityDeletion,
  selectOwnedRecordCounts,
  selectUserSessions,
} from '../../db/accounts/deletion.js';
import { insertSuspendedLogin } from '../../db/accounts/suspendedLogins.js';
import { lockUsers } from '../../db/accounts/users.js';
import { selectLastBookingEnd } from '../../db/bookings/slots.js';
import { selectHostListings, updateListingState } from '../../db/listings/listings.js';
import { deleteReportOutcomes } from '../../db/map/reportOutcomes.js';
import { selectActiveOffer } from '../../db/offers/offers.js';
import { eraseBookingData, getBookingDeletionImpact } from '../bookings/erasure.js';
import { eraseCommunityData } from '../community/erasure.js';
import { enqueueJob } from '../jobQueue.js';
import { eraseListing } from '../listings/erasure.js';
import { syncListingPin } from '../listings/publication.js';
import { eraseNotificationData } from '../notifications/erasure.js';
import { eraseOfferData } from '../offers/erasure.js';
import { syncPayoutAccount } from '../payments/payoutAccounts.js';
import { releaseUnattachedPhotos } from '../photos/photos.js';
import { runInTransaction } from '../transaction.js';
import { runWithPartiesLocked } from './partyLocks.js';
import { revokeSession } from './sessions.js';

export async function getDeletionImpact(context, user) {
  // A host returns here from payout setup, whose webhook can be late.
  await syncPayoutAccount(context, user.id);
  const now = context.clock.now();
  const offer = await selectActiveOffer(context.db, user.id);
  return {
    points: user.points,
    activeOfferRole: offer && !isOfferOverdue(offer, now) ? getOfferRole(offer, user.id) : null,
    ...(await selectOwnedRecordCounts(context.db, user.id, now)),
    ...(await getBookingDeletionImpact(context, user.id)),
  };
}

/** A parked guest still needs the address and instructions, so their listing waits for the end. */
async function eraseUnbookedListings(transaction, hostId) {
  const { db } = transaction;
  for (const listing of await selectHostListings(db, hostId)) {
    const runAt = await selectLastBookingEnd(db, listing.id, transaction.clock.now());
    if (runAt) {
      const pausedListing = { ...listing, status: 'paused', isPaused: true };
      await syncListingPin(transaction, await updateListingState(db, pausedListing));
      await enqueueJob(transaction, 'eraseRemainingListings', { hostId }, { runAt });
    } else {
      await eraseListing(transaction, listing.id);
    }
  }
}

export async function eraseRemainingListings(context, hostId) {
  await runInTransaction(context, async (transaction) => {
    await lockAccountDeletion(transaction.db);
    await lockUsers(transaction.db, [hostId]);
    await eraseUnbookedListings(transaction, hostId);
    // A flag or a dispute since the deletion can have copied text from the listing.
    await eraseAccountRows(transaction.db, hostId);
  });
}

async function closeAccount(transaction, user) {
  const { db } = transaction;
  const deletedAt = transaction.clock.now();
  await markUserDeleted(db, user.id, { displayName: DELETED_DISPLAY_NAME, deletedAt });
  if (user.suspendedAt) {
    const expiresAt = addMilliseconds(deletedAt, SUSPENDED_LOGIN_RETENTION_MS);
    await insertSuspendedLogin(db, { loginHash: user.loginHash, expiresAt });
  }
  for (const { id } of await selectUserSessions(db, user.id)) await revokeSession(transaction, id);
  await insertIdentityDeletion(db, user);
  await enqueueJob(transaction, 'deleteIdentity', { userId: user.id });
}

async function erasePersonalData(transaction, userId) {
  await eraseOfferData(transaction, userId);
  await eraseBookingData(transaction, userId);
  await eraseUnbookedListings(transaction, userId);
  await releaseUnattachedPhotos(transaction, userId);
  await eraseCommunityData(transaction, userId);
  await deleteReportOutcomes(transaction.db, userId);
  await eraseAccountRows(transaction.db, userId);
  // Last, because the cancellations above notify the user too.
  await eraseNotificationData(transaction, userId);
}

/** One transaction, so that a failure leaves the account whole. Jobs make the outside calls. */
export async function deleteAccount(context, userId) {
  await runInTransaction(context, async (outerTransaction) => {
    await lockAccountDeletion(outerTransaction.db);
    await runWithPartiesLocked(outerTransaction, { userId }, async (transaction, user) => {
      if (user.deletedAt) return;
      await closeAccount(transaction, user);
      await erasePersonalData(transaction, userId);
    });
  });
}

/** Throws while the identity provider is unavailable, so that its job is retried. */
export async function deleteIdentity(context, userId) {
  const deletion = await selectDueIdentityDeletion(context.db, userId);
  if (deletion) await context.identity.deleteUser(deletion.authSubject);
  await runInTransaction(context, (transaction) => deleteIdentityDeletion(transaction.db, userId));
}
