/** A listing as anyone may see it. */
export function serializePublicListing(listing) {
  return {
    id: listing.id,
    title: listing.title,
    streetName: listing.streetName,
    lat: listing.approximateLat,
    lng: listing.approximateLng,
    isApproximate: true,
    photoIds: listing.photoIds,
    pricePerHourCents: listing.pricePerHourCents,
    currency: listing.currency,
    rules: listing.rules,
    availability: listing.availability,
    timeZone: listing.timeZone,
    status: listing.status,
  };
}

export function serializeListingPin(listing) {
  const { id, lat, lng, title, streetName, pricePerHourCents, currency, photoIds } =
    serializePublicListing(listing);
  return { id, lat, lng, title, streetName, pricePerHourCents, currency, photoId: photoIds[0] };
}

function serializeExactLocation({ address, lat, lng }) {
  return { address, lat, lng, isApproximate: false };
}

/** A listing as its host and staff see it. */
export function serializeHostListing(listing) {
  return {
    ...serializePublicListing(listing),
    ...serializeExactLocation(listing),
    hostId: listing.hostId,
    instructions: listing.instructions,
    blockedDates: listing.blockedDates,
    revision: listing.revision,
    rejectionReason: listing.rejectionReason,
    isSuspended: listing.suspendedAt !== null,
    createdAt: listing.createdAt,
    submittedAt: listing.submittedAt,
  };
}

/** @param {object} access What `getListingForViewer` returns with the listing. */
export function serializeListing(listing, { isOwn, isStaff, canSeeAddress, canSeeInstructions }) {
  const { localDate } = listing;
  if (isOwn || isStaff) return { ...serializeHostListing(listing), isOwn, localDate };
  return {
    ...serializePublicListing(listing),
    ...(canSeeAddress && serializeExactLocation(listing)),
    ...(canSeeInstructions && { instructions: listing.instructions }),
    isOwn,
    localDate,
  };
}

export function serializeVerificationItem({ listing, geocodedAddress, nearbyListings }) {
  return {
    ...serializeHostListing(listing),
    hostDisplayName: listing.hostDisplayName,
    wasVerified: listing.firstVerifiedAt !== null,
    geocodedAddress: geocodedAddress && {
      label: geocodedAddress.label,
      lat: geocodedAddress.lat,
      lng: geocodedAddress.lng,
      isHouseNumberMissing: geocodedAddress.type !== 'address',
      distanceMeters: Math.round(geocodedAddress.distanceMeters),
    },
    nearbyListings: nearbyListings.map(({ id, title, address, lat, lng, status, ...neighbor }) => ({
      id,
      title,
      address,
      lat,
      lng,
      status,
      isSameHost: neighbor.hostId === listing.hostId,
      distanceMeters: Math.round(neighbor.distanceMeters),
    })),
  };
}
