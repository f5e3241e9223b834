import { SECOND_MS } from '@curbloop/domain/time.js';
import { memo } from 'react';
import useLatestCallback from 'use-latest-callback';
import { ZoneTiles } from '../../components/map/ZoneTiles.js';
import { useLivePins } from '../../hooks/map/useLivePins.js';
import { useServerTime } from '../../hooks/useServerTime.js';
import { hasLiveClusters, listLiveZones } from '../../utils/map/liveLayers.js';
import { MapMarkers } from './MapMarkers.js';

const EXPIRY_CHECK_INTERVAL_MS = 5 * SECOND_MS;
const NO_CLUSTERS = [];

/** The zones and pins. It is memoized, because the Map renders again for each location fix. */
export const MapContent = memo(function MapContent({
  bbox,
  center,
  viewport,
  publicLots,
  hiddenLayers,
  onPressZone,
  onPressGroup,
}) {
  const nowMs = useServerTime(EXPIRY_CHECK_INTERVAL_MS);
  const pins = useLivePins(viewport, publicLots, nowMs);
  const zones = viewport ? listLiveZones(viewport, nowMs) : [];
  const handlePressZone = useLatestCallback((id) =>
    onPressZone(zones.find((zone) => zone.id === id)),
  );

  return (
    <>
      {viewport?.includesZones && !hiddenLayers.includes('zones') && (
        <ZoneTiles
          bbox={bbox}
          center={center}
          zones={zones}
          pins={pins}
          onPress={handlePressZone}
        />
      )}
      <MapMarkers
        bbox={bbox}
        pins={pins}
        clusters={viewport && hasLiveClusters(viewport, nowMs) ? viewport.clusters : NO_CLUSTERS}
        hiddenLayers={hiddenLayers}
        onPressGroup={onPressGroup}
      />
    </>
  );
});
