import { formatCoordinates } from '@curbloop/domain/map/geometry.js';
import { useQuery } from '@tanstack/react-query';
import { useHttpClient } from '../../context/ApiContext.js';

/** The drive from `fix` to an offer's approximate position. Undefined until it is known. */
export function useOfferRoute(offer, fix) {
  const httpClient = useHttpClient();
  return useQuery({
    // The fix changes each second, so the key omits it and each viewing plans one route.
    queryKey: ['offerRoute', offer.id],
    queryFn: () =>
      httpClient.get('/routes', {
        origin: formatCoordinates(fix),
        destination: formatCoordinates(offer),
      }),
    enabled: fix !== null,
    gcTime: 0,
  }).data;
}
