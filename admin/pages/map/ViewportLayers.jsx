import { decodeCellBbox } from '@curbloop/domain/map/cells.js';
import { OCCUPANCY_LABELS } from '@curbloop/domain/map/zones.js';
import { Rectangle, Tooltip } from 'react-leaflet';
import { MapPin } from '../../components/map/MapPin.jsx';
import { formatCount, formatNumber, formatTime } from '../../utils/format.js';
import { LIVE_LAYERS } from './liveLayers.jsx';

export function countClusteredPins(clusters, layers) {
  const counts = clusters.flatMap(({ layerCounts }) =>
    layers.map((layer) => layerCounts[layer] ?? 0),
  );
  return counts.reduce((sum, count) => sum + count, 0);
}

function Zone({ zone: { id, occupancy, reportCount, updatedAt } }) {
  const { west, south, east, north } = decodeCellBbox(id);
  return (
    <Rectangle
      bounds={[
        [south, west],
        [north, east],
      ]}
      className={`zone zone-${occupancy}`}
    >
      <Tooltip sticky>
        {OCCUPANCY_LABELS[occupancy]}: {formatCount(reportCount, 'report')}, the latest at{' '}
        {formatTime(updatedAt)}
      </Tooltip>
    </Rectangle>
  );
}

function Pin({ layer, pin }) {
  const { detail, ...pinProps } = LIVE_LAYERS[layer].describePin(pin);
  return (
    <MapPin position={pin} {...pinProps}>
      <p>{detail}</p>
    </MapPin>
  );
}

function Cluster({ cluster, layers }) {
  const count = countClusteredPins([cluster], layers);
  if (count === 0) return null;
  return (
    <MapPin position={cluster} symbol={formatNumber(count)} title={formatCount(count, 'item')}>
      <p>Zoom in to see each one.</p>
    </MapPin>
  );
}

/** @param {object} props.viewport A result of `GET /map`. */
export function ViewportLayers({ viewport, layers }) {
  return (
    <>
      {viewport.zones.map((zone) => (
        // Leaflet reads className once, so a new occupancy needs a new rectangle.
        <Zone key={`${zone.id}:${zone.occupancy}`} zone={zone} />
      ))}
      {layers.flatMap((layer) =>
        viewport[layer].map((pin) => <Pin key={pin.id} layer={layer} pin={pin} />),
      )}
      {viewport.clusters.map((cluster) => (
        <Cluster key={cluster.id} cluster={cluster} layers={layers} />
      ))}
    </>
  );
}
