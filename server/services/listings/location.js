import { extractStreetName } from '@curbloop/domain/rentals/listingAddress.js';
import { chooseApproximatePosition } from '@curbloop/domain/rentals/listingPosition.js';
// The default data set merges zones that agree since 1970, and calls Utrecht Europe/Brussels.
import { find as findTimeZones } from 'geo-tz/all';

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
    streetName: extractStreetName(address),
    approximateLat: approximatePosition.lat,
    approximateLng: approximatePosition.lng,
    timeZone: findTimeZones(lat, lng)[0],
  };
}
