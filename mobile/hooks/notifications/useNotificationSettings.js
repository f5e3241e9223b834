import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { PERSISTED_QUERY } from '../../api/queryClient.js';
import { useHttpClient } from '../../context/ApiContext.js';

const SETTINGS_TOPIC = 'notificationSettings';

export function useNotificationSettingsQuery() {
  const httpClient = useHttpClient();
  return useQuery({
    ...PERSISTED_QUERY,
    queryKey: [SETTINGS_TOPIC],
    queryFn: () => httpClient.get('/me/notification-settings'),
  });
}

/** `mutate(isEnabled)` turns `type` on or off. */
export function useSetTypeEnabled(type) {
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (isEnabled) =>
      httpClient.patch('/me/notification-settings', { enabledTypes: { [type]: isEnabled } }),
    onSuccess: (settings) => queryClient.setQueryData([SETTINGS_TOPIC], settings),
    // Mutations of one scope run in order, so the last tap wins.
    scope: { id: SETTINGS_TOPIC },
    meta: { topics: [SETTINGS_TOPIC] },
  });
}

export function useSavePosition() {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: ({ lat, lng, isPinned }) =>
      httpClient.put('/me/saved-position', { lat, lng, isPinned }),
    meta: { topics: [SETTINGS_TOPIC] },
  });
}

export function useSavePushToken() {
  const httpClient = useHttpClient();
  return useMutation({
    mutationFn: (pushToken) => httpClient.put('/me/push-token', { pushToken }),
    meta: { topics: [SETTINGS_TOPIC] },
  });
}
