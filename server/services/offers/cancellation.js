import { isOfferActive, listPartyIds } from '@curbloop/domain/offers/lifecycle.js';
import { selectActiveOffer } from '../../db/offers/offers.js';
import { runAsParty } from './locking.js';
import { endOffer, expireIfOverdue } from './settlement.js';
import { loadOfferView } from './visibility.js';

function cancelAsParty(transaction, offer, userId) {
  const event = offer.leaverId === userId ? 'cancelAsLeaver' : 'cancelAsSeeker';
  return endOffer(transaction, offer, event, userId);
}

export function cancelOffer(context, user, offerId) {
  return runAsParty(context, user, offerId, async (transaction, offer) => {
    const cancelledOffer = await cancelAsParty(transaction, offer, user.id);
    return loadOfferView(transaction, user, cancelledOffer);
  });
}

/** The users to lock before `cancelActiveOffer`. */
export async function listActiveOfferPartyIds(context, userId) {
  const offer = await selectActiveOffer(context.db, userId);
  return offer ? listPartyIds(offer) : [];
}

/** Cancels the user's open or accepted offer, if any, as if they had cancelled it themselves. */
export async function cancelActiveOffer(transaction, userId) {
  const storedOffer = await selectActiveOffer(transaction.db, userId);
  if (!storedOffer) return;
  const offer = await expireIfOverdue(transaction, storedOffer);
  if (isOfferActive(offer)) await cancelAsParty(transaction, offer, userId);
}
