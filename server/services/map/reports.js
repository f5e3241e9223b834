import { NotFoundError } from '@curbloop/domain/errors.js';
import { encodeCell } from '@curbloop/domain/map/cells.js';
import { MAX_REWARDED_REPORTS_PER_DAY, REPORT_LIFETIME_MS } from '@curbloop/domain/map/reports.js';
import { countRemainingSpaces } from '@curbloop/domain/parking/outcomes.js';
import { assertSafeSpeed } from '@curbloop/domain/speedCheck.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import { insertReport, selectLiveReport } from '../../db/map/reports.js';
import { serializeReport } from '../../serializers/reports.js';
import { lockRequestingUser } from '../accounts/users.js';
import { notifyNearbyUsers } from '../notifications/notify.js';
import { awardPoints, countAwardsToday } from '../points.js';
import { runInTransaction } from '../transaction.js';
import { removeMapPin, saveMapPin } from './mapPins.js';

async function rewardReport(transaction, { id, userId, type }) {
  if (type !== 'empty') return { pointsEarned: 0, dailyLimitReached: false };

  const rewardCount = await countAwardsToday(transaction, userId, 'report');
  if (rewardCount >= MAX_REWARDED_REPORTS_PER_DAY) {
    return { pointsEarned: 0, dailyLimitReached: true };
  }

  const pointsEarned = await awardPoints(transaction, { userId, reason: 'report', refId: id });
  return { pointsEarned, dailyLimitReached: false };
}

/** Makes the map match `report`. One whose spaces are used up still counts toward its zone. */
export function syncReportPin(transaction, report) {
  if (report.hidden) return removeMapPin(transaction, report.id);
  const isZoneOnly = countRemainingSpaces(report) === 0;
  return saveMapPin(transaction, 'reports', serializeReport(report), { isZoneOnly });
}

export function createReport(context, user, input) {
  assertSafeSpeed(input);
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, user.id);
    const createdAt = context.clock.now();
    const report = await insertReport(transaction.db, {
      ...input,
      userId: user.id,
      geohash: encodeCell(input),
      createdAt,
      expiresAt: addMilliseconds(createdAt, REPORT_LIFETIME_MS),
    });
    await syncReportPin(transaction, report);
    await notifyNearbyUsers(transaction, { type: 'report', authorId: user.id, pinId: report.id });
    return { report, reward: await rewardReport(transaction, report) };
  });
}

/** @throws {NotFoundError} If the report has expired, is hidden or has no spaces left. */
export async function getLiveReport(context, reportId) {
  const report = await selectLiveReport(context.db, reportId, context.clock.now());
  if (!report || countRemainingSpaces(report) === 0) throw new NotFoundError('report', reportId);
  return report;
}
