import { useNavigation } from '@react-navigation/native';
import useLatestCallback from 'use-latest-callback';
import { useMarkRead } from './useInbox.js';

function navigateToSubject(navigation, { type, refId, lat, lng }) {
  switch (type) {
    case 'report':
      return navigation.popTo('Tabs', {
        screen: 'Map',
        params: { focusPin: { layer: 'reports', id: refId, lat, lng } },
      });
    case 'offer':
    case 'handoff':
      // Merging keeps the `trip` parameter of an Offer screen that is already open.
      return navigation.navigate('Offer', { offerId: refId }, { merge: true });
    case 'booking':
      return navigation.navigate('Booking', { bookingId: refId });
    case 'hosting':
      return navigation.navigate('HostDashboard', { subjectId: refId });
    case 'my_car':
      return navigation.navigate('MyCar');
    default:
      return navigation.navigate('Inbox');
  }
}

/** @returns {(subject: object) => void} Opens what a notification is about, and marks it as read. */
export function useOpenSubject() {
  const navigation = useNavigation();
  const { mutate: markRead } = useMarkRead();

  return useLatestCallback((subject) => {
    if (subject.refId) markRead({ refId: subject.refId });
    navigateToSubject(navigation, subject);
  });
}
