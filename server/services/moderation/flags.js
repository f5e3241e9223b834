import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { FLAG_THRESHOLDS, MAX_FLAGS_PER_DAY } from '@curbloop/domain/moderation/flags.js';
import { incrementFlagCount, insertCase, openCase } from '../../db/moderation/cases.js';
import { lockContent, selectContent } from '../../db/moderation/content.js';
import { countFlagsSince, insertFlag, selectUserFlag } from '../../db/moderation/flags.js';
import { selectOffer } from '../../db/offers/offers.js';
import { lockRequestingUser } from '../accounts/users.js';
import { getServiceDayStart } from '../serviceDay.js';
import { runInTransaction } from '../transaction.js';
import { setContentHidden } from './contentActions.js';

/** On the user's own offer, the flag applies to its seeker. */
async function resolveTarget(context, user, { targetType, targetId }) {
  const offer = targetType === 'offer' && (await selectOffer(context.db, targetId));
  const isAboutSeeker = offer?.leaverId === user.id && offer.seekerId;
  return { targetType: isAboutSeeker ? 'offer_seeker' : targetType, targetId };
}

async function lockFlaggableContent(transaction, user, target) {
  const { targetType, targetId } = target;
  const { authorId } = (await selectContent(transaction.db, target)) ?? {};
  // The author's lock keeps a copy of their text from outliving the deletion of their account.
  await lockRequestingUser(transaction, user.id, [authorId]);
  const content = await lockContent(transaction.db, target);
  if (!content) throw new NotFoundError(targetType, targetId);
  if (content.authorId === user.id) {
    throw new RuleError('own_content', `the user is the author of ${targetType} ${targetId}`);
  }
  return content;
}

async function assertBelowDailyLimit(transaction, user) {
  const since = getServiceDayStart(transaction);
  if ((await countFlagsSince(transaction.db, user.id, since)) >= MAX_FLAGS_PER_DAY) {
    throw new RuleError('flag_limit_reached', `a user has ${MAX_FLAGS_PER_DAY} flags per day`);
  }
}

async function countFlagInCase(transaction, target, content) {
  const undecidedCase = await incrementFlagCount(transaction.db, target);
  if (undecidedCase) return undecidedCase;
  // Staff have removed the item, and a new case could end in its restoration.
  if (content.isHidden) throw new NotFoundError(target.targetType, target.targetId);
  return insertCase(transaction.db, {
    ...target,
    authorId: content.authorId,
    flaggedText: content.text,
    createdAt: transaction.clock.now(),
  });
}

/**
 * A user's second flag on an item returns their first, and counts for nothing.
 *
 * @throws {RuleError} `own_content` or `flag_limit_reached`
 */
export function createFlag(context, user, input) {
  return runInTransaction(context, async (transaction) => {
    const target = await resolveTarget(transaction, user, input);
    const content = await lockFlaggableContent(transaction, user, target);
    const existingFlag = await selectUserFlag(transaction.db, user.id, target.targetId);
    if (existingFlag) return existingFlag;
    await assertBelowDailyLimit(transaction, user);

    const { id: caseId, flagCount } = await countFlagInCase(transaction, target, content);
    const thresholds = FLAG_THRESHOLDS[target.targetType];
    if (flagCount === thresholds.queue) await openCase(transaction.db, caseId);
    if (flagCount === thresholds.hide) await setContentHidden(transaction, target, true);
    return insertFlag(transaction.db, {
      ...input,
      caseId,
      userId: user.id,
      createdAt: context.clock.now(),
    });
  });
}
