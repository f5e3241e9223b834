import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { closeCase, selectCase, selectOpenCasePage } from '../../db/moderation/cases.js';
import { lockContent, selectContent } from '../../db/moderation/content.js';
import { selectCaseFlags } from '../../db/moderation/flags.js';
import { runWithPartiesLocked } from '../accounts/partyLocks.js';
import { notifyUser } from '../notifications/notify.js';
import { createPage } from '../pagination.js';
import { reverseAward } from '../points.js';
import { recordStaffAction } from './auditLog.js';
import { removeContent, restoreContent } from './contentActions.js';

const MAX_LISTED_FLAGS = 100;
const DECIDED_STATUSES = { restore: 'restored', remove: 'removed' };

const REMOVAL_TITLES = {
  report: 'Your report was removed',
  parking_info: 'Your Parking Info was removed',
  listing: 'Your listing was removed',
  offer: 'Your Switch Offer was removed',
  offer_seeker: 'A flag on your handoff was upheld',
};

export async function listOpenCases(context, pageQuery) {
  return createPage(await selectOpenCasePage(context.db, pageQuery), pageQuery.limit);
}

async function getCase(context, caseId) {
  const moderationCase = await selectCase(context.db, caseId);
  if (!moderationCase) throw new NotFoundError('case', caseId);
  return moderationCase;
}

export async function getCaseDetails(context, caseId) {
  const moderationCase = await getCase(context, caseId);
  return {
    moderationCase,
    content: await selectContent(context.db, moderationCase),
    flags: await selectCaseFlags(context.db, caseId, MAX_LISTED_FLAGS),
  };
}

async function penalizeAuthor(transaction, { authorId, targetType, targetId }) {
  await reverseAward(transaction, { userId: authorId, refId: targetId });
  await notifyUser(transaction, {
    userId: authorId,
    type: 'account',
    refId: targetId,
    title: REMOVAL_TITLES[targetType],
    body: 'Our team reviewed it after it was flagged. Any points it earned were taken back.',
  });
}

/**
 * @param {'restore' | 'remove'} decision.action
 * @throws {RuleError} `own_content` or `case_closed`
 */
export async function decideCase(context, staff, caseId, { action, note }) {
  const { authorId, targetType, targetId } = await getCase(context, caseId);
  if (authorId === staff.id) {
    throw new RuleError('own_content', `case ${caseId} must be decided by another admin`);
  }

  const users = { userId: authorId, staffId: staff.id };
  return runWithPartiesLocked(context, users, async (transaction) => {
    const content = await lockContent(transaction.db, { targetType, targetId });
    const decidedCase = await closeCase(transaction.db, caseId, {
      status: DECIDED_STATUSES[action],
      decidedAt: context.clock.now(),
    });
    if (!decidedCase) throw new RuleError('case_closed', `case ${caseId} is already decided`);

    const applyDecision = action === 'remove' ? removeContent : restoreContent;
    if (content) await applyDecision(transaction, decidedCase);
    if (action === 'remove' && decidedCase.authorId) await penalizeAuthor(transaction, decidedCase);
    await recordStaffAction(transaction, { staffId: staff.id, action, targetType, targetId, note });
    return selectCase(transaction.db, caseId);
  });
}
