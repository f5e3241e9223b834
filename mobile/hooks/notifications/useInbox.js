import { MINUTE_MS, SECOND_MS } from '@curbloop/domain/time.js';
import { useMutation, useQuery } from '@tanstack/react-query';
import { createInboxQuery } from '../../api/inboxQuery.js';
import { useHttpClient } from '../../context/ApiContext.js';
import { isExpired } from '../../utils/map/liveLayers.js';
import { usePagedQuery } from '../usePagedQuery.js';
import { useServerTime } from '../useServerTime.js';

const EXPIRY_CHECK_INTERVAL_MS = 10 * SECOND_MS;

function useLatestPage() {
  return useQuery(createInboxQuery(useHttpClient())).data;
}

/** Leaves out what has expired since the last load, so that the count falls offline too. */
export function useUnreadCount() {
  const nowMs = useServerTime(EXPIRY_CHECK_INTERVAL_MS);
  const { items = [], unreadCount = 0 } = useLatestPage() ?? {};
  return unreadCount - items.filter((item) => !item.isRead && isExpired(item, nowMs)).length;
}

/** The paged query of live notifications. It starts from the badge's page, which opens offline. */
export function useInboxQuery() {
  const nowMs = useServerTime(EXPIRY_CHECK_INTERVAL_MS);
  const latestPage = useLatestPage();
  const query = usePagedQuery({
    queryKey: ['notifications', 'pages'],
    path: '/notifications',
    initialData: latestPage && { pages: [latestPage], pageParams: [null] },
    staleTime: 0,
    gcTime: 0,
    refetchInterval: MINUTE_MS,
  });
  return { ...query, data: query.data?.filter((item) => !isExpired(item, nowMs)), nowMs };
}

/** `mutate({})` marks everything as read, and `mutate({ refId })` one subject's notifications. */
export function useMarkRead() {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: (body) => httpClient.post('/notifications/read', body),
    meta: { topics: ['notifications'] },
  });
}
