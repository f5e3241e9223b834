import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../../api/queryClient.js';
import { useHttpClient } from '../../context/ApiContext.js';

export function useBadgesQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['me', 'badges'],
    queryFn: async () => (await httpClient.get('/me/badges')).items,
    subscribed: useIsFocused(),
  });
}

export function useRatingQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['me', 'rating'],
    queryFn: () => httpClient.get('/me/rating'),
    subscribed: useIsFocused(),
  });
}
