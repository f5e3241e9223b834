import { NotFoundError } from '@curbloop/domain/errors.js';
import { getOfferRole, isOfferActive } from '@curbloop/domain/offers/lifecycle.js';
import { selectExcludedUserIds } from '../../db/offers/blocks.js';
import { selectMessages } from '../../db/offers/messages.js';
import { selectActiveOffer } from '../../db/offers/offers.js';
import { selectRating } from '../../db/offers/ratings.js';
import { serializeOfferPin } from '../../serializers/offers.js';
import { saveMapPin } from '../map/mapPins.js';
import { getRatingSummary } from './ratings.js';
import { loadSettledOffer } from './settlement.js';

/** A party always sees their offer, so that a block or a settings change cannot strand a handoff. */
export async function canViewOffer(context, user, offer) {
  if (!offer) return false;
  if (getOfferRole(offer, user.id)) return true;
  if (!context.config.switchOffersEnabled) return false;
  return !(await selectExcludedUserIds(context.db, user.id)).includes(offer.leaverId);
}

export async function saveOfferPin(transaction, offer) {
  const excludedUserIds = await selectExcludedUserIds(transaction.db, offer.leaverId);
  await saveMapPin(transaction, 'offers', serializeOfferPin(offer), { excludedUserIds });
}

/** The input of `serializeOffer`: the offer, with the related records that `user` may see. */
export async function loadOfferView(context, user, offer) {
  const role = getOfferRole(offer, user.id);
  const leaverRating = await getRatingSummary(context, offer.leaverId);
  if (!role) return { offer, role, leaverRating };

  const messages = await selectMessages(context.db, offer.id);
  const ownRating = await selectRating(context.db, user.id, offer.id);
  return { offer, role, leaverRating, messages, ownRating };
}

export async function getOffer(context, user, offerId) {
  const offer = await loadSettledOffer(context, offerId);
  if (!(await canViewOffer(context, user, offer))) throw new NotFoundError('offer', offerId);
  return loadOfferView(context, user, offer);
}

/** At most one item. */
export async function listActiveOffers(context, user) {
  const storedOffer = await selectActiveOffer(context.db, user.id);
  if (!storedOffer) return { items: [] };
  const offer = await loadSettledOffer(context, storedOffer.id);
  return { items: isOfferActive(offer) ? [await loadOfferView(context, user, offer)] : [] };
}
