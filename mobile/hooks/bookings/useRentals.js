import { formatBbox } from '@curbloop/domain/map/geometry.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { usePagedQuery } from '../usePagedQuery.js';

/** Other hosts' listings in `bbox` that are free for the stay, nearest to its centre first. */
export function useRentalSearchQuery(bbox, { isNow, date, time, durationMinutes }) {
  const query = {
    bbox: formatBbox(bbox),
    wallClockStart: isNow ? undefined : `${date}T${time}`,
    durationMinutes,
  };
  const result = usePagedQuery({
    queryKey: ['listings', 'search', query],
    path: '/listings',
    query,
    placeholderData: keepPreviousData,
    refetchInterval: MINUTE_MS,
  });
  const listings = result.data?.filter((listing) => !listing.isOwn);
  // The previous search's empty result would claim that this one has found nothing.
  const isEmptyPlaceholder = result.isPlaceholderData && listings.length === 0;
  return { ...result, data: isEmptyPlaceholder ? undefined : listings };
}

export function useRentalQuery(listingId) {
  const httpClient = useHttpClient();
  return useQuery({
    queryKey: ['listings', 'detail', listingId],
    queryFn: () => httpClient.get(`/listings/${listingId}`),
  });
}
