import { loadSettledOffer } from '../services/offers/settlement.js';

export const offerTasks = {
  expireOffer: (context, { offerId }) => loadSettledOffer(context, offerId),
};
