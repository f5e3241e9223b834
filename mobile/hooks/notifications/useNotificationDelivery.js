import { isNearbyType } from '@curbloop/domain/notifications/limits.js';
import { useEffect, useState } from 'react';
import { useAdapters } from '../../context/AdaptersContext.js';
import { createAlertQueue, NEARBY_ALERT_ID } from '../../utils/notifications/alertQueue.js';
import { useFocusedScreenName } from './useFocusedScreenName.js';
import { useUnreadCount } from './useInbox.js';
import { useOpenSubject } from './useOpenSubject.js';
import { usePushGateway } from './usePushGateway.js';

// An alert would cover the next turn, or repeat the row that has just appeared.
const SCREENS_WITHOUT_NEARBY_ALERTS = ['Guidance', 'ParkingTrip', 'Offer', 'Inbox'];

/** Shows push messages as system notifications, and opens the subject of one that is tapped. */
export function useNotificationDelivery() {
  const { localNotifications } = useAdapters();
  const screenName = useFocusedScreenName();
  const hasUnread = useUnreadCount() > 0;
  const openSubject = useOpenSubject();
  const [alertQueue] = useState(() =>
    createAlertQueue(async (alert) => {
      const permission = await localNotifications.getPermission();
      if (permission === 'granted') await localNotifications.showNotification(alert);
    }),
  );

  usePushGateway((message) => {
    if (isNearbyType(message.type) && SCREENS_WITHOUT_NEARBY_ALERTS.includes(screenName)) return;
    alertQueue.addMessage(message);
  });

  useEffect(() => () => alertQueue.close(), [alertQueue]);

  useEffect(() => {
    if (!hasUnread) localNotifications.dismissNotification(NEARBY_ALERT_ID);
  }, [localNotifications, hasUnread]);

  useEffect(() => {
    const subscription = localNotifications.watchTaps(openSubject);
    return () => subscription.remove();
  }, [localNotifications, openSubject]);
}
