import { formatBbox } from '@curbloop/domain/map/geometry.js';
import { useEffect, useState } from 'react';

function getBbox(map, padding) {
  const bounds = map.getBounds().pad(padding);
  const coversWorld = bounds.getEast() - bounds.getWest() >= 360;
  return formatBbox({
    west: coversWorld ? -180 : bounds.getSouthWest().wrap().lng,
    south: Math.max(bounds.getSouth(), -90),
    east: coversWorld ? 180 : bounds.getNorthEast().wrap().lng,
    north: Math.min(bounds.getNorth(), 90),
  });
}

/**
 * The `bbox` parameter for what a Leaflet map shows, or null until `map` exists.
 *
 * @param {number} [padding] The fraction of the map's size to add on each side.
 */
export function useMapBbox(map, padding = 0) {
  const [bbox, setBbox] = useState(null);
  useEffect(() => {
    function updateBbox() {
      setBbox(getBbox(map, padding));
    }
    map?.whenReady(updateBbox).on('moveend', updateBbox);
    return () => {
      map?.off('moveend', updateBbox);
    };
  }, [map, padding]);
  return bbox;
}
