import { insertInboxReads, selectInboxPage } from '../../db/notifications/inbox.js';
import { lockRequestingUser } from '../accounts/users.js';
import { publishUserChange } from '../events.js';
import { createPage } from '../pagination.js';
import { runInTransaction } from '../transaction.js';

/** `unreadCount` covers the whole inbox, and comes with the first page only. */
export async function listInbox(context, user, { cursor, limit }) {
  const rows = await selectInboxPage(context.db, user, { now: context.clock.now(), cursor, limit });
  const unreadCount = rows[0]?.unreadCount ?? 0;
  return { ...createPage(rows, limit), unreadCount: cursor ? null : unreadCount };
}

export function markInboxRead(context, user, { refId }) {
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, user.id);
    const now = context.clock.now();
    const readCount = await insertInboxReads(transaction.db, user, { now, refId });
    if (readCount > 0) publishUserChange(transaction, user.id, 'notifications', refId);
  });
}
