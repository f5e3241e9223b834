import { encodeCell } from '@curbloop/domain/map/cells.js';
import {
  calculateDistanceMeters,
  createBboxAround,
  formatBbox,
  formatCoordinates,
} from '@curbloop/domain/map/geometry.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';

const NEARBY_INFO_RADIUS_METERS = 150;
const MAX_NEARBY_INFO_ITEMS = 5;
// A geohash cell of about 150 m. A fix in another cell needs a new route at once.
const WALK_ORIGIN_PRECISION = 7;
const WALK_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

/** The query for the Parking Info around `car`, nearest first, each with `distanceMeters`. */
export function useNearbyParkingInfoQuery(car) {
  const httpClient = useHttpClient();
  const bbox = formatBbox(createBboxAround(car, NEARBY_INFO_RADIUS_METERS));
  return useQuery({
    queryKey: ['map', 'parkingInfo', bbox],
    async queryFn() {
      const { parkingInfo } = await httpClient.get('/map', { bbox });
      return parkingInfo
        .map((item) => ({ ...item, distanceMeters: calculateDistanceMeters(car, item) }))
        .filter((item) => item.distanceMeters <= NEARBY_INFO_RADIUS_METERS)
        .sort((first, second) => first.distanceMeters - second.distanceMeters)
        .slice(0, MAX_NEARBY_INFO_ITEMS);
    },
  });
}

/** The query for the walking route from `fix` to `car`. Each refetch reads the latest fix. */
export function useWalkToCarQuery(car, fix) {
  const httpClient = useHttpClient();
  const destination = formatCoordinates(car);
  return useQuery({
    queryKey: ['walkToCar', destination, fix && encodeCell(fix, WALK_ORIGIN_PRECISION)],
    queryFn: () =>
      httpClient.get('/routes', { origin: formatCoordinates(fix), destination, mode: 'walk' }),
    enabled: useIsFocused() && Boolean(fix),
    staleTime: 0,
    gcTime: 0,
    refetchInterval: WALK_REFRESH_INTERVAL_MS,
  });
}
