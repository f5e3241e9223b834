import { useAdapters } from '../../context/AdaptersContext.js';
import { useHttpClient } from '../../context/ApiContext.js';
import { useStoredValue } from '../useStoredValue.js';

const REMINDER = {
  id: 'my_car',
  title: 'Time to move your car',
  body: 'Tap for directions back to it.',
  subject: { type: 'my_car' },
};

/**
 * Where the user parked, stored on this phone only. `parkedCar` is undefined while it loads, null if
 * none is saved, and otherwise `{ lat, lng, parkedAtMs, note, remindAtMs }`.
 */
export function useParkedCar() {
  const { localNotifications } = useAdapters();
  const httpClient = useHttpClient();
  const [parkedCar, storeParkedCar] = useStoredValue('parkedCar');

  function replaceParkedCar(newCar) {
    return Promise.all([storeParkedCar(newCar), localNotifications.cancelReminder(REMINDER.id)]);
  }

  function saveParkedCar({ lat, lng }) {
    const parkedAtMs = httpClient.getServerTimeMs();
    return replaceParkedCar({ lat, lng, parkedAtMs, note: '', remindAtMs: null });
  }

  /** @returns {Promise<boolean>} False, with no reminder set, if notifications are not allowed. */
  async function scheduleReminder(remindAtMs) {
    if (!(await localNotifications.requestPermission())) return false;
    await localNotifications.scheduleReminder({ ...REMINDER, date: new Date(remindAtMs) });
    await storeParkedCar({ ...parkedCar, remindAtMs });
    return true;
  }

  return {
    parkedCar,
    saveParkedCar,
    clearParkedCar: () => replaceParkedCar(null),
    saveNote: (note) => storeParkedCar({ ...parkedCar, note }),
    scheduleReminder,
    cancelReminder: () => replaceParkedCar({ ...parkedCar, remindAtMs: null }),
  };
}
