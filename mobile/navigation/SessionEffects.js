import { useBookingReminders } from '../hooks/bookings/useBookingReminders.js';
import { useNotificationDelivery } from '../hooks/notifications/useNotificationDelivery.js';
import { useSavedPositionTracking } from '../hooks/notifications/useSavedPositionTracking.js';
import { useHandoffResume } from '../hooks/offers/useHandoffResume.js';
import { usePositionSharing } from '../hooks/offers/usePositionSharing.js';

/** Work that runs on every screen. It is a component so that its updates re-render nothing else. */
export function SessionEffects() {
  useBookingReminders();
  useHandoffResume();
  useNotificationDelivery();
  useSavedPositionTracking();
  usePositionSharing();
  return null;
}
