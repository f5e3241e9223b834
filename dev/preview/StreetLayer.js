import { decodePolyline } from '@curbloop/domain/mapData/polyline.js';
import leaflet from 'leaflet';
import { useEffect } from 'react';
import { useMap } from 'react-leaflet';

const MIN_STREET_ZOOM = 11;
const MIN_LABEL_LENGTH_PIXELS = 80;
const LABEL_SPACING_PIXELS = 70;
const MAJOR_ROAD = { color: '#fde9b5', weight: 9 };
const ROAD_STYLES = {
  motorway: MAJOR_ROAD,
  trunk: MAJOR_ROAD,
  primary: MAJOR_ROAD,
  secondary: { weight: 9 },
  tertiary: { weight: 7 },
  residential: { weight: 5 },
  service: { weight: 2 },
  path: { weight: 1 },
};

function createStreetLabels(map, streets) {
  const labels = [];
  const usedNames = new Set();
  const usedPoints = [];
  for (const { name, points } of streets) {
    const visiblePoints = points.filter((point) => map.getBounds().contains(point));
    if (!name || usedNames.has(name) || visiblePoints.length < 2) continue;
    const pixels = visiblePoints.map((point) => map.latLngToLayerPoint(point));
    const [start, end] = pixels.slice(Math.floor(pixels.length / 2) - 1);
    const middle = start.add(end).divideBy(2);
    const isCrowded = usedPoints.some((point) => point.distanceTo(middle) < LABEL_SPACING_PIXELS);
    if (isCrowded || pixels[0].distanceTo(pixels.at(-1)) < MIN_LABEL_LENGTH_PIXELS) continue;

    const html = leaflet.DomUtil.create('div', 'preview-street-name');
    html.textContent = name;
    html.ariaHidden = 'true';
    html.style.transform = `translate(-50%, -50%) rotate(${Math.atan((end.y - start.y) / (end.x - start.x))}rad)`;
    const icon = leaflet.divIcon({ html, className: '', iconSize: [0, 0] });
    labels.push(
      leaflet.marker(map.layerPointToLatLng(middle), {
        icon,
        pane: 'shadowPane',
        interactive: false,
        keyboard: false,
      }),
    );
    usedNames.add(name);
    usedPoints.push(middle);
  }
  return labels;
}

/** Draws the imported streets, in place of the platform's map tiles. */
export function StreetLayer({ apiUrl }) {
  const map = useMap();

  useEffect(() => {
    const renderer = leaflet.svg({ pane: 'tilePane', padding: 0.3 });
    const layerGroup = leaflet.layerGroup().addTo(map);
    let latestRequest;

    async function drawStreets() {
      if (map.getZoom() < MIN_STREET_ZOOM) return;
      const request = fetch(`${apiUrl}/streets?bbox=${map.getBounds().pad(0.3).toBBoxString()}`);
      latestRequest = request;
      // Offline, the streets that are already drawn stay.
      const body = await request.then((response) => response.json()).catch(() => ({}));
      if (!body.items || request !== latestRequest) return;

      const streets = body.items.map((street) => ({
        ...street,
        points: decodePolyline(street.polyline),
      }));
      const scale = 1.6 ** (map.getZoom() - 15);
      layerGroup.clearLayers();
      for (const { points, roadClass } of streets.toReversed()) {
        const { color = '#fff', weight } = ROAD_STYLES[roadClass];
        layerGroup.addLayer(
          leaflet.polyline(points, { renderer, color, weight: weight * scale, interactive: false }),
        );
      }
      createStreetLabels(map, streets).forEach((label) => layerGroup.addLayer(label));
    }

    drawStreets();
    map.on('moveend', drawStreets);
    return () => {
      latestRequest = null;
      map.off('moveend', drawStreets);
      layerGroup.remove();
    };
  }, [map, apiUrl]);

  return null;
}
