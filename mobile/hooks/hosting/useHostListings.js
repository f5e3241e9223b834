import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../../api/queryClient.js';
import { useHttpClient } from '../../context/ApiContext.js';

const LISTINGS_QUERY_KEY = ['listings', 'own'];

export function useHostListingsQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: LISTINGS_QUERY_KEY,
    queryFn: async () => (await httpClient.get('/me/listings')).items,
  });
}

/** Never cached, because a form that starts from a stale copy would save old values back. */
export function useEditableListingQuery(listingId) {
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

function applyChange(listings, listingId, savedListing) {
  if (!listingId) return [savedListing, ...listings.filter(({ id }) => id !== savedListing.id)];
  return listings
    .map((listing) => (listing.id === listingId ? savedListing : listing))
    .filter(Boolean);
}

/** `mutationFn` resolves with the saved listing, or with null for a deleted one. */
function useListingMutation({ listingId, mutationFn, onSaved }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(savedListing) {
      // Until the refetch ends, the dashboard would show the state from before the change.
      queryClient.setQueryData(
        LISTINGS_QUERY_KEY,
        (listings) => listings && applyChange(listings, listingId, savedListing),
      );
      onSaved?.();
    },
    meta: { topics: ['listings', 'map'] },
  });
}

/** Creates a listing when `listingId` is undefined. */
export function useSaveListing(listingId, onSaved) {
  const httpClient = useHttpClient();
  return useListingMutation({
    listingId,
    mutationFn: (body) =>
      listingId
        ? httpClient.patch(`/listings/${listingId}`, body)
        : httpClient.post('/listings', body),
    onSaved,
  });
}

export function useSetListingPaused(listingId) {
  const httpClient = useHttpClient();
  return useListingMutation({
    listingId,
    mutationFn: (isPaused) =>
      httpClient.post(`/listings/${listingId}/${isPaused ? 'pause' : 'resume'}`),
  });
}

export function useSaveBlockedDates(listingId) {
  const httpClient = useHttpClient();
  return useListingMutation({
    listingId,
    mutationFn: (blockedDates) =>
      httpClient.put(`/listings/${listingId}/blocked-dates`, { blockedDates }),
  });
}

export function useDeleteListing(listingId, onDeleted) {
  const httpClient = useHttpClient();
  return useListingMutation({
    listingId,
    mutationFn: () => httpClient.delete(`/listings/${listingId}`),
    onSaved: onDeleted,
  });
}
