import { useMutation, useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';

const CHANGED_TOPICS = ['blocks', 'map', 'offers'];

export function useBlocksQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: ['blocks'],
    queryFn: async () => (await httpClient.get('/blocks')).items,
  });
}

/** `mutate({ targetType, targetId })` blocks the author of that item. */
export function useBlockAuthor() {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: (target) => httpClient.post('/blocks', target),
    meta: { topics: CHANGED_TOPICS },
  });
}

export function useRemoveBlock() {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: (blockId) => httpClient.delete(`/blocks/${blockId}`),
    meta: { topics: CHANGED_TOPICS },
  });
}
