import * as z from 'zod';

export const dailyQuotasSchema = z.object({
  remainingRewardedReports: z.int(),
  remainingParkingInfo: z.int(),
});
