import { useMutation, useQueryClient } from '@tanstack/react-query';
import { openHostedPage } from '../../api/hostedPage.js';
import { useHttpClient } from '../../context/ApiContext.js';
import { getBookingQueryKey } from './useBookings.js';

/** @param {(httpClient: object, input: object) => Promise<object>} sendRequest Returns the booking. */
function useBookingMutation(sendRequest) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (input) => sendRequest(httpClient, input),
    onSuccess: (booking) => queryClient.setQueryData(getBookingQueryKey(booking.id), booking),
    meta: { topics: ['bookings', 'listings', 'me'] },
  });
}

export function useCreateBooking() {
  return useBookingMutation((httpClient, body) => httpClient.post('/bookings', body));
}

export function useCancelBooking(bookingId) {
  return useBookingMutation((httpClient, body) =>
    httpClient.post(`/bookings/${bookingId}/cancel`, body),
  );
}

export function useCreateExtension(bookingId) {
  return useBookingMutation((httpClient, body) =>
    httpClient.post(`/bookings/${bookingId}/extension`, body),
  );
}

/** Gives up what the pending charge holds: the unpaid booking, or its unpaid extension. */
export function useReleaseHold(bookingId, isExtension) {
  return useBookingMutation((httpClient) =>
    isExtension
      ? httpClient.delete(`/bookings/${bookingId}/extension`)
      : httpClient.post(`/bookings/${bookingId}/cancel`, { expectsRefund: true }),
  );
}

/** Opens the hosted payment page, and reads the outcome from the server once it closes. */
export function usePayBooking(bookingId) {
  return useBookingMutation(async (httpClient) => {
    const { checkoutUrl } = await httpClient.post(`/bookings/${bookingId}/checkout`);
    await openHostedPage(checkoutUrl);
    return httpClient.get(`/bookings/${bookingId}`);
  });
}

export function useOpenDispute(bookingId) {
  return useBookingMutation(async (httpClient, body) => {
    await httpClient.post(`/bookings/${bookingId}/disputes`, body);
    return httpClient.get(`/bookings/${bookingId}`);
  });
}
