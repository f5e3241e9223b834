import { getPartyId } from '@curbloop/domain/offers/lifecycle.js';

export const MESSAGE_LABELS = {
  on_way: 'On my way',
  here: 'Here',
  leaving: 'Leaving now',
  cancel: 'Please cancel',
};

/** @param {'leaver' | 'seeker'} senderRole */
export function findLastMessage(offer, senderRole) {
  return offer.messages.findLast(({ senderId }) => senderId === getPartyId(offer, senderRole));
}
