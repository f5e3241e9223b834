import 'leaflet/dist/leaflet.css';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AttributionControl, MapContainer, ScaleControl, useMap } from 'react-leaflet';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useMapBbox } from '../../hooks/useMapBbox.js';
import { createStreetLayer } from './streetLayers.js';
import './StreetMap.css';

const STREET_PADDING = 0.25;

function Streets() {
  const map = useMap();
  const bbox = useMapBbox(map, STREET_PADDING);
  const { data: streets } = useApiQuery('/streets', {
    parameters: { bbox },
    enabled: bbox !== null,
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });

  useEffect(() => {
    if (!streets) return;
    const layer = createStreetLayer(map, streets.items).addTo(map);
    return () => layer.remove();
  }, [map, streets, bbox]);

  return null;
}

/** A map of the imported streets. It uses no tile service. Takes the props of `MapContainer`. */
export function StreetMap({ children, ...mapProps }) {
  return (
    <MapContainer
      className="street-map"
      minZoom={4}
      maxZoom={19}
      scrollWheelZoom={false}
      attributionControl={false}
      worldCopyJump
      {...mapProps}
    >
      <Streets />
      <ScaleControl imperial={false} />
      <AttributionControl prefix="© OpenStreetMap contributors" />
      {children}
    </MapContainer>
  );
}
