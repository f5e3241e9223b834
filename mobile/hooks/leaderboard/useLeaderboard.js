import { SECOND_MS } from '@curbloop/domain/time.js';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';

// Other users' awards send no event to this phone.
const REFETCH_INTERVAL_MS = 15 * SECOND_MS;

export function useLeaderboardQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: ['me', 'leaderboard'],
    queryFn: () => httpClient.get('/leaderboard'),
    refetchInterval: REFETCH_INTERVAL_MS,
    subscribed: useIsFocused(),
  });
}
