import { RuleError } from '@curbloop/domain/errors.js';
import { isSeekerAtSpot } from '@curbloop/domain/offers/handoff.js';
import { assertOfferAccepted } from '@curbloop/domain/offers/lifecycle.js';
import { ARRIVAL_RADIUS_METERS } from '@curbloop/domain/offers/limits.js';
import { updateConfirmationRequest } from '../../db/offers/offers.js';
import { runAsParty } from './locking.js';
import { HANDOFF_NOTICES, notifyParty, publishOfferChange } from './notices.js';
import { endOffer } from './settlement.js';
import { loadOfferView } from './visibility.js';

function canComplete(offer, role, now, { position, distanceConfirmed }) {
  if (role === 'seeker') return distanceConfirmed || isSeekerAtSpot(offer, now, position);
  // A seeker who found the spot gone is standing next to it, so their position proves no handoff.
  return !offer.spotGoneAt && isSeekerAtSpot(offer, now);
}

async function requestConfirmation(transaction, offer) {
  if (offer.confirmationRequestedAt) return;
  await updateConfirmationRequest(transaction.db, offer.id, transaction.clock.now());
  await notifyParty(transaction, offer, 'seeker', HANDOFF_NOTICES.confirmationRequested);
  publishOfferChange(transaction, offer);
}

/** @throws {RuleError} `confirmation_required`. For the leaver, the seeker has then been asked. */
export async function completeOffer(context, user, offerId, input) {
  const view = await runAsParty(context, user, offerId, async (transaction, offer, role) => {
    assertOfferAccepted(offer);
    if (!canComplete(offer, role, context.clock.now(), input)) {
      if (role === 'leaver') await requestConfirmation(transaction, offer);
      return null;
    }
    const completedOffer = await endOffer(transaction, offer, 'complete', user.id);
    return loadOfferView(transaction, user, completedOffer);
  });
  if (view) return view;

  // Thrown after the transaction, so that the request for confirmation is not rolled back.
  throw new RuleError(
    'confirmation_required',
    `the seeker must send a position within ${ARRIVAL_RADIUS_METERS} m or distanceConfirmed: true`,
  );
}
