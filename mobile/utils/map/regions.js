import { calculateLongitudeSpan, createBboxAround } from '@curbloop/domain/map/geometry.js';

// Grid steps are this width times a power of two, so grid lines fall on zone edges and on ±180°.
const ZONE_WIDTH_DEGREES = 360 / 2 ** 15;
const SNAP_STEPS_PER_VIEWPORT = 4;
const MAX_PADDING_FACTOR = 4;

export function toLatLng({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function fromLatLng({ latitude, longitude }) {
  return { lat: latitude, lng: longitude };
}

export function createRegion(center, radiusMeters) {
  const bbox = createBboxAround(center, radiusMeters);
  return {
    ...toLatLng(center),
    latitudeDelta: bbox.north - bbox.south,
    longitudeDelta: calculateLongitudeSpan(bbox),
  };
}

function wrapLongitude(lng) {
  return ((lng + 540) % 360) - 180;
}

export function getRegionBbox({ latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Google Maps reports a negative delta for a region that crosses the antimeridian.
  const spanDegrees = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const coversAllLongitudes = spanDegrees >= 180;
  return {
    west: coversAllLongitudes ? -180 : wrapLongitude(longitude - spanDegrees / 2),
    south: Math.max(-90, latitude - latitudeDelta / 2),
    east: coversAllLongitudes ? 180 : wrapLongitude(longitude + spanDegrees / 2),
    north: Math.min(90, latitude + latitudeDelta / 2),
  };
}

/** Grows `bbox` to a grid, so that a small pan repeats the same request and query key. */
export function snapBbox(bbox) {
  const idealStepDegrees = calculateLongitudeSpan(bbox) / SNAP_STEPS_PER_VIEWPORT;
  const exponent = Math.max(-4, Math.ceil(Math.log2(idealStepDegrees / ZONE_WIDTH_DEGREES)));
  const stepDegrees = ZONE_WIDTH_DEGREES * 2 ** exponent;
  return {
    west: Math.floor(bbox.west / stepDegrees) * stepDegrees,
    south: Math.floor(bbox.south / stepDegrees) * stepDegrees,
    east: Math.ceil(bbox.east / stepDegrees) * stepDegrees,
    north: Math.ceil(bbox.north / stepDegrees) * stepDegrees,
  };
}

/** Both platforms report the region inside `mapPadding`. This is the region of the whole view. */
export function addPaddingToRegion(region, { top, bottom }, viewHeight) {
  const innerHeight = Math.max(viewHeight - top - bottom, viewHeight / MAX_PADDING_FACTOR);
  const degreesPerPoint = region.latitudeDelta / innerHeight;
  return {
    ...region,
    latitude: region.latitude + (degreesPerPoint * (top - bottom)) / 2,
    latitudeDelta: region.latitudeDelta + degreesPerPoint * (top + bottom),
  };
}
