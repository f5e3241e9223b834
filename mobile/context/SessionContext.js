import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { startLiveUpdates } from '../api/eventSocket.js';
import { useAdapters } from './AdaptersContext.js';
import { useEventSocket, useHttpClient } from './ApiContext.js';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const { localNotifications, clearPhotoCache } = useAdapters();
  const httpClient = useHttpClient();
  const socket = useEventSocket();
  const queryClient = useQueryClient();
  const isRestoringCache = useIsRestoring();
  const [status, setStatus] = useState('restoring');

  const signOut = useCallback(async () => {
    const tokens = await httpClient.clearTokens();
    setStatus('signedOut');
    if (!tokens) return;
    // Sign-out also works offline. The server's record of the erased token then expires unused.
    const { refreshToken } = tokens;
    await httpClient.sendPublicRequest('DELETE', '/auth/session', { refreshToken }).catch(() => {});
  }, [httpClient]);

  async function startSession(session) {
    await httpClient.saveTokens(session);
    setStatus('signedIn');
  }

  useEffect(() => {
    if (isRestoringCache) return;
    httpClient.onSessionRefused(signOut);
    httpClient
      .restoreTokens()
      .catch(() => false)
      .then((hasTokens) => setStatus(hasTokens ? 'signedIn' : 'signedOut'));
  }, [httpClient, isRestoringCache, signOut]);

  useEffect(() => {
    if (status === 'signedIn') return startLiveUpdates(socket, queryClient);
  }, [status, socket, queryClient]);

  // As an effect, this runs after the signed-in screens unmount, so none can write a record back.
  useEffect(() => {
    if (status !== 'signedOut') return;
    queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== 'config' });
    AsyncStorage.getAllKeys().then((keys) => keys.forEach((key) => AsyncStorage.removeItem(key)));
    localNotifications.clearAll();
    clearPhotoCache();
  }, [status, queryClient, localNotifications, clearPhotoCache]);

  return <SessionContext value={{ status, startSession, signOut }}>{children}</SessionContext>;
}

/** `status` is `restoring`, `signedOut` or `signedIn`. */
export function useSession() {
  return useContext(SessionContext);
}
