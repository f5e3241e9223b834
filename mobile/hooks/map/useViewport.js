import { formatBbox } from '@curbloop/domain/map/geometry.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import NetInfo from '@react-native-community/netinfo';
import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PERSISTED_QUERY } from '../../api/queryClient.js';
import { useEventSocket, useHttpClient } from '../../context/ApiContext.js';
import { snapBbox } from '../../utils/map/regions.js';

// Only the latest response is persisted, which bounds the offline cache however far the user pans.
const LATEST_VIEWPORT_KEY = ['latestViewport'];

function useViewportEvents(bboxText) {
  const socket = useEventSocket();
  useEffect(() => {
    function watchViewport() {
      socket.emit('watchViewport', bboxText);
    }
    if (socket.connected) watchViewport();
    socket.on('connect', watchViewport);
    return () => {
      socket.off('connect', watchViewport);
    };
  }, [socket, bboxText]);
}

/** The live layers of `bbox`. While they load or fail, `viewport` is the latest response. */
export function useViewport(bbox) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  const bboxText = formatBbox(snapBbox(bbox));
  useViewportEvents(bboxText);

  const latestQuery = useQuery({
    ...PERSISTED_QUERY,
    queryKey: LATEST_VIEWPORT_KEY,
    queryFn: skipToken,
  });
  const { data, error, isLoading, refetch } = useQuery({
    queryKey: ['map', bboxText],
    queryFn: () => httpClient.get('/map', { bbox: bboxText }),
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
    // Zone scores and clusters change with time, which sends no event.
    refetchInterval: MINUTE_MS,
  });

  useEffect(() => {
    if (data) queryClient.setQueryData(LATEST_VIEWPORT_KEY, data);
  }, [queryClient, data]);

  function retryLoading() {
    NetInfo.refresh();
    refetch();
  }

  return { viewport: data ?? latestQuery.data, error, isLoading, retryLoading };
}
