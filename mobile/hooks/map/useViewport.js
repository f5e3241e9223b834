import { formatBbox } from '@curbloop/domain/map/geometry.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import NetInfo from '@react-native-community/netinfo';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useHttpClient } from '../../context/ApiContext.js';
import { snapBbox } from '../../utils/map/regions.js';
import { useLatestResponse } from './useLatestResponse.js';
import { useMapEvents } from './useMapEvents.js';

/** The live layers of `bbox`. While they load or fail, `viewport` is the latest response. */
export function useViewport(bbox) {
  const httpClient = useHttpClient();
  const snappedBbox = snapBbox(bbox);
  const bboxText = formatBbox(snappedBbox);
  useMapEvents(snappedBbox);

  const { data, isError, isPending, isLoading, refetch } = useQuery({
    queryKey: ['map', bboxText],
    queryFn: () => httpClient.get('/map', { bbox: bboxText }),
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
    // Zone scores and clusters change with time, which sends no event.
    refetchInterval: MINUTE_MS,
  });

  // A failure lasts until the next success. Its banner changes the map's padding and so `bbox`, and
  // the new query, which has no error yet, would remove the banner again.
  const [isFailing, setIsFailing] = useState(false);
  if (!isPending && isError !== isFailing) setIsFailing(isError);

  function retryLoading() {
    NetInfo.refresh();
    refetch();
  }

  return {
    viewport: useLatestResponse('latestViewport', data),
    isFailing,
    isLoading,
    retryLoading,
  };
}
