import { selectUser } from '../../db/accounts/users.js';
import { deleteInbox } from '../../db/notifications/inbox.js';
import { deleteRecipient } from '../../db/notifications/recipients.js';
import { deleteSettings } from '../../db/notifications/settings.js';

/** Erases the saved position, the settings and the inbox. Push tokens end with their sessions. */
export async function eraseNotificationData({ db }, userId) {
  const { recipientNumber } = await selectUser(db, userId);
  await deleteSettings(db, userId);
  await deleteInbox(db, userId);
  await deleteRecipient(db, recipientNumber);
}
