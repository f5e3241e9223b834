import { MAX_PARKING_INFO_PER_DAY } from '@curbloop/domain/community/parkingInfo.js';
import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import {
  deleteParkingInfo,
  insertParkingInfo,
  lockParkingInfo,
  selectAuthorParkingInfoPage,
  selectParkingInfo,
  updateParkingInfo,
} from '../../db/community/parkingInfo.js';
import { serializeParkingInfoPin } from '../../serializers/community/parkingInfo.js';
import { lockRequestingUser } from '../accounts/users.js';
import { publishUserChange } from '../events.js';
import { removeMapPin, saveMapPin } from '../map/mapPins.js';
import { createPage } from '../pagination.js';
import { attachPhotos, releasePhotos } from '../photos/photos.js';
import { awardPoints, countAwardsToday, reverseAward } from '../points.js';
import { runInTransaction } from '../transaction.js';

/** Brings the map and the author's phones up to date with a row that the caller changed. */
export async function syncParkingInfoPin(transaction, item) {
  if (item.hidden) await removeMapPin(transaction, item.id);
  else await saveMapPin(transaction, 'parkingInfo', serializeParkingInfoPin(item));
  if (item.userId) publishUserChange(transaction, item.userId, 'parkingInfo', item.id);
}

async function publishItem(transaction, item) {
  const { id, userId, photoIds } = item;
  await attachPhotos(transaction, { userId, entityId: id, photoIds });
  await syncParkingInfoPin(transaction, item);
}

async function lockOwnItem(transaction, user, itemId) {
  await lockRequestingUser(transaction, user.id);
  const item = await lockParkingInfo(transaction.db, itemId);
  if (item?.userId !== user.id) throw new NotFoundError('Parking Info item', itemId);
  return item;
}

export function createParkingInfo(context, user, input) {
  const userId = user.id;
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, userId);
    const itemCount = await countAwardsToday(transaction, userId, 'parking_info');
    if (itemCount >= MAX_PARKING_INFO_PER_DAY) {
      throw new RuleError(
        'parking_info_limit_reached',
        `a user may add at most ${MAX_PARKING_INFO_PER_DAY} Parking Info items per day`,
      );
    }
    const createdAt = context.clock.now();
    const item = await insertParkingInfo(transaction.db, { ...input, userId, createdAt });
    await publishItem(transaction, item);
    const award = { userId, reason: 'parking_info', refId: item.id };
    return { item, pointsEarned: await awardPoints(transaction, award) };
  });
}

export function editParkingInfo(context, user, itemId, changes) {
  return runInTransaction(context, async (transaction) => {
    const currentItem = await lockOwnItem(transaction, user, itemId);
    // Staff must review the content that was flagged, not a replacement.
    if (currentItem.hidden) {
      throw new RuleError('parking_info_hidden', `Parking Info item ${itemId} is hidden`);
    }
    const editedAt = context.clock.now();
    const item = await updateParkingInfo(transaction.db, { ...currentItem, ...changes, editedAt });
    await publishItem(transaction, item);
    return item;
  });
}

export function deleteOwnParkingInfo(context, user, itemId) {
  return runInTransaction(context, async (transaction) => {
    await lockOwnItem(transaction, user, itemId);
    await deleteParkingInfo(transaction.db, itemId);
    await releasePhotos(transaction, itemId);
    await removeMapPin(transaction, itemId);
    await reverseAward(transaction, { userId: user.id, refId: itemId });
    publishUserChange(transaction, user.id, 'parkingInfo', itemId);
  });
}

export async function getVisibleParkingInfo(context, user, itemId) {
  const item = await selectParkingInfo(context.db, itemId);
  if (!item || (item.hidden && item.userId !== user.id)) {
    throw new NotFoundError('Parking Info item', itemId);
  }
  return item;
}

export async function listOwnParkingInfo(context, user, pageQuery) {
  const rows = await selectAuthorParkingInfoPage(context.db, user.id, pageQuery);
  return createPage(rows, pageQuery.limit);
}
