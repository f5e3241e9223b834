import { selectRecipientNumbers } from '../../db/notifications/recipients.js';
import { getUserRoom } from '../events.js';

export function getRecipientRoom(recipientNumber) {
  return `recipient:${recipientNumber}`;
}

export function pushToUser(transaction, { id, userId }) {
  transaction.db.afterCommit(() => transaction.io.to(getUserRoom(userId)).emit('push', { id }));
}

/** Pushes a nearby notification to its recipients that are connected to this process. */
export async function pushToLocalRecipients({ db, io }, notificationId) {
  const rooms = (await selectRecipientNumbers(db, notificationId)).map(getRecipientRoom);
  // Socket.IO treats an empty list of rooms as every socket.
  if (rooms.length > 0) io.local.to(rooms).emit('push', { id: notificationId });
}

/** Each process reads the recipients itself, because their list does not fit in a NOTIFY payload. */
export async function pushToRecipients(context, notificationId) {
  context.io.serverSideEmit('pushToLocalRecipients', notificationId);
  await pushToLocalRecipients(context, notificationId);
}
