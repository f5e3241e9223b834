import { toBoxParameters } from '../geometry.js';

const CONTENT_COLUMNS = `title, street_name, rules, approximate_lat, approximate_lng, photo_ids,
  price_per_hour_cents, time_zone, availability, address, lat, lng, instructions`;
const CONTENT_PARAMETERS = '$1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13';

function toContentValues(listing) {
  return [
    listing.title,
    listing.streetName,
    listing.rules,
    listing.approximateLat,
    listing.approximateLng,
    listing.photoIds,
    listing.pricePerHourCents,
    listing.timeZone,
    listing.availability,
    listing.address,
    listing.lat,
    listing.lng,
    listing.instructions,
  ];
}

export function insertListing(db, listing) {
  return db.queryRow(
    `INSERT INTO listings (${CONTENT_COLUMNS}, host_id, currency, created_at, submitted_at, status)
     VALUES (${CONTENT_PARAMETERS}, $14, $15, $16, $16, 'pending_verification')
     RETURNING *`,
    [...toContentValues(listing), listing.hostId, listing.currency, listing.createdAt],
  );
}

/** Includes an erased listing. */
export function selectListing(db, listingId) {
  return db.queryRow('SELECT * FROM listings WHERE id = $1', [listingId]);
}

export function lockListing(db, listingId) {
  return db.queryRow('SELECT * FROM listings WHERE id = $1 FOR NO KEY UPDATE', [listingId]);
}

/** Newest first, without the erased ones. */
export function selectHostListings(db, hostId) {
  return db.queryRows(
    'SELECT * FROM listings WHERE host_id = $1 AND erased_at IS NULL ORDER BY created_at DESC, id',
    [hostId],
  );
}

export function updateListingContent(db, listingId, content) {
  return db.queryRow(
    `UPDATE listings SET (${CONTENT_COLUMNS}) = (${CONTENT_PARAMETERS}), revision = revision + 1
     WHERE id = $14
     RETURNING *`,
    [...toContentValues(content), listingId],
  );
}

export function markListingSubmitted(db, listingId, submittedAt) {
  return db.queryRow(
    `UPDATE listings
     SET status = 'pending_verification', rejection_reason = NULL, submitted_at = $2,
       sequence = DEFAULT
     WHERE id = $1
     RETURNING *`,
    [listingId, submittedAt],
  );
}

export function updateListingState(db, { id, status, isPaused, rejectionReason, firstVerifiedAt }) {
  return db.queryRow(
    `UPDATE listings SET status = $2, is_paused = $3, rejection_reason = $4, first_verified_at = $5
     WHERE id = $1
     RETURNING *`,
    [id, status, isPaused, rejectionReason, firstVerifiedAt],
  );
}

export function updateBlockedDates(db, listingId, blockedDates) {
  return db.queryRow('UPDATE listings SET blocked_dates = $2 WHERE id = $1 RETURNING *', [
    listingId,
    blockedDates,
  ]);
}

export function markListingErased(db, listingId, { title, erasedAt }) {
  return db.queryRow(
    `UPDATE listings
     SET title = $2, erased_at = coalesce(erased_at, $3), status = 'paused', is_paused = true,
       street_name = '', rules = '', photo_ids = '{}', blocked_dates = '{}', address = NULL,
       lat = NULL, lng = NULL, approximate_lat = NULL, approximate_lng = NULL, instructions = NULL,
       rejection_reason = NULL
     WHERE id = $1
     RETURNING *`,
    [listingId, title, erasedAt],
  );
}

/** Oldest submission first, with one row beyond `limit` for `createPage`. */
export function selectVerificationPage(db, { cursor = 0, limit }) {
  return db.queryRows(
    `SELECT listings.*, users.display_name AS host_display_name
     FROM listings JOIN users ON users.id = listings.host_id
     WHERE status = 'pending_verification' AND sequence > $1
     ORDER BY sequence
     LIMIT $2 + 1`,
    [cursor, limit],
  );
}

/** Filters by the exact pin, so the result is for staff only. */
export function selectListingsInBbox(db, bbox) {
  return db.queryRows(
    'SELECT * FROM listings WHERE point(lng, lat) <@ $1::box OR point(lng, lat) <@ $2::box',
    toBoxParameters(bbox),
  );
}
