import { COMPLETION_POINTS, getPartyId, listPartyIds } from '@curbloop/domain/offers/lifecycle.js';
import { ESCROW_POINTS } from '@curbloop/domain/offers/limits.js';
import { publishUserChange } from '../events.js';
import { notifyUser } from '../notifications/notify.js';

const REFUND_TEXT = `Your ${ESCROW_POINTS} points are back in your wallet.`;

/** What each party is told about an event that ends an offer. */
export const END_NOTICES = {
  complete: {
    leaver: { title: 'Handoff complete', body: `You earned ${COMPLETION_POINTS} points.` },
    seeker: { title: 'Handoff complete', body: 'The spot is yours. How did it go?' },
  },
  cancelAsLeaver: {
    seeker: { title: 'The other driver cancelled', body: REFUND_TEXT },
  },
  cancelAsSeeker: {
    leaver: { title: 'The other driver cancelled', body: `You get their ${ESCROW_POINTS} points.` },
  },
  expire: {
    leaver: { title: 'Your offer expired', body: 'Still parked? You can offer the spot again.' },
    seeker: { title: 'The handoff ran out of time', body: REFUND_TEXT },
  },
};

export const HANDOFF_NOTICES = {
  accepted: { title: 'A driver accepted your offer', body: 'See their car and when they arrive.' },
  arrived: { title: 'The driver has arrived', body: 'Look for their car, then pull out.' },
  confirmationRequested: {
    title: 'Did you get the spot?',
    body: 'The other driver says the handoff is done. Please confirm.',
  },
  spotGone: {
    title: 'The driver says the spot is gone',
    body: 'Please cancel so they get their points back.',
  },
};

export const MESSAGE_NOTICES = {
  on_way: { title: 'On my way', body: 'The other driver is heading to the spot.' },
  here: { title: 'Here', body: 'The other driver is at the spot.' },
  leaving: { title: 'Leaving now', body: 'The other driver is setting off.' },
  cancel: { title: 'Please cancel', body: 'The other driver asks you to cancel the handoff.' },
};

export function publishOfferChange(transaction, offer) {
  for (const userId of listPartyIds(offer)) {
    publishUserChange(transaction, userId, 'offers', offer.id);
  }
}

/** A notice about a live handoff leaves the inbox at the handoff's deadline. */
export async function notifyParty(transaction, offer, role, notice) {
  await notifyUser(transaction, {
    ...notice,
    userId: getPartyId(offer, role),
    type: 'handoff',
    refId: offer.id,
    expiresAt: offer.endedAt ? undefined : offer.expiresAt,
  });
}
