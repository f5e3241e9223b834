import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../../api/queryClient.js';
import { useHttpClient } from '../../context/ApiContext.js';
import { usePagedQuery } from '../usePagedQuery.js';

export function getBookingQueryKey(bookingId) {
  return ['bookings', 'detail', bookingId];
}

/** Unpaid, upcoming and active bookings, soonest first. They are stored for offline use. */
export function useCurrentBookingsQuery() {
  return usePagedQuery({
    ...PERSISTED_QUERY,
    queryKey: ['bookings', 'current'],
    path: '/bookings',
    query: { period: 'current' },
  });
}

export function usePastBookingsQuery() {
  return usePagedQuery({
    queryKey: ['bookings', 'past'],
    path: '/bookings',
    query: { period: 'past' },
  });
}

/** One booking. `data` is the stored list's copy whenever that is newer, so it opens offline. */
export function useBookingQuery(bookingId, { refetchInterval } = {}) {
  const httpClient = useHttpClient();
  const listQuery = useCurrentBookingsQuery();
  const query = useQuery({
    queryKey: getBookingQueryKey(bookingId),
    queryFn: () => httpClient.get(`/bookings/${bookingId}`),
    refetchInterval,
  });

  const listedBooking = listQuery.data?.find((booking) => booking.id === bookingId);
  const isListNewer = listedBooking && listQuery.dataUpdatedAt > query.dataUpdatedAt;
  return isListNewer ? { ...query, data: listedBooking } : query;
}

export function useExtensionOptionsQuery(bookingId) {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: ['bookings', 'extensionOptions', bookingId],
    queryFn: async () => (await httpClient.get(`/bookings/${bookingId}/extension-options`)).items,
    gcTime: 0,
  });
}
