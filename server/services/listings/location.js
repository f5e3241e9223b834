import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { extractStreetName } from '@curbloop/domain/rentals/listingAddress.js';
import { chooseApproximatePosition } from '@curbloop/domain/rentals/listingPosition.js';
// The default data set merges zones that agree since 1970, and calls Utrecht Europe/Brussels.
import { find as findTimeZones } from 'geo-tz/all';
import { searchMap } from '../mapData/geocoding/search.js';

const MAX_STREET_MATCH_METERS = 300;

/** The best match for a listing's address, with its distance from the pin, or null. */
export async function geocodeListingAddress(context, { address, lat, lng }) {
  const [match] = await searchMap(context, { query: address, biasPosition: { lat, lng } });
  return match ? { ...match, distanceMeters: calculateDistanceMeters(match, { lat, lng }) } : null;
}

/** Prefers the map's name for the street, because that cannot hold anything that the host typed. */
async function findStreetName(context, listing) {
  const match = await geocodeListingAddress(context, listing);
  const isSameStreet =
    match?.street &&
    (match.distanceMeters <= MAX_STREET_MATCH_METERS || listing.address.includes(match.street));
  return isSameStreet ? match.street : extractStreetName(listing.address);
}

/**
 * The columns that follow from a listing's address and pin.
 *
 * @param {object[]} hostListings The host's current listing rows.
 */
export async function resolveLocation(context, { address, lat, lng }, hostListings) {
  const approximatePosition = chooseApproximatePosition(
    { lat, lng },
    hostListings.map((listing) => ({ lat: listing.approximateLat, lng: listing.approximateLng })),
  );
  return {
    streetName: await findStreetName(context, { address, lat, lng }),
    approximateLat: approximatePosition.lat,
    approximateLng: approximatePosition.lng,
    timeZone: findTimeZones(lat, lng)[0],
  };
}
