import polyline from '@mapbox/polyline';

// Valhalla's precision: six decimal places, about 0.1 m.
const PRECISION = 6;

/** @param {{ lat: number, lng: number }[]} positions */
export function encodePolyline(positions) {
  return polyline.encode(
    positions.map(({ lat, lng }) => [lat, lng]),
    PRECISION,
  );
}

/** @returns {{ lat: number, lng: number }[]} */
export function decodePolyline(encodedPolyline) {
  return polyline.decode(encodedPolyline, PRECISION).map(([lat, lng]) => ({ lat, lng }));
}
