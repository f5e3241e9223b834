import { ESCROW_POINTS } from '@curbloop/domain/offers/limits.js';
import { serializePublicListing } from './listings.js';

// Options are built from public forms before any time is measured, so neither a time nor a rank can
// depend on the exact position of an offer or a listing.

export function serializeReportOption({ id, lat, lng, spaces, createdAt, expiresAt }) {
  return { type: 'report', id, lat, lng, costCents: 0, evidenceAt: createdAt, spaces, expiresAt };
}

export function serializeOfferOption(
  { id, lat, lng, leaveAt, expiresAt },
  { now, hasEnoughPoints },
) {
  return {
    type: 'offer',
    id,
    lat,
    lng,
    costCents: 0,
    evidenceAt: now,
    costPoints: ESCROW_POINTS,
    hasEnoughPoints,
    leaveAt,
    expiresAt,
  };
}

export function serializeListingOption({ listing, amountCents }, now) {
  const { id, lat, lng, title, streetName, currency } = serializePublicListing(listing);
  return {
    type: 'listing',
    id,
    lat,
    lng,
    street: streetName,
    costCents: amountCents,
    evidenceAt: now,
    name: title,
    currency,
  };
}

export function serializeLotOption({ id, lat, lng, street, name, hasFee, capacity }) {
  return {
    type: 'public_lot',
    id,
    lat,
    lng,
    street,
    costCents: hasFee === false ? 0 : null,
    evidenceAt: null,
    name,
    hasFee,
    capacity,
  };
}
