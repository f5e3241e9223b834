import { markListingErased } from '../../db/listings/listings.js';
import { releasePhotos } from '../photos/photos.js';
import { syncListingPin } from './publication.js';

// Past bookings still show a title.
const ERASED_TITLE = 'Removed listing';

/** Removes a listing's personal data, photos and pin. The caller has dealt with its bookings. */
export async function eraseListing(transaction, listingId) {
  const listing = await markListingErased(transaction.db, listingId, {
    title: ERASED_TITLE,
    erasedAt: transaction.clock.now(),
  });
  await releasePhotos(transaction, listingId);
  await syncListingPin(transaction, listing);
}
