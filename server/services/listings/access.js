import { NotFoundError } from '@curbloop/domain/errors.js';
import { lockListing, selectListing } from '../../db/listings/listings.js';
import { lockRequestingUser } from '../accounts/users.js';
import { getDriverAccess } from '../bookings/listingAccess.js';
import { getLocalDate } from './availability.js';

/** @throws {NotFoundError} For a missing or erased listing. */
export function requireListing(listing, listingId) {
  if (!listing || listing.erasedAt) throw new NotFoundError('listing', listingId);
  return listing;
}

/** @throws {NotFoundError} Also for another host's listing. */
export async function lockOwnListing(transaction, user, listingId) {
  await lockRequestingUser(transaction, user.id);
  const listing = requireListing(await lockListing(transaction.db, listingId), listingId);
  if (listing.hostId !== user.id) throw new NotFoundError('listing', listingId);
  return listing;
}

/** An unpublished listing exists only for its host, staff and a driver who has paid for it. */
export async function getListingForViewer(context, user, listingId) {
  const row = requireListing(await selectListing(context.db, listingId), listingId);
  const listing = { ...row, localDate: getLocalDate(row, context.clock.now()) };
  const access = {
    isOwn: listing.hostId === user.id,
    isStaff: user.role === 'admin' && !user.suspendedAt,
  };
  if (access.isOwn || access.isStaff) return { listing, access };

  const driverAccess = await getDriverAccess(context, user.id, listingId);
  if (!listing.isPublished && !driverAccess.canSeeAddress) {
    throw new NotFoundError('listing', listingId);
  }
  return { listing, access: { ...access, ...driverAccess } };
}
