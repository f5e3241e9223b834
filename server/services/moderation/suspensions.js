import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { lockListing, selectHostListings, selectListing } from '../../db/listings/listings.js';
import {
  selectSuspendedListingPage,
  updateListingSuspension,
  updateUserSuspension,
} from '../../db/moderation/suspensions.js';
import { runWithPartiesLocked } from '../accounts/partyLocks.js';
import { cancelFutureBookings } from '../bookings/cancellation.js';
import { publishUserChange } from '../events.js';
import { requireListing } from '../listings/access.js';
import { syncListingPin } from '../listings/publication.js';
import { notifyUser } from '../notifications/notify.js';
import { cancelActiveOffer } from '../offers/cancellation.js';
import { createPage } from '../pagination.js';
import { recordStaffAction } from './auditLog.js';

const NOTICES = {
  user: {
    suspend: {
      title: 'Your account is suspended',
      body: "You can still see the map, but you can't post, accept offers or book.",
    },
    reinstate: { title: 'Your account is active again', body: 'You can post and book as before.' },
  },
  listing: {
    suspend: {
      title: 'Your listing is suspended',
      body: 'Our team took it off the map. Its upcoming bookings were refunded.',
    },
    reinstate: { title: 'Your listing is no longer suspended', body: 'See it in your dashboard.' },
  },
};

async function recordChange(transaction, userId, staffAction) {
  const { targetType, targetId, action } = staffAction;
  await recordStaffAction(transaction, staffAction);
  await notifyUser(transaction, {
    userId,
    type: 'account',
    refId: targetId,
    ...NOTICES[targetType][action],
  });
}

function assertApplicable(action, isSuspended, description) {
  if (action === 'suspend' && isSuspended) {
    throw new RuleError('already_suspended', `${description} is already suspended`);
  }
  if (action === 'reinstate' && !isSuspended) {
    throw new RuleError('not_suspended', `${description} is not suspended`);
  }
}

/** Unpublishes a listing and refunds its future bookings. The caller has locked their parties. */
export async function applyListingSuspension(transaction, listingId, cause) {
  const suspension = { suspendedAt: transaction.clock.now(), cause };
  const listing = await updateListingSuspension(transaction.db, listingId, suspension);
  await syncListingPin(transaction, listing);
  await cancelFutureBookings(transaction, { listingId });
}

async function liftListingSuspension(transaction, listingId) {
  await syncListingPin(transaction, await updateListingSuspension(transaction.db, listingId, null));
}

async function applyUserSuspension(transaction, userId) {
  await cancelActiveOffer(transaction, userId);
  for (const listing of await selectHostListings(transaction.db, userId)) {
    if (!listing.suspendedAt) await applyListingSuspension(transaction, listing.id, 'host');
  }
  await updateUserSuspension(transaction.db, userId, transaction.clock.now());
}

async function liftUserSuspension(transaction, userId) {
  for (const listing of await selectHostListings(transaction.db, userId)) {
    if (listing.suspensionCause === 'host') await liftListingSuspension(transaction, listing.id);
  }
  await updateUserSuspension(transaction.db, userId, null);
}

/**
 * @param {'suspend' | 'reinstate'} change.action
 * @throws {RuleError} `own_account`, `already_suspended` or `not_suspended`
 */
export async function changeUserSuspension(context, staff, userId, { action, note }) {
  const staffId = staff.id;
  if (userId === staffId) throw new RuleError('own_account', 'an admin cannot suspend themselves');

  await runWithPartiesLocked(context, { userId, staffId }, async (transaction, user) => {
    if (!user || user.deletedAt) throw new NotFoundError('user', userId);
    assertApplicable(action, user.suspendedAt !== null, `user ${userId}`);
    if (action === 'suspend') await applyUserSuspension(transaction, userId);
    else await liftUserSuspension(transaction, userId);

    const staffAction = { staffId, action, targetType: 'user', targetId: userId, note };
    await recordChange(transaction, userId, staffAction);
    publishUserChange(transaction, userId, 'me', userId);
  });
}

/**
 * @param {'suspend' | 'reinstate'} change.action
 * @throws {RuleError} `own_listing`, `host_suspended`, `already_suspended` or `not_suspended`
 */
export async function changeListingSuspension(context, staff, listingId, { action, note }) {
  const staffId = staff.id;
  const { hostId } = requireListing(await selectListing(context.db, listingId), listingId);
  if (hostId === staffId) {
    throw new RuleError('own_listing', `listing ${listingId} must be moderated by another admin`);
  }

  await runWithPartiesLocked(context, { userId: hostId, staffId }, async (transaction, host) => {
    const listing = requireListing(await lockListing(transaction.db, listingId), listingId);
    if (action === 'reinstate' && host.suspendedAt) {
      throw new RuleError('host_suspended', `the host of listing ${listingId} is suspended`);
    }
    assertApplicable(action, listing.suspensionCause === 'listing', `listing ${listingId}`);
    if (action === 'suspend') await applyListingSuspension(transaction, listingId, 'listing');
    else await liftListingSuspension(transaction, listingId);

    const staffAction = { staffId, action, targetType: 'listing', targetId: listingId, note };
    await recordChange(transaction, hostId, staffAction);
  });
}

export async function listSuspendedListings(context, pageQuery) {
  return createPage(await selectSuspendedListingPage(context.db, pageQuery), pageQuery.limit);
}
