import {
  calculateDistanceMeters,
  createBboxAround,
  formatBbox,
} from '@curbloop/domain/map/geometry.js';
import { slicePathEnd } from '@curbloop/domain/map/paths.js';
import { decodePolyline } from '@curbloop/domain/mapData/polyline.js';
import { requireSuccess, sendRequest } from '../apiClient.js';

const PARKING_ROAD_CLASSES = ['secondary', 'tertiary', 'residential'];
const SAMPLE_INTERVAL_METERS = 35;

function sampleStreet(street) {
  const points = decodePolyline(street.polyline);
  const positions = [];
  for (let lengthMeters = SAMPLE_INTERVAL_METERS; ; lengthMeters += SAMPLE_INTERVAL_METERS) {
    const [position] = slicePathEnd(points, lengthMeters);
    if (position === points[0]) return positions;
    positions.push(position);
  }
}

/** Positions along the imported streets within `radiusMeters`. Empty outside the imported area. */
export async function loadStreetPositions(apiUrl, center, radiusMeters) {
  const bbox = formatBbox(createBboxAround(center, radiusMeters));
  const { items } = await requireSuccess(sendRequest(apiUrl, 'GET', `/streets?bbox=${bbox}`));
  return items
    .filter((street) => PARKING_ROAD_CLASSES.includes(street.roadClass))
    .flatMap(sampleStreet)
    .filter((position) => calculateDistanceMeters(position, center) <= radiusMeters);
}
