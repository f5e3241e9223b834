import { requireSuccess } from '@curbloop/dev/apiClient.js';
import { createBboxAround, formatBbox } from '@curbloop/domain/map/geometry.js';

let positionCount = 0;

/** A position in New York's time zone, over 8 km from each other one that this function returns. */
export function createUniquePosition() {
  positionCount += 1;
  return { lat: 36 + (positionCount % 30) / 10, lng: -82 + Math.floor(positionCount / 30) / 10 };
}

export function postReport(user, fields) {
  return requireSuccess(
    user.post('/reports', { ...createUniquePosition(), type: 'empty', ...fields }),
  );
}

export function getMapAround(user, center, radiusMeters = 1000) {
  return requireSuccess(
    user.get(`/map?bbox=${formatBbox(createBboxAround(center, radiusMeters))}`),
  );
}

export async function getPointsBalance(user) {
  return (await requireSuccess(user.get('/me'))).points;
}

/** Starts `count` calls of `action(index)` at once and returns their results. */
export function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, (element, index) => action(index)));
}
