import { useQuery } from '@tanstack/react-query';
import { Linking } from 'react-native';
import { useAdapters } from '../../context/AdaptersContext.js';

/** `permission` is undefined until it is read, and is read again when the app returns to the foreground. */
export function useNotificationPermission() {
  const { localNotifications } = useAdapters();
  const { data: permission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => localNotifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
    gcTime: 0,
  });

  async function enableNotifications() {
    if (permission === 'blocked') await Linking.openSettings();
    else await localNotifications.requestPermission();
    await refetch();
  }

  return { permission, enableNotifications };
}
