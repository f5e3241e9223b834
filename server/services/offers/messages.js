import { RuleError } from '@curbloop/domain/errors.js';
import { isSeekerAtSpot } from '@curbloop/domain/offers/handoff.js';
import {
  assertOfferAccepted,
  assertSeekerRole,
  getOtherRole,
} from '@curbloop/domain/offers/lifecycle.js';
import { ARRIVAL_RADIUS_METERS, MAX_MESSAGES_PER_PARTY } from '@curbloop/domain/offers/limits.js';
import { assertSafeSpeed } from '@curbloop/domain/speedCheck.js';
import { insertMessage, selectMessages } from '../../db/offers/messages.js';
import { updateSpotGone } from '../../db/offers/offers.js';
import { runAsParty } from './locking.js';
import { HANDOFF_NOTICES, MESSAGE_NOTICES, notifyParty, publishOfferChange } from './notices.js';
import { loadOfferView } from './visibility.js';

async function assertBelowMessageLimit(transaction, offerId, senderId) {
  const messages = await selectMessages(transaction.db, offerId);
  const sentCount = messages.filter((message) => message.senderId === senderId).length;
  if (sentCount >= MAX_MESSAGES_PER_PARTY) {
    throw new RuleError(
      'message_limit_reached',
      `a party sends at most ${MAX_MESSAGES_PER_PARTY} messages per offer`,
    );
  }
}

export function sendMessage(context, user, offerId, input) {
  assertSafeSpeed(input);
  return runAsParty(context, user, offerId, async (transaction, offer, role) => {
    assertOfferAccepted(offer);
    await assertBelowMessageLimit(transaction, offerId, user.id);

    const { code } = input;
    const sentAt = context.clock.now();
    await notifyParty(transaction, offer, getOtherRole(role), MESSAGE_NOTICES[code]);
    publishOfferChange(transaction, offer);
    return insertMessage(transaction.db, { offerId, senderId: user.id, code, sentAt });
  });
}

/** The seeker asks the leaver to cancel. If the leaver does not, expiry refunds the escrow. */
export function reportSpotGone(context, user, offerId, input) {
  assertSafeSpeed(input);
  return runAsParty(context, user, offerId, async (transaction, offer, role) => {
    assertSeekerRole(role);
    assertOfferAccepted(offer);
    if (offer.spotGoneAt) return loadOfferView(transaction, user, offer);
    const sentAt = context.clock.now();
    if (!isSeekerAtSpot(offer, sentAt, input.position)) {
      throw new RuleError(
        'too_far_from_spot',
        `position must be within ${ARRIVAL_RADIUS_METERS} m of the spot`,
      );
    }

    await insertMessage(transaction.db, { offerId, senderId: user.id, code: 'cancel', sentAt });
    await notifyParty(transaction, offer, 'leaver', HANDOFF_NOTICES.spotGone);
    publishOfferChange(transaction, offer);
    return loadOfferView(transaction, user, await updateSpotGone(transaction.db, offerId, sentAt));
  });
}
