import { formatCoordinates } from '@curbloop/domain/map/geometry.js';
import { useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';

/**
 * The query for the address or street at `position`. `data` is a `geocodeResultSchema` value, or
 * null outside the imported area. Nothing loads while `position` is null.
 */
export function useReverseGeocodeQuery(position) {
  const httpClient = useHttpClient();
  const positionText = position && formatCoordinates(position);
  return useQuery({
    queryKey: ['reverseGeocode', positionText],
    async queryFn() {
      const { items } = await httpClient.get('/geocode/reverse', { position: positionText });
      return items[0] ?? null;
    },
    enabled: Boolean(position),
    staleTime: 'static',
  });
}
