import { calculateLongitudeSpan, formatBbox } from '@curbloop/domain/map/geometry.js';
import { HOUR_MS } from '@curbloop/domain/time.js';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';
import { snapBbox } from '../../utils/map/regions.js';
import { useLatestResponse } from './useLatestResponse.js';

// A wider view can hold more car parks than one response lists.
const MAX_LOT_VIEW_DEGREES = 0.06;

/** The public car parks in `bbox`, or undefined when the map is zoomed too far out. */
export function usePublicLots(bbox) {
  const httpClient = useHttpClient();
  const bboxText = formatBbox(snapBbox(bbox));
  const isZoomedIn = calculateLongitudeSpan(bbox) <= MAX_LOT_VIEW_DEGREES;
  const { data } = useQuery({
    queryKey: ['publicLots', bboxText],
    queryFn: async () => (await httpClient.get('/public-lots', { bbox: bboxText })).items,
    enabled: useIsFocused() && isZoomedIn,
    staleTime: HOUR_MS,
  });
  const lots = useLatestResponse('latestPublicLots', data);
  return isZoomedIn ? lots : undefined;
}
