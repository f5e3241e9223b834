import {
  inboxSchema,
  markReadSchema,
  notificationSettingsSchema,
  pushTokenSchema,
  savePositionSchema,
  updateNotificationSettingsSchema,
} from '@curbloop/domain/notifications/schemas.js';
import { pageQuerySchema } from '@curbloop/domain/schemas.js';
import { serializeList } from '../serializers/lists.js';
import {
  serializeNotification,
  serializeNotificationSettings,
} from '../serializers/notifications.js';
import { listInbox, markInboxRead } from '../services/notifications/inbox.js';
import {
  getSettings,
  savePosition,
  savePushToken,
  updateEnabledTypes,
} from '../services/notifications/settings.js';

export const notificationRoutes = [
  {
    method: 'get',
    path: '/notifications',
    summary: "List the user's live notifications, newest first",
    access: 'user',
    query: pageQuerySchema,
    response: inboxSchema,
    async handle(context, { user, query }) {
      const page = await listInbox(context, user, query);
      return { ...serializeList(page, serializeNotification), unreadCount: page.unreadCount };
    },
  },
  {
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark notifications as read',
    access: 'user',
    allowsSuspended: true,
    body: markReadSchema,
    status: 204,
    handle: (context, { user, body }) => markInboxRead(context, user, body),
  },
  {
    method: 'get',
    path: '/me/notification-settings',
    summary: 'Get the notification switches and the saved position',
    access: 'user',
    response: notificationSettingsSchema,
    async handle(context, { user }) {
      return serializeNotificationSettings(await getSettings(context, user), user);
    },
  },
  {
    method: 'patch',
    path: '/me/notification-settings',
    summary: 'Turn notification types on or off',
    access: 'user',
    allowsSuspended: true,
    body: updateNotificationSettingsSchema,
    response: notificationSettingsSchema,
    async handle(context, { user, body }) {
      const settings = await updateEnabledTypes(context, user, body.enabledTypes);
      return serializeNotificationSettings(settings, user);
    },
  },
  {
    method: 'put',
    path: '/me/saved-position',
    summary: 'Move, pin or unpin the position that nearby notifications are measured from',
    access: 'user',
    allowsSuspended: true,
    body: savePositionSchema,
    status: 204,
    handle: (context, { user, body }) => savePosition(context, user, body),
  },
  {
    method: 'put',
    path: '/me/push-token',
    summary: "Store this sign-in's push token",
    access: 'user',
    allowsSuspended: true,
    body: pushTokenSchema,
    status: 204,
    handle: (context, { claims, body }) => savePushToken(context, claims.sessionId, body.pushToken),
  },
];
