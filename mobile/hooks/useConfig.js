import { useQuery } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../api/queryClient.js';
import { useHttpClient } from '../context/ApiContext.js';

export function useConfigQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: ['config'],
    queryFn: () => httpClient.sendPublicRequest('GET', '/config'),
  });
}

/** The result of `GET /config`. Signed-in screens mount only once it is loaded. */
export function useConfig() {
  return useConfigQuery().data;
}
