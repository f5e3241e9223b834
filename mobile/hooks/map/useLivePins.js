import { useMemo } from 'react';
import { isExpired, listPinsByExpiry } from '../../utils/map/liveLayers.js';

/**
 * The pins that have not expired at `nowMs`. The list keeps its identity until a pin changes or
 * expires, because React Query keeps the identity of each layer that a refetch leaves unchanged.
 */
export function useLivePins(viewport, publicLots, nowMs) {
  const { reports, offers, listings, parkingInfo } = viewport ?? {};
  const allPins = useMemo(
    () => listPinsByExpiry({ reports, offers, listings, parkingInfo, publicLots }),
    [reports, offers, listings, parkingInfo, publicLots],
  );
  const expiredCount = allPins.filter((pin) => isExpired(pin, nowMs)).length;
  return useMemo(() => allPins.slice(expiredCount), [allPins, expiredCount]);
}
