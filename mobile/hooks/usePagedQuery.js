import { useInfiniteQuery } from '@tanstack/react-query';
import { useHttpClient } from '../context/ApiContext.js';

function listItems({ pages }) {
  return pages.flatMap((page) => page.items);
}

/** Pages through a list route. `data` is every item so far, and `loadMore` suits `onEndReached`. */
export function usePagedQuery({ path, query, ...queryOptions }) {
  const httpClient = useHttpClient();
  const result = useInfiniteQuery({
    ...queryOptions,
    queryFn: ({ pageParam }) => httpClient.get(path, { ...query, cursor: pageParam }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
  });

  const canLoadMore = result.hasNextPage || result.isLoadingError;

  function loadMore() {
    if (canLoadMore && !result.isFetching) result.fetchNextPage();
  }

  return { ...result, canLoadMore, loadMore };
}
