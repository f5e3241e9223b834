import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useAdapters } from '../../context/AdaptersContext.js';
import { useEventSocket, useHttpClient } from '../../context/ApiContext.js';
import { useCurrentUser } from '../account/useCurrentUser.js';
import { useIsOnline } from '../useIsOnline.js';
import { useNotificationSettingsQuery, useSavePushToken } from './useNotificationSettings.js';

/** Keeps the user registered for push while the caller is mounted, and gives the server the token. */
export function usePushGateway(onMessage) {
  const { createPushGateway } = useAdapters();
  const socket = useEventSocket();
  const httpClient = useHttpClient();
  const queryClient = useQueryClient();
  const userId = useCurrentUser().id;
  const isOnline = useIsOnline();
  const handleMessage = useLatestCallback(onMessage);
  const [pushToken, setPushToken] = useState(null);
  const { mutate: savePushToken } = useSavePushToken();
  const { data: settings } = useNotificationSettingsQuery();

  useEffect(() => {
    const gateway = createPushGateway({ socket, httpClient, queryClient });
    gateway.onMessage(handleMessage);
    // Where push is unavailable there is no token, and the badge works by polling.
    gateway.register(userId).then(setPushToken, () => setPushToken(null));
    return () => {
      gateway.unregister();
    };
  }, [createPushGateway, socket, httpClient, queryClient, userId, handleMessage]);

  useEffect(() => {
    if (!pushToken || !settings || !isOnline) return;
    if (settings.pushToken !== pushToken) savePushToken(pushToken);
  }, [pushToken, settings, isOnline, savePushToken]);
}
