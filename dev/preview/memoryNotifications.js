/** A stand-in for the local notifications adapter that only records what it was asked to do. */
export function createMemoryNotifications({ isGranted = true } = {}) {
  const reminders = new Map();
  return {
    reminders,
    requestPermission: async () => isGranted,
    scheduleReminder: async (reminder) => reminders.set(reminder.id, reminder),
    cancelReminder: async (id) => reminders.delete(id),
    clearAll: async () => reminders.clear(),
  };
}
