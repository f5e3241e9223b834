import { SECOND_MS, toEpochMs } from '@curbloop/domain/time.js';
import { QueryObserver } from '@tanstack/react-query';
import { throttleAsync } from '../api/eventSocket.js';
import { createInboxQuery } from '../api/inboxQuery.js';
import { refetchTopic } from '../api/queryClient.js';

const MIN_REFETCH_INTERVAL_MS = SECOND_MS;

/**
 * @typedef {object} PushGateway
 * @property {(userId: string) => Promise<string>} register Starts delivery, and gives the push token.
 * @property {(handler: (message: object) => void) => void} onMessage A message has `id`,
 *   `type`, `refId`, `title`, `body` and `position`.
 * @property {() => Promise<void>} unregister Stops delivery.
 */

/**
 * A socket event only says that the inbox has changed. Messages come from the inbox itself, so the
 * first load after a reconnect delivers every one that was missed.
 *
 * @returns {PushGateway}
 */
export function createSocketPushGateway({ socket, httpClient, queryClient }) {
  const handlers = new Set();
  const deliveredIds = new Set();
  const refetchInbox = throttleAsync(
    () => refetchTopic(queryClient, 'notifications'),
    MIN_REFETCH_INTERVAL_MS,
  );
  let stopObserving = null;

  function deliverMessages(notifications, sinceMs) {
    const messages = notifications.filter(
      ({ id, isRead, createdAt }) =>
        !isRead && !deliveredIds.has(id) && toEpochMs(createdAt) >= sinceMs,
    );
    for (const message of messages.reverse()) {
      deliveredIds.add(message.id);
      handlers.forEach((handler) => handler(message));
    }
  }

  return {
    async register(userId) {
      // What arrived while the app was closed is on the badge, and raises no alert at each launch.
      const sinceMs = httpClient.getServerTimeMs();
      const observer = new QueryObserver(queryClient, createInboxQuery(httpClient));
      stopObserving = observer.subscribe(({ data }) => deliverMessages(data?.items ?? [], sinceMs));
      socket.on('push', refetchInbox).on('connect', refetchInbox);
      return `socket:${userId}`;
    },

    onMessage(handler) {
      handlers.add(handler);
    },

    async unregister() {
      stopObserving?.();
      socket.off('push', refetchInbox).off('connect', refetchInbox);
    },
  };
}
