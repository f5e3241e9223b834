import { RuleError } from '@curbloop/domain/errors.js';
import { calculateDistanceMeters, createBboxAround } from '@curbloop/domain/map/geometry.js';
import {
  DUPLICATE_RADIUS_METERS,
  getNextListingStatus,
} from '@curbloop/domain/rentals/listings.js';
import {
  lockListing,
  selectListing,
  selectListingsInBbox,
  selectVerificationPage,
  updateListingState,
} from '../../db/listings/listings.js';
import { lockRequestingUser } from '../accounts/users.js';
import { recordStaffAction } from '../moderation/auditLog.js';
import { notifyUser } from '../notifications/notify.js';
import { createPage } from '../pagination.js';
import { awardPoints } from '../points.js';
import { runInTransaction } from '../transaction.js';
import { requireListing } from './access.js';
import { geocodeListingAddress } from './location.js';
import { syncListingPin } from './publication.js';

const MAX_NEARBY_LISTINGS = 10;

async function findNearbyListings(context, listing) {
  const bbox = createBboxAround(listing, DUPLICATE_RADIUS_METERS);
  return (await selectListingsInBbox(context.db, bbox))
    .map((other) => ({ ...other, distanceMeters: calculateDistanceMeters(listing, other) }))
    .filter((other) => other.id !== listing.id && other.distanceMeters <= DUPLICATE_RADIUS_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .slice(0, MAX_NEARBY_LISTINGS);
}

export async function listVerificationQueue(context, pageQuery) {
  const page = createPage(await selectVerificationPage(context.db, pageQuery), pageQuery.limit);
  const items = [];
  // One listing at a time, so that a page does not take every connection of the pool.
  for (const listing of page.items) {
    items.push({
      listing,
      geocodedAddress: await geocodeListingAddress(context, listing),
      nearbyListings: await findNearbyListings(context, listing),
    });
  }
  return { ...page, items };
}

/** @throws {RuleError} `own_listing` or `stale_revision` */
async function lockListingForReview(transaction, staff, listingId, revision) {
  const { hostId } = requireListing(await selectListing(transaction.db, listingId), listingId);
  if (hostId === staff.id) {
    throw new RuleError('own_listing', `listing ${listingId} must be reviewed by another admin`);
  }
  await lockRequestingUser(transaction, staff.id, [hostId]);
  const listing = requireListing(await lockListing(transaction.db, listingId), listingId);
  if (listing.revision !== revision) {
    throw new RuleError(
      'stale_revision',
      `revision must be ${listing.revision}; received ${revision}`,
    );
  }
  return listing;
}

async function saveReview(transaction, staff, { action, reviewedListing, title, body }) {
  const listing = await updateListingState(transaction.db, reviewedListing);
  await syncListingPin(transaction, listing);
  await recordStaffAction(transaction, {
    staffId: staff.id,
    action,
    targetType: 'listing',
    targetId: listing.id,
    note: listing.rejectionReason,
  });
  await notifyUser(transaction, {
    userId: listing.hostId,
    type: 'hosting',
    refId: listing.id,
    title,
    body,
  });
  return listing;
}

function describeBookability({ suspendedAt, isPaused }) {
  if (suspendedAt) return 'It stays hidden while it is suspended.';
  return isPaused ? 'Resume it to take bookings.' : 'Drivers can book it now.';
}

export function verifyListing(context, staff, listingId, { revision }) {
  return runInTransaction(context, async (transaction) => {
    const listing = await lockListingForReview(transaction, staff, listingId, revision);
    const status = getNextListingStatus(listing.status, 'verify');
    const sentences = [describeBookability(listing)];
    if (!listing.firstVerifiedAt) {
      const award = { userId: listing.hostId, reason: 'listing_verified', refId: listingId };
      sentences.push(`You earned ${await awardPoints(transaction, award)} points.`);
    }
    return saveReview(transaction, staff, {
      action: 'verify',
      reviewedListing: {
        ...listing,
        status: listing.isPaused ? getNextListingStatus(status, 'pause') : status,
        firstVerifiedAt: listing.firstVerifiedAt ?? context.clock.now(),
      },
      title: 'Your listing is verified',
      body: sentences.join(' '),
    });
  });
}

export function rejectListing(context, staff, listingId, { revision, reason }) {
  return runInTransaction(context, async (transaction) => {
    const listing = await lockListingForReview(transaction, staff, listingId, revision);
    const status = getNextListingStatus(listing.status, 'reject');
    return saveReview(transaction, staff, {
      action: 'reject',
      reviewedListing: { ...listing, status, rejectionReason: reason },
      title: 'Your listing needs changes',
      body: 'See what to change, then submit it again.',
    });
  });
}
