import { RuleError, ValidationError } from '@curbloop/domain/errors.js';
import {
  getNextListingStatus,
  isLocationChanged,
  isVerificationRequired,
  MAX_LISTINGS_PER_HOST,
} from '@curbloop/domain/rentals/listings.js';
import { selectLastBookingEnd } from '../../db/bookings/slots.js';
import {
  insertListing,
  markListingSubmitted,
  selectHostListings,
  updateBlockedDates,
  updateListingContent,
  updateListingState,
} from '../../db/listings/listings.js';
import { lockRequestingUser } from '../accounts/users.js';
import { notifyInstructionsChanged } from '../bookings/listingAccess.js';
import { attachPhotos } from '../photos/photos.js';
import { runInTransaction } from '../transaction.js';
import { lockOwnListing } from './access.js';
import { getLocalDate } from './availability.js';
import { eraseListing } from './erasure.js';
import { resolveLocation } from './location.js';
import { syncListingPin } from './publication.js';

function getMinPricePerHourCents({ paymentProcessor, config }) {
  if (!paymentProcessor) return 1;
  const { minChargeCents } = paymentProcessor.getCurrencyRules(config.currency);
  // Points can pay half of a one-hour booking, and the other half must still be chargeable.
  return 2 * minChargeCents;
}

export function getHostTerms(context) {
  return {
    minPricePerHourCents: getMinPricePerHourCents(context),
    commissionPercent: context.config.hostCommissionPercent,
  };
}

function assertChargeablePrice(context, pricePerHourCents) {
  const minPricePerHourCents = getMinPricePerHourCents(context);
  if (pricePerHourCents < minPricePerHourCents) {
    throw new ValidationError(
      `pricePerHourCents: must be at least ${minPricePerHourCents}; received ${pricePerHourCents}`,
    );
  }
}

/** Every booking write locks the host's row, so the answer holds until the transaction ends. */
async function assertNoUnfinishedBookings(transaction, listingId) {
  if (await selectLastBookingEnd(transaction.db, listingId, transaction.clock.now())) {
    throw new RuleError(
      'listing_has_bookings',
      `listing ${listingId} cannot change its address or pin, or be deleted, until its bookings end`,
    );
  }
}

export function createListing(context, user, input) {
  assertChargeablePrice(context, input.pricePerHourCents);
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, user.id);
    const hostListings = await selectHostListings(transaction.db, user.id);
    if (hostListings.length >= MAX_LISTINGS_PER_HOST) {
      throw new RuleError(
        'listing_limit_reached',
        `a host may have at most ${MAX_LISTINGS_PER_HOST} listings`,
      );
    }
    const listing = await insertListing(transaction.db, {
      ...input,
      rules: input.rules ?? '',
      ...(await resolveLocation(transaction, input, hostListings)),
      hostId: user.id,
      currency: context.config.currency,
      createdAt: context.clock.now(),
    });
    await attachPhotos(transaction, {
      userId: user.id,
      entityId: listing.id,
      photoIds: listing.photoIds,
    });
    await syncListingPin(transaction, listing);
    return listing;
  });
}

/** Every edit makes a new revision. Saving a rejected listing resubmits it. */
export function editListing(context, user, listingId, changes) {
  if (changes.pricePerHourCents) assertChargeablePrice(context, changes.pricePerHourCents);
  return runInTransaction(context, async (transaction) => {
    const { db } = transaction;
    const current = await lockOwnListing(transaction, user, listingId);
    let content = { ...current, ...changes };
    if (isLocationChanged(current, content)) {
      await assertNoUnfinishedBookings(transaction, listingId);
      const hostListings = await selectHostListings(db, user.id);
      content = { ...content, ...(await resolveLocation(transaction, content, hostListings)) };
    }
    await attachPhotos(transaction, {
      userId: user.id,
      entityId: listingId,
      photoIds: content.photoIds,
    });

    let listing = await updateListingContent(db, listingId, content);
    if (content.instructions !== current.instructions) {
      await notifyInstructionsChanged(transaction, listingId);
    }
    if (isVerificationRequired(current, content)) {
      listing = await markListingSubmitted(db, listingId, context.clock.now());
    }
    await syncListingPin(transaction, listing);
    return listing;
  });
}

/** A paused listing takes no new bookings and keeps the ones that it has. */
export function setListingPaused(context, user, listingId, isPaused) {
  return runInTransaction(context, async (transaction) => {
    const current = await lockOwnListing(transaction, user, listingId);
    const status = getNextListingStatus(current.status, isPaused ? 'pause' : 'resume');
    const listing = await updateListingState(transaction.db, { ...current, status, isPaused });
    await syncListingPin(transaction, listing);
    return listing;
  });
}

/** Replaces the blocked dates, and drops those that have passed at the listing. */
export function setBlockedDates(context, user, listingId, dates) {
  return runInTransaction(context, async (transaction) => {
    const current = await lockOwnListing(transaction, user, listingId);
    const today = getLocalDate(current, context.clock.now());
    const blockedDates = [...new Set(dates)].filter((date) => date >= today).sort();
    const listing = await updateBlockedDates(transaction.db, listingId, blockedDates);
    await syncListingPin(transaction, listing);
    return listing;
  });
}

export async function deleteListing(context, user, listingId) {
  await runInTransaction(context, async (transaction) => {
    await lockOwnListing(transaction, user, listingId);
    await assertNoUnfinishedBookings(transaction, listingId);
    await eraseListing(transaction, listingId);
  });
}

export async function listHostListings(context, user) {
  return { items: await selectHostListings(context.db, user.id) };
}
