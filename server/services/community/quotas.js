import { MAX_PARKING_INFO_PER_DAY } from '@curbloop/domain/community/parkingInfo.js';
import { MAX_REWARDED_REPORTS_PER_DAY } from '@curbloop/domain/map/reports.js';
import { countAwardsToday } from '../points.js';

export async function getDailyQuotas(context, userId) {
  const reportCount = await countAwardsToday(context, userId, 'report');
  const itemCount = await countAwardsToday(context, userId, 'parking_info');
  return {
    remainingRewardedReports: Math.max(0, MAX_REWARDED_REPORTS_PER_DAY - reportCount),
    remainingParkingInfo: Math.max(0, MAX_PARKING_INFO_PER_DAY - itemCount),
  };
}
