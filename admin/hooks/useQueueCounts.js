import { SECOND_MS } from '@curbloop/domain/time.js';
import { useApiQuery } from './useApiQuery.js';

export const QUEUE_POLL_INTERVAL_MS = 30 * SECOND_MS;

export function useQueueCountsQuery() {
  return useApiQuery('/moderation/queue-counts', { refetchInterval: QUEUE_POLL_INTERVAL_MS });
}
