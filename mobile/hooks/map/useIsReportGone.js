import { useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { isExpired } from '../../utils/map/liveLayers.js';

/** Whether `report` has expired, been hidden or had its spaces used up. False for null. */
export function useIsReportGone(report, nowMs) {
  const httpClient = useHttpClient();
  const { data: liveReport } = useQuery({
    queryKey: ['map', 'report', report?.id],
    async queryFn() {
      try {
        return await httpClient.get(`/reports/${report.id}`);
      } catch (error) {
        if (error.code === 'not_found') return null;
        throw error;
      }
    },
    enabled: report !== null,
    staleTime: 0,
  });
  return report !== null && (liveReport === null || isExpired(report, nowMs));
}
