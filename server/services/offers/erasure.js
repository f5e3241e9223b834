import { eraseOfferRows } from '../../db/offers/erasure.js';
import { cancelActiveOffer } from './cancellation.js';

/**
 * For account deletion: cancels the user's active offer, erases their vehicles, notes and blocks,
 * and anonymises their ratings. It needs the same locks as `cancelActiveOffer`.
 */
export async function eraseOfferData(transaction, userId) {
  await cancelActiveOffer(transaction, userId);
  await eraseOfferRows(transaction.db, userId);
}
