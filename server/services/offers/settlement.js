import {
  getOfferTransition,
  getPartyId,
  isOfferOverdue,
  listPartyIds,
} from '@curbloop/domain/offers/lifecycle.js';
import { lockUsers } from '../../db/accounts/users.js';
import { deleteActiveParties, selectOffer, updateEndedOffer } from '../../db/offers/offers.js';
import { enqueueJob } from '../jobQueue.js';
import { removeMapPin } from '../map/mapPins.js';
import { recordPoints } from '../points.js';
import { runInTransaction } from '../transaction.js';
import { END_NOTICES, notifyParty, publishOfferChange } from './notices.js';

/** @param {object[]} entries The `entries` of a transition in `OFFER_TRANSITIONS`. */
export async function recordTransitionEntries(transaction, offer, entries) {
  for (const { role, reason, delta } of entries) {
    const userId = getPartyId(offer, role);
    await recordPoints(transaction, { userId, delta, reason, refId: offer.id });
  }
}

/**
 * Applies an event that ends the offer, and settles its escrow. The caller has locked the parties.
 *
 * @param {string} [actorId] The party who caused the event, and so needs no notification.
 * @throws {RuleError} When the offer's status does not allow `event`.
 */
export async function endOffer(transaction, activeOffer, event, actorId) {
  const { status, cancelledBy, entries } = getOfferTransition(activeOffer, event);
  const offer = await updateEndedOffer(transaction.db, activeOffer, {
    status,
    cancelledBy,
    endedAt: transaction.clock.now(),
  });
  await deleteActiveParties(transaction.db, listPartyIds(offer));
  await recordTransitionEntries(transaction, offer, entries);
  await removeMapPin(transaction, offer.id);
  for (const [role, notice] of Object.entries(END_NOTICES[event])) {
    const userId = getPartyId(offer, role);
    if (userId && userId !== actorId) await notifyParty(transaction, offer, role, notice);
  }
  publishOfferChange(transaction, offer);
  return offer;
}

/** Returns the offer as it stands after the check. The caller has locked the parties. */
export async function expireIfOverdue(transaction, offer) {
  if (!isOfferOverdue(offer, transaction.clock.now())) return offer;
  return endOffer(transaction, offer, 'expire');
}

/** Reads an offer and settles it first if it is overdue. Undefined if it does not exist. */
export async function loadSettledOffer(context, offerId) {
  const offer = await selectOffer(context.db, offerId);
  if (!offer || !isOfferOverdue(offer, context.clock.now())) return offer;

  return runInTransaction(context, async (transaction) => {
    // An acceptance before the lock adds a party, but it also moves the deadline into the future.
    await lockUsers(transaction.db, listPartyIds(offer));
    return expireIfOverdue(transaction, await selectOffer(transaction.db, offerId));
  });
}

/** Replaces the job for any earlier deadline of the offer. */
export async function scheduleExpiry(transaction, offer) {
  await enqueueJob(
    transaction,
    'expireOffer',
    { offerId: offer.id },
    { runAt: offer.expiresAt, jobKey: `expireOffer:${offer.id}` },
  );
}
