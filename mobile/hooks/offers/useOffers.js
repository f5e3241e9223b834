import { isOfferActive, isOfferOverdue } from '@curbloop/domain/offers/lifecycle.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../../api/queryClient.js';
import { useHttpClient } from '../../context/ApiContext.js';

const ACTIVE_OFFER_KEY = ['offers', 'active'];
// Only the two parties get socket events for an offer.
const POLL_INTERVAL_MS = 10 * SECOND_MS;

/** `activeOffer` is the user's open or accepted offer in either role, or null. */
export function useActiveOffer() {
  const httpClient = useHttpClient();
  const { data, isFetchedAfterMount } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: ACTIVE_OFFER_KEY,
    queryFn: async () => (await httpClient.get('/me/active-offers')).items[0] ?? null,
  });
  const isLive = data && !isOfferOverdue(data, httpClient.getServerTimeMs());
  return { activeOffer: isLive ? data : null, isFetchedAfterMount };
}

export function useOfferQuery(offerId) {
  const httpClient = useHttpClient();
  const { activeOffer } = useActiveOffer();
  return useQuery({
    queryKey: ['offers', offerId],
    queryFn: () => httpClient.get(`/offers/${offerId}`),
    initialData: activeOffer?.id === offerId ? activeOffer : undefined,
    staleTime: 0,
    // A cached copy could show the other driver's plate and position after the handoff has ended.
    gcTime: 0,
    refetchInterval: ({ state }) =>
      state.data && isOfferActive(state.data) ? POLL_INTERVAL_MS : false,
  });
}

/**
 * @param {(httpClient: object, variables: unknown) => Promise<object | null>} sendRequest Resolves
 *   with the changed offer, or with null if the offer is unchanged.
 * @param {(offer: object) => void} [onChanged] Runs even if the change unmounts the caller.
 */
export function useOfferMutation(sendRequest, onChanged) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables) => sendRequest(httpClient, variables),
    onSuccess(offer) {
      if (!offer) return;
      queryClient.setQueryData(['offers', offer.id], offer);
      queryClient.setQueryData(ACTIVE_OFFER_KEY, isOfferActive(offer) ? offer : null);
      onChanged?.(offer);
    },
    meta: { topics: ['offers', 'map', 'me'] },
  });
}

export function useCreateOffer() {
  return useOfferMutation((httpClient, fields) => httpClient.post('/offers', fields));
}

export function useAcceptOffer(offerId, onAccepted) {
  return useOfferMutation(
    (httpClient, vehicleId) => httpClient.post(`/offers/${offerId}/accept`, { vehicleId }),
    onAccepted,
  );
}

export function useRateOffer(offerId) {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: (stars) => httpClient.post(`/offers/${offerId}/ratings`, { stars }),
    meta: { topics: ['offers'] },
  });
}
