import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const CHANNEL_ID = 'default';

export const localNotifications = {
  /** @returns {Promise<boolean>} Whether the permission is granted. */
  async requestPermission() {
    // Android 13 shows the prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Parking alerts',
        importance: Notifications.AndroidImportance.HIGH,
      });
    }
    return (await Notifications.requestPermissionsAsync()).granted;
  },

  /**
   * Schedules a notification that fires even when the app is closed. It replaces one with the same `id`.
   *
   * @param {{ type: string, refId?: string }} reminder.subject What a tap opens.
   */
  async scheduleReminder({ id, title, body, date, subject }) {
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data: subject, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date,
        channelId: CHANNEL_ID,
      },
    });
  },

  cancelReminder: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clearAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
};
