import { useMutation, useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { usePagedQuery } from '../usePagedQuery.js';

const CHANGED_TOPICS = ['parkingInfo', 'map', 'me'];

export function useParkingInfoQuery(itemId) {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: ['parkingInfo', itemId],
    queryFn: () => httpClient.get(`/parking-info/${itemId}`),
    // The editor copies the item once, so it must not start from a version cached before an edit.
    gcTime: 0,
  });
}

export function useOwnParkingInfoQuery() {
  return usePagedQuery({ queryKey: ['parkingInfo', 'own'], path: '/me/parking-info' });
}

/** Creates an item if `itemId` is undefined. */
export function useSaveParkingInfo(itemId) {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: (fields) =>
      itemId
        ? httpClient.patch(`/parking-info/${itemId}`, fields)
        : httpClient.post('/parking-info', fields),
    meta: { topics: CHANGED_TOPICS },
  });
}

export function useDeleteParkingInfo(itemId) {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: () => httpClient.delete(`/parking-info/${itemId}`),
    meta: { topics: CHANGED_TOPICS },
  });
}
