/** A stand-in for the local notifications adapter that only records what it was asked to do. */
export function createMemoryNotifications({ isGranted = true } = {}) {
  const reminders = new Map();
  const shownNotifications = new Map();
  const tapListeners = new Set();
  return {
    reminders,
    shownNotifications,
    /** Acts as a user who taps a reminder or a shown notification. */
    tapNotification: ({ subject }) => tapListeners.forEach((listener) => listener(subject)),

    getPermission: async () => (isGranted ? 'granted' : 'blocked'),
    requestPermission: async () => isGranted,
    showNotification: async (notification) => shownNotifications.set(notification.id, notification),
    dismissNotification: async (id) => shownNotifications.delete(id),
    scheduleReminder: async (reminder) => reminders.set(reminder.id, reminder),
    cancelReminder: async (id) => reminders.delete(id),
    watchTaps(listener) {
      tapListeners.add(listener);
      return { remove: () => tapListeners.delete(listener) };
    },
    async clearAll() {
      reminders.clear();
      shownNotifications.clear();
    },
  };
}
