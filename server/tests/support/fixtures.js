import { requireSuccess } from '@curbloop/dev/apiClient.js';
import { createBboxAround, formatBbox } from '@curbloop/domain/map/geometry.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';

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

export async function getPointsAndXp(user) {
  const { points, xp } = (await user.get('/me')).body;
  return { points, xp };
}

/** Starts `count` calls of `action(index)` at once and returns their results. */
export function runConcurrently(count, action) {
  return Promise.all(Array.from({ length: count }, (element, index) => action(index)));
}
