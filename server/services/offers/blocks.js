import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { MAX_BLOCKS_PER_USER } from '@curbloop/domain/offers/limits.js';
import { selectUser } from '../../db/accounts/users.js';
import {
  deleteBlock,
  insertBlock,
  selectAuthorId,
  selectBlock,
  selectBlocks,
} from '../../db/offers/blocks.js';
import { selectActiveOffer, selectOffer } from '../../db/offers/offers.js';
import { serializePublicVehicle } from '../../serializers/vehicles.js';
import { lockRequestingUser } from '../accounts/users.js';
import { publishUserChange } from '../events.js';
import { runInTransaction } from '../transaction.js';
import { saveOfferPin } from './visibility.js';

/** On the user's own offer, the block applies to its seeker. */
async function resolveBlockTarget({ db }, user, target) {
  if (target.targetType !== 'offer') return { blockedId: await selectAuthorId(db, target) };

  const offer = await selectOffer(db, target.targetId);
  if (offer?.leaverId === user.id && offer.seekerId) {
    return { blockedId: offer.seekerId, vehicle: offer.seekerVehicle };
  }
  return { blockedId: offer?.leaverId, vehicle: offer?.vehicle };
}

async function applyBlockChange(transaction, { id, blockerId, blockedId }) {
  for (const userId of [blockerId, blockedId]) {
    const offer = await selectActiveOffer(transaction.db, userId);
    if (offer?.status === 'open') await saveOfferPin(transaction, offer);
  }
  publishUserChange(transaction, blockerId, 'blocks', id);
}

export async function listBlocks(context, user) {
  return { items: await selectBlocks(context.db, user.id) };
}

export async function blockAuthor(context, user, target) {
  const { targetType, targetId } = target;
  const { blockedId, vehicle } = await resolveBlockTarget(context, user, target);
  if (!blockedId) throw new NotFoundError(targetType, targetId);
  if (blockedId === user.id) {
    throw new RuleError('own_content', `the user is the author of ${targetType} ${targetId}`);
  }

  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, user.id, [blockedId]);
    if ((await selectUser(transaction.db, blockedId)).deletedAt) {
      throw new NotFoundError(targetType, targetId);
    }
    const blocks = await selectBlocks(transaction.db, user.id);
    const existingBlock = blocks.find((block) => block.targetId === targetId);
    if (existingBlock) return existingBlock;
    if (blocks.length >= MAX_BLOCKS_PER_USER) {
      throw new RuleError(
        'block_limit_reached',
        `a user has at most ${MAX_BLOCKS_PER_USER} blocks`,
      );
    }

    const block = await insertBlock(transaction.db, {
      ...target,
      blockerId: user.id,
      blockedId,
      vehicle: serializePublicVehicle(vehicle),
      createdAt: context.clock.now(),
    });
    await applyBlockChange(transaction, block);
    return block;
  });
}

export async function removeBlock(context, user, blockId) {
  const block = await selectBlock(context.db, user.id, blockId);
  if (!block) throw new NotFoundError('block', blockId);

  await runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, user.id, [block.blockedId]);
    await deleteBlock(transaction.db, block.id);
    await applyBlockChange(transaction, block);
  });
}
