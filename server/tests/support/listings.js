import { submitListing, verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { createTestUser } from './testServer.js';

/** A new host's listing at a unique position. `fields` override the body of `POST /listings`. */
export async function createPendingListing(fields) {
  const host = await createTestUser();
  return { host, listing: await submitListing(host, { ...createUniquePosition(), ...fields }) };
}

export async function createVerifiedListing(fields) {
  const { host, listing } = await createPendingListing(fields);
  const admin = await createTestUser({ role: 'admin' });
  return { host, admin, listing: await verifyListing(admin, listing) };
}
