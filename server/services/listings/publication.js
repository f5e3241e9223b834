import { serializeListingPin } from '../../serializers/listings.js';
import { publishUserChange } from '../events.js';
import { removeMapPin, saveMapPin } from '../map/mapPins.js';

/** Brings the map and the host's phones up to date with a listing row that the caller changed. */
export async function syncListingPin(transaction, listing) {
  if (listing.isPublished) await saveMapPin(transaction, 'listings', serializeListingPin(listing));
  else await removeMapPin(transaction, listing.id);
  publishUserChange(transaction, listing.hostId, 'listings', listing.id);
}
