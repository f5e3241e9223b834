import { useMutation } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { usePagedQuery } from '../usePagedQuery.js';

/** @param {'current' | 'past'} period */
export function useHostBookingsQuery(period) {
  return usePagedQuery({
    queryKey: ['hosting', 'bookings', period],
    path: '/host/bookings',
    query: { period },
  });
}

/** `onCancelled` runs even if a live update has already removed the booking's card. */
export function useCancelHostBooking(bookingId, onCancelled) {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: () => httpClient.post(`/bookings/${bookingId}/cancel`),
    onSuccess: onCancelled,
    meta: { topics: ['hosting'] },
  });
}
