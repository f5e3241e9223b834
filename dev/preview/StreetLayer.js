import { createStreetLayer } from '@curbloop/admin/components/map/streetLayers.js';
import { useEffect } from 'react';
import { useMap } from 'react-leaflet';

const MIN_STREET_ZOOM = 11;
const STREET_PADDING = 0.3;

/** Draws the imported streets as the staff site does, in place of the platform's map tiles. */
export function StreetLayer({ apiUrl }) {
  const map = useMap();

  useEffect(() => {
    let layer;
    let latestRequest;

    async function drawStreets() {
      if (map.getZoom() < MIN_STREET_ZOOM) return;
      const bbox = map.getBounds().pad(STREET_PADDING).toBBoxString();
      const request = fetch(`${apiUrl}/streets?bbox=${bbox}`);
      latestRequest = request;
      // Offline, the streets that are already drawn stay.
      const body = await request.then((response) => response.json()).catch(() => ({}));
      if (!body.items || request !== latestRequest) return;

      layer?.remove();
      layer = createStreetLayer(map, body.items).addTo(map);
    }

    drawStreets();
    map.on('moveend', drawStreets);
    return () => {
      latestRequest = null;
      map.off('moveend', drawStreets);
      layer?.remove();
    };
  }, [map, apiUrl]);

  return null;
}
