import { selectRecipientNumbers } from '../../db/notifications/recipients.js';
import { getUserRoom } from '../events.js';

export function pushToUser(transaction, { id, userId }) {
  transaction.db.afterCommit(() => transaction.io.to(getUserRoom(userId)).emit('push', { id }));
}

/** Pushes a nearby notification to its recipients that are connected to this process. */
export async function pushToLocalRecipients({ db, io }, notificationId) {
  const sockets = [...io.of('/').sockets.values()];
  const connectedNumbers = sockets.map((socket) => socket.data.recipientNumber);
  const recipientNumbers = await selectRecipientNumbers(db, notificationId, connectedNumbers);
  for (const socket of sockets) {
    if (recipientNumbers.has(socket.data.recipientNumber)) {
      socket.emit('push', { id: notificationId });
    }
  }
}

/** Each process reads the recipients itself, because their list does not fit in a NOTIFY payload. */
export async function pushToRecipients(context, notificationId) {
  context.io.serverSideEmit('pushToLocalRecipients', notificationId);
  await pushToLocalRecipients(context, notificationId);
}
