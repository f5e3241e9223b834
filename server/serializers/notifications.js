import { NOTIFICATION_TYPES } from '@curbloop/domain/notifications/schemas.js';

export function serializeNotification(notification) {
  const { id, type, refId, title, body, lat, lng, isRead, createdAt, expiresAt } = notification;
  const position = lat === null ? null : { lat, lng };
  return { id, type, refId, title, body, position, isRead, createdAt, expiresAt };
}

export function serializeNotificationSettings({ mutedTypes, lat, lng, isPinned }, { pushToken }) {
  return {
    enabledTypes: Object.fromEntries(
      NOTIFICATION_TYPES.map((type) => [type, !mutedTypes.includes(type)]),
    ),
    savedPosition: lat === null ? null : { lat, lng, isPinned },
    pushToken,
  };
}
