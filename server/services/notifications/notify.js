import { PERSONAL_NOTIFICATION_LIFETIME_MS } from '@curbloop/domain/notifications/limits.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import { insertPersonalNotification, insertRead } from '../../db/notifications/inbox.js';
import { selectSettings } from '../../db/notifications/settings.js';
import { enqueueJob } from '../jobQueue.js';
import { pushToUser } from './push.js';

/**
 * Notifies the users near a new report or offer, in a job.
 *
 * @param {'report' | 'offer'} event.type
 * @param {string} event.authorId
 * @param {string} event.pinId
 */
export async function notifyNearbyUsers(transaction, { type, authorId, pinId }) {
  await enqueueJob(transaction, 'fanOutNotification', { type, authorId, pinId });
}

/**
 * Adds one notification to a user's inbox and pushes it after commit. If the user has turned its
 * type off, it arrives already read: it raises no alert, and the record of a refund is not lost.
 *
 * @param {string} fields.userId
 * @param {'handoff' | 'booking' | 'hosting' | 'account'} fields.type Selects the settings switch
 *   and the screen that a tap opens.
 * @param {string} fields.refId The offer, booking or listing.
 * @param {string} fields.title User-facing text.
 * @param {string} fields.body User-facing text with no name, plate or address.
 * @param {Date} [fields.expiresAt]
 */
export async function notifyUser(transaction, fields) {
  const { db, clock } = transaction;
  const createdAt = clock.now();
  const expiresAt =
    fields.expiresAt ?? addMilliseconds(createdAt, PERSONAL_NOTIFICATION_LIFETIME_MS);
  const notification = await insertPersonalNotification(db, { ...fields, createdAt, expiresAt });
  if (!notification) return;

  const { mutedTypes } = await selectSettings(db, fields.userId);
  if (mutedTypes.includes(fields.type)) await insertRead(db, notification.id, fields.userId);
  pushToUser(transaction, notification);
}
