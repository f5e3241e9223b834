import { LEADERBOARD_SIZE } from '@curbloop/domain/community/leaderboard.js';
import {
  moveChangesIntoHistogram,
  selectTopUsers,
  selectUserRank,
} from '../../db/community/leaderboard.js';
import { runInTransaction } from '../transaction.js';

export async function getLeaderboard(context, user) {
  const [topUsers, viewer] = await Promise.all([
    selectTopUsers(context.db, LEADERBOARD_SIZE),
    selectUserRank(context.db, user.id),
  ]);
  return { topUsers, viewer };
}

export function mergeXpHistogram(context) {
  return runInTransaction(context, (transaction) => moveChangesIntoHistogram(transaction.db));
}
