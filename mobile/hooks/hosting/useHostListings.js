import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../../api/queryClient.js';
import { useHttpClient } from '../../context/ApiContext.js';

const LISTINGS_QUERY_KEY = ['listings', 'own'];

export function useHostListings() {
  const httpClient = useHttpClient();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: LISTINGS_QUERY_KEY,
    queryFn: async () => (await httpClient.get('/me/listings')).items,
  });
}

/** Never cached, because a form that starts from a stale copy would save old values back. */
export function useEditableListing(listingId) {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: ['listings', 'editable', listingId],
    queryFn: () => httpClient.get(`/listings/${listingId}`),
    gcTime: 0,
  });
}

/** The result of `GET /host/terms`, or undefined until it has loaded. */
export function useHostTerms() {
  const httpClient = useHttpClient();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['hostTerms'],
    queryFn: () => httpClient.get('/host/terms'),
  }).data;
}

function useListingMutation(mutationFn, onSaved) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(savedListing) {
      // The refetch takes a moment, in which a switch would jump back to its old position.
      queryClient.setQueryData(LISTINGS_QUERY_KEY, (listings) =>
        listings?.map((listing) => (listing.id === savedListing?.id ? savedListing : listing)),
      );
      onSaved?.();
    },
    meta: { topics: ['listings', 'map'] },
  });
}

/** Creates a listing when `listingId` is undefined. */
export function useSaveListing(listingId, onSaved) {
  const httpClient = useHttpClient();
  return useListingMutation(
    (body) =>
      listingId
        ? httpClient.patch(`/listings/${listingId}`, body)
        : httpClient.post('/listings', body),
    onSaved,
  );
}

export function useSetListingPaused(listingId) {
  const httpClient = useHttpClient();
  return useListingMutation((isPaused) =>
    httpClient.post(`/listings/${listingId}/${isPaused ? 'pause' : 'resume'}`),
  );
}

export function useSaveBlockedDates(listingId) {
  const httpClient = useHttpClient();
  return useListingMutation((blockedDates) =>
    httpClient.put(`/listings/${listingId}/blocked-dates`, { blockedDates }),
  );
}

export function useDeleteListing(listingId) {
  const httpClient = useHttpClient();
  return useListingMutation(() => httpClient.delete(`/listings/${listingId}`));
}
