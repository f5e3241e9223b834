import { calculateDistanceMeters, formatCoordinates } from '@curbloop/domain/map/geometry.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useHttpClient } from '../../context/ApiContext.js';

const OPTIONS_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
const MAX_ORIGIN_DRIFT_METERS = 500;

/**
 * The ranked options for a search. `data` has `options` and the `destination` that was used.
 * Without a `destination` the search is around `fix`. Without a `fix` it starts at `destination`.
 */
export function useParkingOptionsQuery({ destination, durationMinutes }, fix) {
  const httpClient = useHttpClient();
  const isFocused = useIsFocused();
  const origin = fix ?? destination;
  const query = useQuery({
    // The fix changes each second, so it is not in the key. Each refetch reads the latest one.
    queryKey: ['parkingOptions', { destination, durationMinutes, hasFix: Boolean(fix) }],
    async queryFn() {
      const { label, lat, lng } = destination ?? fix;
      const { items } = await httpClient.get('/parking-options', {
        origin: formatCoordinates(origin),
        destination: formatCoordinates({ lat, lng }),
        durationMinutes,
      });
      return { options: items, origin, destination: { label, lat, lng } };
    },
    enabled: isFocused,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: OPTIONS_REFRESH_INTERVAL_MS,
  });

  // The first fix after the app resumes can be far from the one that the list was ranked for.
  const { data, refetch } = query;
  const hasMovedAway =
    data && calculateDistanceMeters(data.origin, origin) > MAX_ORIGIN_DRIFT_METERS;
  useEffect(() => {
    if (isFocused && hasMovedAway) refetch();
  }, [isFocused, hasMovedAway, refetch]);

  return query;
}
