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

/** The point of the line through `points` that is nearest to `position`, for distances within a town. */
export function findNearestPoint(points, position) {
  const lngScale = Math.cos((position.lat * Math.PI) / 180);
  function calculateOffset(to, from) {
    return { x: (to.lng - from.lng) * lngScale, y: to.lat - from.lat };
  }

  let nearest = { point: points[0], offsetLength: Infinity };
  for (let index = 1; index < points.length; index += 1) {
    const start = points[index - 1];
    const segment = calculateOffset(points[index], start);
    const target = calculateOffset(position, start);
    const projection =
      (target.x * segment.x + target.y * segment.y) / (segment.x ** 2 + segment.y ** 2 || 1);
    const fraction = Math.min(Math.max(projection, 0), 1);
    const offsetLength = Math.hypot(
      target.x - fraction * segment.x,
      target.y - fraction * segment.y,
    );
    if (offsetLength < nearest.offsetLength) {
      const point = {
        lat: start.lat + fraction * segment.y,
        lng: start.lng + (fraction * segment.x) / lngScale,
      };
      nearest = { point, offsetLength };
    }
  }
  return nearest.point;
}
