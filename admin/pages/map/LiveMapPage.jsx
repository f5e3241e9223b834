import { PIN_LAYERS } from '@curbloop/domain/map/layers.js';
import { useState } from 'react';
import { ErrorNotice } from '../../components/feedback/Notice.jsx';
import { QueryView } from '../../components/feedback/QueryView.jsx';
import { Page } from '../../components/layout/Page.jsx';
import { StreetMap } from '../../components/map/StreetMap.jsx';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { useLiveViewportQuery } from '../../hooks/useLiveViewport.js';
import { useMapBbox } from '../../hooks/useMapBbox.js';
import { formatNumber } from '../../utils/format.js';
import { LIVE_LAYERS } from './liveLayers.jsx';
import { countClusteredPins, ViewportLayers } from './ViewportLayers.jsx';
import './LiveMapPage.css';

function countPins(viewport, layer) {
  return viewport[layer].length + countClusteredPins(viewport.clusters, [layer]);
}

export function LiveMapPage() {
  const [map, setMap] = useState(null);
  const [layers, setLayers] = useState(PIN_LAYERS);
  const configQuery = useApiQuery('/config', { staleTime: 'static' });
  const { data: viewport, error } = useLiveViewportQuery(useMapBbox(map));

  function toggleLayer(layer) {
    setLayers(
      layers.includes(layer) ? layers.filter((other) => other !== layer) : [...layers, layer],
    );
  }

  const layerToggles = (
    <div className="row" role="group" aria-label="Layers">
      {PIN_LAYERS.map((layer) => (
        <button
          key={layer}
          type="button"
          className="layer-toggle"
          aria-pressed={layers.includes(layer)}
          onClick={() => toggleLayer(layer)}
        >
          {LIVE_LAYERS[layer].label}
          {viewport && ` · ${formatNumber(countPins(viewport, layer))}`}
        </button>
      ))}
    </div>
  );

  return (
    <Page title="Live map" description="What drivers see right now." actions={layerToggles}>
      <ErrorNotice error={error} />
      <QueryView query={configQuery}>
        {({ mapCenter }) => (
          <StreetMap ref={setMap} center={mapCenter} zoom={16} scrollWheelZoom>
            {viewport && <ViewportLayers viewport={viewport} layers={layers} />}
          </StreetMap>
        )}
      </QueryView>
    </Page>
  );
}
