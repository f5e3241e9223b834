import { deleteBadges } from '../../db/community/badges.js';
import { anonymizeParkingInfo } from '../../db/community/parkingInfo.js';
import { anonymizeVouchers } from '../../db/community/vouchers.js';

/** For account deletion. Parking Info stays on the map, with no author. The caller has locked the user. */
export async function eraseCommunityData(transaction, userId) {
  await anonymizeParkingInfo(transaction.db, userId);
  await anonymizeVouchers(transaction.db, userId);
  await deleteBadges(transaction.db, userId);
}
