import { ROAD_CLASSES } from '@curbloop/domain/mapData/layers.js';
import { decodePolyline } from '@curbloop/domain/mapData/polyline.js';
import leaflet from 'leaflet';

const REFERENCE_ZOOM = 15;
const WIDTH_FACTOR_PER_ZOOM = 1.6;
const LABEL_SPACING_PIXELS = 90;
const MIN_LABELLED_LENGTH_PIXELS = 100;

/** Line widths at `REFERENCE_ZOOM`. */
const ROAD_WIDTHS_PIXELS = {
  motorway: 9,
  trunk: 9,
  primary: 9,
  secondary: 8,
  tertiary: 7,
  residential: 5,
  service: 2,
  path: 1,
};

/** The segments of a street that are well inside the view, from its middle outwards. */
function listLabelAnchors(map, points) {
  const view = map.getBounds().pad(-0.08);
  const pixels = points.map((point) => map.latLngToLayerPoint(point));
  if (pixels[0].distanceTo(pixels.at(-1)) < MIN_LABELLED_LENGTH_PIXELS) return [];

  const streetMiddle = pixels[0].add(pixels.at(-1)).divideBy(2);
  return pixels
    .slice(1)
    .map((end, index) => {
      const { x, y } = end.subtract(pixels[index]);
      return { pixel: end.add(pixels[index]).divideBy(2), angleRadians: Math.atan(y / x) };
    })
    .filter(({ pixel }) => view.contains(map.layerPointToLatLng(pixel)))
    .sort(
      (first, second) =>
        first.pixel.distanceTo(streetMiddle) - second.pixel.distanceTo(streetMiddle),
    );
}

function createLabel(map, name, { pixel, angleRadians }) {
  // Leaflet would parse a string as HTML.
  const html = leaflet.DomUtil.create('span', 'street-label');
  html.textContent = name;
  html.ariaHidden = 'true';
  html.style.rotate = `${angleRadians}rad`;
  return leaflet.marker(map.layerPointToLatLng(pixel), {
    icon: leaflet.divIcon({ html, className: '', iconSize: [0, 0] }),
    pane: 'shadowPane',
    interactive: false,
    keyboard: false,
  });
}

function createLabels(map, streets) {
  const anchorsByName = new Map();
  for (const { name, points } of streets) {
    if (!name || anchorsByName.has(name)) continue;
    const usedAnchors = [...anchorsByName.values()];
    const anchor = listLabelAnchors(map, points).find(({ pixel }) =>
      usedAnchors.every((used) => used.pixel.distanceTo(pixel) > LABEL_SPACING_PIXELS),
    );
    if (anchor) anchorsByName.set(name, anchor);
  }
  return [...anchorsByName].map(([name, anchor]) => createLabel(map, name, anchor));
}

/** The items of `GET /streets` as one layer, for the map's current zoom. CSS gives the colours. */
export function createStreetLayer(map, items) {
  const streets = items.map((street) => ({ ...street, points: decodePolyline(street.polyline) }));
  const widthFactor = WIDTH_FACTOR_PER_ZOOM ** (map.getZoom() - REFERENCE_ZOOM);
  const lines = ROAD_CLASSES.toReversed().map((roadClass) =>
    leaflet.polyline(
      streets.filter((street) => street.roadClass === roadClass).map((street) => street.points),
      {
        pane: 'tilePane',
        className: `street street-${roadClass}`,
        weight: ROAD_WIDTHS_PIXELS[roadClass] * widthFactor,
        interactive: false,
      },
    ),
  );
  return leaflet.layerGroup([...lines, ...createLabels(map, streets)]);
}
