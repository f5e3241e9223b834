import { formatCoordinates } from '@curbloop/domain/map/geometry.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';

const OPTIONS_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/**
 * The ranked options for a search. `data` has `options` and the `destination` that was used.
 * Without a `destination` the search is around `fix`. Without a `fix` it starts at `destination`.
 */
export function useParkingOptions({ destination, durationMinutes }, fix) {
  const httpClient = useHttpClient();
  return useQuery({
    // The fix changes each second, so it is not in the key. Each refetch reads the latest one.
    queryKey: ['parkingOptions', { destination, durationMinutes, hasFix: Boolean(fix) }],
    async queryFn() {
      const { label, lat, lng } = destination ?? fix;
      const { items } = await httpClient.get('/parking-options', {
        origin: formatCoordinates(fix ?? destination),
        destination: formatCoordinates({ lat, lng }),
        durationMinutes,
      });
      return { options: items, destination: { label, lat, lng } };
    },
    enabled: useIsFocused(),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: OPTIONS_REFRESH_INTERVAL_MS,
  });
}
