import { computeDestinationPoint, getBoundsOfDistance, getDistance } from 'geolib';

const DISTANCE_PRECISION_METERS = 0.01;
// geolib measures distances on a sphere of this radius, but defaults to another for offsets.
export const EARTH_RADIUS_METERS = 6378137;

/** Great-circle distance between two `{ lat, lng }` positions. */
export function calculateDistanceMeters(from, to) {
  return getDistance(from, to, DISTANCE_PRECISION_METERS);
}

/** The position `distanceMeters` from `origin` along `bearingDegrees`, clockwise from north. */
export function offsetPosition(origin, distanceMeters, bearingDegrees) {
  const point = computeDestinationPoint(
    origin,
    distanceMeters,
    bearingDegrees,
    EARTH_RADIUS_METERS,
  );
  return { lat: point.latitude, lng: point.longitude };
}

/** The smallest bbox that holds the circle. `west > east` when it crosses the antimeridian. */
export function createBboxAround(center, radiusMeters) {
  const [southWest, northEast] = getBoundsOfDistance(center, radiusMeters);
  return {
    west: southWest.longitude,
    south: southWest.latitude,
    east: northEast.longitude,
    north: northEast.latitude,
  };
}

export function isInsideBbox({ lat, lng }, { west, south, east, north }) {
  if (lat < south || lat > north) return false;
  return west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
}

export function calculateLongitudeSpan({ west, east }) {
  return west <= east ? east - west : east - west + 360;
}

export function calculateBboxCenter(bbox) {
  const lng = bbox.west + calculateLongitudeSpan(bbox) / 2;
  return { lat: (bbox.south + bbox.north) / 2, lng: lng > 180 ? lng - 360 : lng };
}

/** One or two bboxes that cover `bbox` without crossing the antimeridian. */
export function splitAtAntimeridian(bbox) {
  if (bbox.west <= bbox.east) return [bbox];
  return [
    { ...bbox, east: 180 },
    { ...bbox, west: -180 },
  ];
}

export function formatBbox({ west, south, east, north }) {
  return `${west},${south},${east},${north}`;
}

export function formatCoordinates({ lat, lng }) {
  return `${lat},${lng}`;
}
