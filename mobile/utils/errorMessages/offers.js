import { MAX_BLOCKS_PER_USER } from '@curbloop/domain/offers/limits.js';
import { MAX_VEHICLES_PER_USER } from '@curbloop/domain/offers/vehicles.js';

export const offerErrorMessages = {
  active_offer_exists: 'You already have a Switch Offer going. Finish or cancel it first.',
  already_rated: "You've already rated this handoff.",
  block_limit_reached: `You can block up to ${MAX_BLOCKS_PER_USER} people. Unblock someone first.`,
  handoff_limit_reached:
    "You've reached today's limit for handoffs like this one. Try again tomorrow.",
  message_limit_reached: "That's all the messages you can send in one handoff.",
  offer_already_taken: 'This spot is already taken.',
  offer_closed: 'This offer has ended.',
  offer_not_accepted: 'This handoff is not under way.',
  offer_not_completed: 'You can rate a handoff once it is complete.',
  own_offer: "You can't accept your own offer.",
  switch_offers_disabled: "Switch Offers aren't available in this city.",
  too_far_from_spot: 'Get closer to the spot before you report it gone.',
  vehicle_limit_reached: `You can save up to ${MAX_VEHICLES_PER_USER} vehicles. Delete one first.`,
};
