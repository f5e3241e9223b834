import { RuleError } from '@curbloop/domain/errors.js';
import { getOtherRole, getPartyId } from '@curbloop/domain/offers/lifecycle.js';
import { MIN_RATINGS_FOR_AVERAGE } from '@curbloop/domain/offers/limits.js';
import { insertRating, selectRatingTotals } from '../../db/offers/ratings.js';
import { publishUserChange } from '../events.js';
import { runAsParty } from './locking.js';

/** `average` is null below `MIN_RATINGS_FOR_AVERAGE`, where it would expose single ratings. */
export async function getRatingSummary(context, userId) {
  const { count, average } = await selectRatingTotals(context.db, userId);
  return { count, average: count >= MIN_RATINGS_FOR_AVERAGE ? average : null };
}

export function rateOffer(context, user, offerId, { stars }) {
  return runAsParty(context, user, offerId, async (transaction, offer, role) => {
    if (offer.status !== 'completed') {
      throw new RuleError('offer_not_completed', `offer ${offerId} is ${offer.status}`);
    }
    const rateeId = getPartyId(offer, getOtherRole(role));
    const rating = await insertRating(transaction.db, {
      offerId,
      raterId: user.id,
      rateeId,
      stars,
    });
    if (!rating) throw new RuleError('already_rated', `the user has rated offer ${offerId}`);

    publishUserChange(transaction, user.id, 'offers', offerId);
    return rating;
  });
}
