import { summarizePoints } from '@curbloop/domain/moderation/overview.js';
import { MIN_REPORTED_FAILURE_COUNT } from '@curbloop/domain/rentals/payments.js';
import { selectPointsTotals, selectQueueCounts } from '../../db/moderation/overview.js';

export function getQueueCounts(context) {
  return selectQueueCounts(context.db, MIN_REPORTED_FAILURE_COUNT);
}

export async function getPointsSummary(context) {
  return summarizePoints(await selectPointsTotals(context.db));
}
