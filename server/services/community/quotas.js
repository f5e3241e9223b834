import { MAX_PARKING_INFO_PER_DAY } from '@curbloop/domain/community/parkingInfo.js';
import { MAX_REWARDED_REPORTS_PER_DAY } from '@curbloop/domain/map/reports.js';
import { countEntriesSince } from '../../db/points.js';
import { getServiceDayStart } from '../serviceDay.js';

/** Quotas count ledger entries, which outlast their items, so a deletion restores nothing. */
export async function getDailyQuotas(context, userId) {
  const since = getServiceDayStart(context);
  const reportCount = await countEntriesSince(context.db, { userId, reason: 'report', since });
  const itemCount = await countEntriesSince(context.db, { userId, reason: 'parking_info', since });
  return {
    remainingRewardedReports: Math.max(0, MAX_REWARDED_REPORTS_PER_DAY - reportCount),
    remainingParkingInfo: Math.max(0, MAX_PARKING_INFO_PER_DAY - itemCount),
  };
}
