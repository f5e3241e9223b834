import { postOffer, postOfferAction } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { createTestUser } from './testServer.js';

export function createSeeker(initialPoints = 25) {
  return createTestUser({ initialPoints });
}

/** Resolves to `{ offer, leaver, spot }`. A new leaver has 0 points. */
export async function createOpenOffer({ leaver, ...fields } = {}) {
  leaver ??= await createTestUser();
  const offer = await postOffer(leaver, { ...createUniquePosition(), ...fields });
  return { offer, leaver, spot: { lat: offer.lat, lng: offer.lng } };
}

/** Resolves to `{ offer, leaver, seeker, spot }`. A new seeker had 25 points before accepting. */
export async function createAcceptedOffer({ seeker, ...fields } = {}) {
  seeker ??= await createSeeker();
  const fixture = await createOpenOffer(fields);
  return { ...fixture, seeker, offer: await postOfferAction(seeker, fixture.offer, 'accept') };
}

export async function createCompletedOffer(fields) {
  const fixture = await createAcceptedOffer(fields);
  const body = { position: fixture.spot };
  return {
    ...fixture,
    offer: await postOfferAction(fixture.seeker, fixture.offer, 'complete', body),
  };
}
