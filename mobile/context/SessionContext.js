import AsyncStorage from '@react-native-async-storage/async-storage';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { startLiveUpdates } from '../api/eventSocket.js';
import { SIGN_IN_REQUEST_KEY } from '../api/signIn.js';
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

  const eraseUserData = useCallback(async () => {
    queryClient.removeQueries({ predicate: (query) => query.queryKey[0] !== 'config' });
    localNotifications.clearAll();
    clearPhotoCache();
    const keys = await AsyncStorage.getAllKeys();
    const userKeys = keys.filter((key) => key !== SIGN_IN_REQUEST_KEY);
    await Promise.all(userKeys.map((key) => AsyncStorage.removeItem(key)));
  }, [queryClient, localNotifications, clearPhotoCache]);

  async function startSession(session) {
    if (status === 'unreadable') await eraseUserData();
    await httpClient.saveTokens(session);
    setStatus('signedIn');
  }

  useEffect(() => {
    if (isRestoringCache) return;
    httpClient.onSessionRefused(signOut);
    httpClient
      .restoreTokens()
      .then((hasTokens) => setStatus(hasTokens ? 'signedIn' : 'signedOut'))
      .catch(() => setStatus('unreadable'));
  }, [httpClient, isRestoringCache, signOut]);

  useEffect(() => {
    if (status === 'signedIn') return startLiveUpdates(socket, queryClient);
  }, [status, socket, queryClient]);

  // As an effect, this runs after the signed-in screens unmount, so none can write a record back.
  useEffect(() => {
    if (status === 'signedOut') eraseUserData();
  }, [status, eraseUserData]);

  return <SessionContext value={{ status, startSession, signOut }}>{children}</SessionContext>;
}

/**
 * `status` is `restoring`, `signedIn`, `signedOut`, or `unreadable` when the token store failed. The
 * next launch may read it again, so the user's data then stays until someone signs in.
 */
export function useSession() {
  return useContext(SessionContext);
}
