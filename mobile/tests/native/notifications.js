import { addDeviceListener, device } from './device.js';

const { modules } = globalThis.expo;

/** What the phone's notification system holds. It serves the real `localNotifications` adapter. */
export const notificationCenter = {};

/** @param {'granted' | 'denied' | 'blocked'} [permission] With `denied`, the user accepts a prompt. */
export function resetNotificationCenter(permission = 'granted') {
  Object.assign(notificationCenter, { permission, requests: [], lastResponse: null });
}

/** Taps one of `notificationCenter.requests`, whether or not the app is running. */
export function tapNotification(request) {
  notificationCenter.lastResponse = { notification: { request } };
  device.events.emit('onDidReceiveNotificationResponse', notificationCenter.lastResponse);
}

async function getPermissionsAsync() {
  const { permission } = notificationCenter;
  return { granted: permission === 'granted', canAskAgain: permission !== 'blocked' };
}

modules.ExpoNotificationPermissionsModule = {
  getPermissionsAsync,
  requestPermissionsAsync() {
    if (notificationCenter.permission === 'denied') notificationCenter.permission = 'granted';
    return getPermissionsAsync();
  },
};
modules.ExpoNotificationsEmitter = {
  __expo_module_name__: 'ExpoNotificationsEmitter',
  getLastNotificationResponse: () => notificationCenter.lastResponse,
  clearLastNotificationResponse: () => (notificationCenter.lastResponse = null),
  addListener: addDeviceListener,
};
modules.ExpoNotificationScheduler = {
  scheduleNotificationAsync: async (identifier, content, trigger) =>
    notificationCenter.requests.push({ identifier, content, trigger }),
  cancelScheduledNotificationAsync: async () => {},
  cancelAllScheduledNotificationsAsync: async () => (notificationCenter.requests = []),
};
modules.ExpoNotificationPresenter = {
  dismissNotificationAsync: async () => {},
  dismissAllNotificationsAsync: async () => {},
};
modules.ExpoNotificationChannelManager = { setNotificationChannelAsync: async () => {} };
modules.ExpoNotificationChannelGroupManager = {};
