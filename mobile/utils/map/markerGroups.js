import { calculateLongitudeSpan } from '@curbloop/domain/map/geometry.js';
import Supercluster from 'supercluster';

export const MAX_MARKER_GROUPS = 110;
/** The width and height, in points, of a pin or a cluster. */
export const MARKER_SIZE = 44;
const PRICE_CHARACTER_WIDTH = 7.5;
const PRICE_PADDING_WIDTH = 20;
const TILE_SIZE = 256;
const CLUSTER_RADIUS = 38;
const MAX_ZOOM = 20;
const ZOOM_STEP = 0.25;
const WORLD_BBOX = [-180, -90, 180, 90];

/** Rounded to `ZOOM_STEP`, so that a pan does not change it. */
export function calculateZoom(bbox, viewWidth) {
  const zoom = Math.log2((360 / calculateLongitudeSpan(bbox)) * (viewWidth / TILE_SIZE));
  return Math.max(0, Math.min(MAX_ZOOM, Math.round(zoom / ZOOM_STEP) * ZOOM_STEP));
}

/** How many points `to` is east (`x`) and north (`y`) of `from` at `zoom`. */
export function measureScreenOffset(from, to, zoom) {
  const pointsPerDegree = (TILE_SIZE * 2 ** zoom) / 360;
  return {
    x: (to.lng - from.lng) * pointsPerDegree,
    y: ((to.lat - from.lat) * pointsPerDegree) / Math.cos((from.lat * Math.PI) / 180),
  };
}

function toFeature(point) {
  return {
    type: 'Feature',
    properties: point,
    geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
  };
}

/**
 * Groups the points that would overlap at `zoom`, into at most `MAX_MARKER_GROUPS` groups.
 *
 * @param {object[]} points Pins, which have a `layer`, and server clusters, which have a `count`.
 * @returns {{ id: string, lat: number, lng: number, count: number, pins: object[] }[]}
 */
export function groupMarkers(points, zoom) {
  // Supercluster has whole zoom levels only, so the fraction goes into the radius.
  const level = Math.floor(zoom);
  const index = new Supercluster({
    radius: CLUSTER_RADIUS / 2 ** (zoom - level),
    extent: TILE_SIZE,
    minZoom: level,
    maxZoom: level,
  });
  const features = index.load(points.map(toFeature)).getClusters(WORLD_BBOX, level);
  if (features.length > MAX_MARKER_GROUPS) return groupMarkers(points, zoom - 1);

  return features.map((feature) => {
    const leaves = feature.properties.cluster ? index.getLeaves(feature.id, Infinity) : [feature];
    const members = leaves.map((leaf) => leaf.properties);
    const [lng, lat] = feature.geometry.coordinates;
    return {
      id: members.map((member) => member.id).sort()[0],
      lat,
      lng,
      count: members.reduce((count, member) => count + (member.layer ? 1 : member.count), 0),
      pins: members.filter((member) => member.layer),
    };
  });
}

/**
 * Adds `priceText` to each group whose price label would touch no other marker.
 *
 * @param {(group: object) => string | undefined} getPriceText
 */
export function addPriceLabels(groups, zoom, getPriceText) {
  const widths = new Map(groups.map((group) => [group, MARKER_SIZE]));

  function hasRoom(group, width) {
    return groups.every((other) => {
      const { x, y } = measureScreenOffset(group, other, zoom);
      const isApart =
        Math.abs(y) >= CLUSTER_RADIUS || Math.abs(x) >= (width + widths.get(other)) / 2;
      return other === group || isApart;
    });
  }

  return groups.map((group) => {
    const priceText = getPriceText(group);
    if (!priceText) return group;
    const width = PRICE_PADDING_WIDTH + PRICE_CHARACTER_WIDTH * priceText.length;
    if (!hasRoom(group, width)) return group;
    widths.set(group, width);
    return { ...group, priceText };
  });
}
