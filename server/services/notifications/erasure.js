import { selectUser } from '../../db/accounts/users.js';
import { deleteInbox, deleteNotification } from '../../db/notifications/inbox.js';
import { deleteRecipient } from '../../db/notifications/recipients.js';
import { deleteSettings } from '../../db/notifications/settings.js';
import { enqueueJob } from '../jobQueue.js';
import { runInTransaction } from '../transaction.js';

/** A recipient list shows roughly where its users were, so it does not outlive the notification. */
export async function scheduleErasure(transaction, { id, expiresAt }) {
  await enqueueJob(transaction, 'eraseNotification', { notificationId: id }, { runAt: expiresAt });
}

export function eraseNotification(context, { notificationId }) {
  return runInTransaction(context, ({ db }) => deleteNotification(db, notificationId));
}

/** Erases the saved position, the settings and the inbox. Push tokens end with their sessions. */
export async function eraseNotificationData({ db }, userId) {
  const { recipientNumber } = await selectUser(db, userId);
  await deleteSettings(db, userId);
  await deleteInbox(db, userId);
  await deleteRecipient(db, recipientNumber);
}
