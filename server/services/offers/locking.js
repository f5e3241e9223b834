import { NotFoundError } from '@curbloop/domain/errors.js';
import { getOfferRole, isOfferActive, listPartyIds } from '@curbloop/domain/offers/lifecycle.js';
import { selectInvolvedOffers } from '../../db/offers/offers.js';
import { lockRequestingUser } from '../accounts/users.js';
import { assertUsersLocked, runWithLockRetry } from '../userLocks.js';
import { expireIfOverdue } from './settlement.js';

// Every write to an offer locks its leaver's user row, so that lock also protects the offer's row.
async function lockInvolvedOffers(transaction, userId, offerId) {
  const unlockedOffers = await selectInvolvedOffers(transaction.db, userId, offerId);
  const lockedIds = unlockedOffers.flatMap(listPartyIds);
  const user = await lockRequestingUser(transaction, userId, lockedIds);

  const offers = [];
  for (const offer of await selectInvolvedOffers(transaction.db, userId, offerId)) {
    assertUsersLocked(listPartyIds(offer), lockedIds);
    offers.push(await expireIfOverdue(transaction, offer));
  }
  return {
    user,
    offer: offers.find((offer) => offer.id === offerId),
    activeOffer: offers.find((offer) => isOfferActive(offer) && getOfferRole(offer, userId)),
  };
}

/**
 * Calls `callback(transaction, { user, offer, activeOffer })`, where `offer` is `offerId` and
 * `activeOffer` is the user's own. Either can be undefined. All of their parties are locked, and an
 * overdue offer has been expired.
 */
export function runOfferTransaction(context, { userId, offerId }, callback) {
  return runWithLockRetry(context, async (transaction) =>
    callback(transaction, await lockInvolvedOffers(transaction, userId, offerId)),
  );
}

/** @throws {NotFoundError} When `offer` is undefined, or `user` is not one of its parties. */
export function requireOfferRole(offer, user, offerId) {
  const role = offer && getOfferRole(offer, user.id);
  if (!role) throw new NotFoundError('offer', offerId);
  return role;
}

/** `runOfferTransaction` for an offer's party. Calls `callback(transaction, offer, role)`. */
export function runAsParty(context, user, offerId, callback) {
  return runOfferTransaction(context, { userId: user.id, offerId }, (transaction, { offer }) =>
    callback(transaction, offer, requireOfferRole(offer, user, offerId)),
  );
}
