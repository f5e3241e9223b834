import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'default';

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

async function ensureChannel() {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Parking alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function scheduleNotification({ id, title, body, subject }, trigger) {
  await ensureChannel();
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: subject, sound: true },
    trigger: { ...trigger, channelId: CHANNEL_ID },
  });
}

/**
 * A notification is `{ id, title, body, subject }`, and replaces one with the same `id`. `subject`
 * is `{ type, refId? }`, and selects what a tap opens.
 */
export const localNotifications = {
  /** @returns {Promise<'granted' | 'denied' | 'blocked'>} `blocked` is denied for good. */
  async getPermission() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'blocked';
  },

  /** @returns {Promise<boolean>} Whether the permission is granted. */
  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    await ensureChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  showNotification: (notification) => scheduleNotification(notification, {}),

  dismissNotification: (id) => Notifications.dismissNotificationAsync(id),

  /** Schedules a notification that fires at `date`, even when the app is closed. */
  scheduleReminder: ({ date, ...notification }) =>
    scheduleNotification(notification, {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date,
    }),

  cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),

  /**
   * Calls `onTap(subject)` for each tap, starting with the one that launched the app.
   *
   * @returns {{ remove: () => void }}
   */
  watchTaps(onTap) {
    function handleResponse(response) {
      // A response that stays stored would open its subject again after the next sign-in.
      Notifications.clearLastNotificationResponse();
      onTap(response.notification.request.content.data);
    }

    const launchResponse = Notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return Notifications.addNotificationResponseReceivedListener(handleResponse);
  },

  async clearAll() {
    Notifications.clearLastNotificationResponse();
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
