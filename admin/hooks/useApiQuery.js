import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { sendRequest } from '../api/httpClient.js';

function getResource(path, parameters) {
  return sendRequest('GET', `${path}?${new URLSearchParams(parameters)}`);
}

/** The query key starts with `path`. Options other than `parameters` go to React Query. */
export function useApiQuery(path, { parameters, ...options } = {}) {
  return useQuery({
    queryKey: [path, parameters],
    queryFn: () => getResource(path, parameters),
    ...options,
  });
}

/** `useApiQuery` for a list. `data` is the items of every page that is loaded. */
export function usePagedQuery(path, { parameters, ...options } = {}) {
  return useInfiniteQuery({
    queryKey: [path, parameters],
    queryFn: ({ pageParam }) => getResource(path, { ...parameters, ...pageParam }),
    initialPageParam: {},
    getNextPageParam: ({ nextCursor }) => nextCursor && { cursor: nextCursor },
    select: ({ pages }) => pages.flatMap((page) => page.items),
    ...options,
  });
}
