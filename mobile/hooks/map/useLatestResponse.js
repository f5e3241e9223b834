import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PERSISTED_QUERY } from '../../api/queryClient.js';

/**
 * `response`, or the one before it while it is undefined, also after a restart. Persisting only the
 * latest bounds the offline cache, however far the user pans.
 */
export function useLatestResponse(cacheKey, response) {
  const queryClient = useQueryClient();
  const { data: storedResponse } = useQuery({
    ...PERSISTED_QUERY,
    queryKey: [cacheKey],
    queryFn: skipToken,
  });

  useEffect(() => {
    if (response) queryClient.setQueryData([cacheKey], response);
  }, [queryClient, cacheKey, response]);

  return response ?? storedResponse;
}
