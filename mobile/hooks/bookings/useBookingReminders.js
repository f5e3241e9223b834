import { useEffect } from 'react';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useHttpClient } from '../../context/ApiContext.js';
import { listUpcomingReminders } from '../../utils/bookings/reminders.js';
import { useStoredValue } from '../useStoredValue.js';
import { useCurrentBookingsQuery } from './useBookings.js';

/** Keeps the phone's scheduled reminders in step with the current bookings. */
export function useBookingReminders() {
  const { localNotifications } = useAdapters();
  const httpClient = useHttpClient();
  const { data: bookings } = useCurrentBookingsQuery();
  // Stored, because a booking can be cancelled while the app is closed.
  const [scheduledIds, storeScheduledIds] = useStoredValue('bookingReminderIds');

  useEffect(() => {
    if (!bookings || scheduledIds === undefined) return;
    const serverTimeMs = httpClient.getServerTimeMs();
    const reminders = listUpcomingReminders(bookings, serverTimeMs);
    const ids = reminders.map((reminder) => reminder.id);
    const previousIds = scheduledIds ?? [];

    for (const id of previousIds) {
      if (!ids.includes(id)) localNotifications.cancelReminder(id);
    }
    for (const { timeMs, ...reminder } of reminders) {
      const date = new Date(Date.now() + timeMs - serverTimeMs);
      localNotifications.scheduleReminder({ ...reminder, date });
    }
    if (ids.join() !== previousIds.join()) storeScheduledIds(ids);
  }, [bookings, scheduledIds, storeScheduledIds, httpClient, localNotifications]);
}
