import { summarizePoints } from '@curbloop/domain/moderation/overview.js';
import { MIN_REPORTED_FAILURE_COUNT } from '@curbloop/domain/rentals/payments.js';
import {
  mergePointsTotalRows,
  selectPointsTotals,
  selectQueueCounts,
} from '../../db/moderation/overview.js';
import { runInTransaction } from '../transaction.js';

export function getQueueCounts(context) {
  return selectQueueCounts(context.db, MIN_REPORTED_FAILURE_COUNT);
}

export async function getPointsSummary(context) {
  return summarizePoints(await selectPointsTotals(context.db));
}

export function compactPointsTotals(context) {
  return runInTransaction(context, (transaction) => mergePointsTotalRows(transaction.db));
}
