import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import {
  MAX_OUTCOME_DISTANCE_METERS,
  MAX_OUTCOMES_PER_DAY,
} from '@curbloop/domain/parking/outcomes.js';
import {
  incrementOutcomeCount,
  insertReportOutcome,
  selectVisitedReportIds,
} from '../../db/map/reportOutcomes.js';
import { lockRequestingUser } from '../accounts/users.js';
import { getLiveReport, syncReportPin } from '../map/reports.js';
import { getServiceDayStart } from '../serviceDay.js';
import { runInTransaction } from '../transaction.js';

function assertAtEmptySpot(report, position) {
  if (report.type !== 'empty') {
    throw new RuleError('report_not_empty', `type must be empty; the report is ${report.type}`);
  }
  const distanceMeters = calculateDistanceMeters(position, report);
  if (distanceMeters > MAX_OUTCOME_DISTANCE_METERS) {
    throw new RuleError(
      'too_far_from_report',
      `position must be within ${MAX_OUTCOME_DISTANCE_METERS} m of the report; it is ${Math.ceil(distanceMeters)} m away`,
    );
  }
}

async function assertBelowDailyLimit(transaction, userId) {
  const since = getServiceDayStart(transaction);
  const reportIds = await selectVisitedReportIds(transaction.db, userId, since);
  if (reportIds.length >= MAX_OUTCOMES_PER_DAY) {
    throw new RuleError(
      'outcome_limit_reached',
      `the user has reached the limit of ${MAX_OUTCOMES_PER_DAY} outcomes per day`,
    );
  }
}

/** Uses up one of the report's spaces. The zone's score does not change. */
export function recordReportOutcome(context, user, reportId, position) {
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, user.id);
    assertAtEmptySpot(await getLiveReport(transaction, reportId), position);
    await assertBelowDailyLimit(transaction, user.id);

    const outcome = { reportId, userId: user.id, createdAt: context.clock.now() };
    if (!(await insertReportOutcome(transaction.db, outcome))) {
      throw new RuleError('outcome_exists', `the user has an outcome for report ${reportId}`);
    }
    const report = await incrementOutcomeCount(transaction.db, reportId);
    if (!report) throw new NotFoundError('report', reportId);
    await syncReportPin(transaction, report);
  });
}
