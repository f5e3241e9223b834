import { NOTIFICATION_TYPES } from '@curbloop/domain/notifications/schemas.js';
import {
  selectSettings,
  updatePushToken,
  upsertSettings,
} from '../../db/notifications/settings.js';
import { lockRequestingUser } from '../accounts/users.js';
import { publishUserChange } from '../events.js';
import { runInTransaction } from '../transaction.js';

async function lockSettings(transaction, user) {
  await lockRequestingUser(transaction, user.id);
  return selectSettings(transaction.db, user.id);
}

function storeSettings(transaction, user, settings) {
  publishUserChange(transaction, user.id, 'notificationSettings', user.id);
  return upsertSettings(transaction.db, user, settings);
}

export function getSettings(context, user) {
  return selectSettings(context.db, user.id);
}

/** @param {Record<string, boolean>} enabledTypes The switches to change. */
export function updateEnabledTypes(context, user, enabledTypes) {
  return runInTransaction(context, async (transaction) => {
    const settings = await lockSettings(transaction, user);
    const mutedTypes = NOTIFICATION_TYPES.filter((type) =>
      type in enabledTypes ? !enabledTypes[type] : settings.mutedTypes.includes(type),
    );
    return storeSettings(transaction, user, { ...settings, mutedTypes });
  });
}

/** Without `isPinned`, the position is a location update, which does not move a pinned position. */
export function savePosition(context, user, { lat, lng, isPinned }) {
  return runInTransaction(context, async (transaction) => {
    const settings = await lockSettings(transaction, user);
    if (settings.isPinned && isPinned === undefined) return;
    await storeSettings(transaction, user, { ...settings, lat, lng, isPinned: Boolean(isPinned) });
  });
}

export function savePushToken(context, sessionId, pushToken) {
  return runInTransaction(context, ({ db }) => updatePushToken(db, sessionId, pushToken));
}
