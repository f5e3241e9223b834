import { ApiError, RuleError } from '@curbloop/domain/errors.js';
import { MAX_UNATTACHED_PHOTOS, UNATTACHED_PHOTO_LIFETIME_MS } from '@curbloop/domain/photos.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import {
  deleteOtherAttachments,
  deleteUnattachedPhoto,
  insertAttachments,
  insertPhoto,
  lockOwnPhotos,
  selectPhoto,
  selectUnattachedPhotoIds,
} from '../../db/photos.js';
import { lockRequestingUser } from '../accounts/users.js';
import { enqueueJob } from '../jobQueue.js';
import { runInTransaction } from '../transaction.js';
import { encodePhoto } from './encoding.js';
import { deletePhotoFiles, writePhotoFiles } from './files.js';

export async function createPhoto(context, user, bytes) {
  const images = await encodePhoto(bytes);
  const photo = await runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, user.id);
    const unattachedIds = await selectUnattachedPhotoIds(transaction.db, user.id);
    if (unattachedIds.length >= MAX_UNATTACHED_PHOTOS) {
      throw new RuleError(
        'photo_limit_reached',
        `a user may have at most ${MAX_UNATTACHED_PHOTOS} unattached photos`,
      );
    }
    const createdAt = context.clock.now();
    const row = await insertPhoto(transaction.db, { userId: user.id, createdAt });
    const runAt = addMilliseconds(createdAt, UNATTACHED_PHOTO_LIFETIME_MS);
    await enqueueJob(transaction, 'deletePhotoIfUnattached', { photoId: row.id }, { runAt });
    return row;
  });
  // The files follow the commit, so that a crash leaves no file without a job to delete it.
  await writePhotoFiles(context, photo.id, images);
  return photo;
}

export async function deletePhotoIfUnattached(context, photoId) {
  await runInTransaction(context, (transaction) => deleteUnattachedPhoto(transaction.db, photoId));
  if (!(await selectPhoto(context.db, photoId))) await deletePhotoFiles(context, photoId);
}

/** Files cannot be rolled back, so a job deletes them after the commit. */
async function discardUnattachedPhotos(transaction, photoIds) {
  for (const photoId of photoIds) {
    await deleteUnattachedPhoto(transaction.db, photoId);
    await enqueueJob(transaction, 'deletePhotoIfUnattached', { photoId });
  }
}

/**
 * Makes `photoIds` the photos of an entity such as a listing, and releases its other photos.
 *
 * @throws {ApiError} 400 `validation_failed` for a photo that is deleted or another user's. Its
 *   `details.missingPhotoIds` lets a client upload them again.
 */
export async function attachPhotos(transaction, { userId, entityId, photoIds }) {
  const ownIds = await lockOwnPhotos(transaction.db, userId, photoIds);
  const missingPhotoIds = photoIds.filter((photoId) => !ownIds.includes(photoId));
  if (missingPhotoIds.length > 0) {
    throw new ApiError(
      400,
      'validation_failed',
      `photoIds: must be photos that this user uploaded; received ${missingPhotoIds.join(', ')}`,
      { missingPhotoIds },
    );
  }
  await insertAttachments(transaction.db, entityId, photoIds);
  const detachedIds = await deleteOtherAttachments(transaction.db, entityId, photoIds);
  await discardUnattachedPhotos(transaction, detachedIds);
}

/** Detaches every photo of an entity, and deletes those that no other entity shows. */
export async function releasePhotos(transaction, entityId) {
  const detachedIds = await deleteOtherAttachments(transaction.db, entityId, []);
  await discardUnattachedPhotos(transaction, detachedIds);
}

export async function releaseUnattachedPhotos(transaction, userId) {
  await discardUnattachedPhotos(
    transaction,
    await selectUnattachedPhotoIds(transaction.db, userId),
  );
}
