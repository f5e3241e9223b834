import { requireSuccess } from '@curbloop/dev/apiClient.js';
import { verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { submitDemoDriveway } from '@curbloop/dev/server/demo/listings.js';
import { LONG_NAMED_LISTING } from './longNames.js';

/** A verified listing with two photos. `fields` override the body of `PATCH /listings/:id`. */
export async function createLongNamedListing({ server, createUser }, host, fields) {
  const { id } = await submitDemoDriveway(server, host, 2);
  const listing = await requireSuccess(
    host.patch(`/listings/${id}`, { ...LONG_NAMED_LISTING, ...fields }),
  );
  return verifyListing(await createUser({ role: 'admin' }), listing);
}
