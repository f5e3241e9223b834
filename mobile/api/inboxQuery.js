import { MINUTE_MS } from '@curbloop/domain/time.js';
import { PERSISTED_QUERY } from './queryClient.js';

/** The options of the query for the inbox's first page, which the badge and the push gateway share. */
export function createInboxQuery(httpClient) {
  return {
    ...PERSISTED_QUERY,
    queryKey: ['notifications', 'latest'],
    queryFn: () => httpClient.get('/notifications'),
    // A notification that expires, or whose pin leaves the map, sends no event.
    refetchInterval: MINUTE_MS,
    refetchOnWindowFocus: 'always',
  };
}
