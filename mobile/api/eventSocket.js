import { SECOND_MS } from '@curbloop/domain/time.js';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import { refetchTopic } from './queryClient.js';

const MIN_MAP_REFETCH_INTERVAL_MS = SECOND_MS;
const RECONNECT_CHECK_INTERVAL_MS = 5 * SECOND_MS;

export function createEventSocket(httpClient) {
  return io(httpClient.apiUrl, {
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    // Without a token the server refuses the connection, and the next check tries again.
    auth: async (sendAuth) =>
      sendAuth({ token: await httpClient.getAccessToken().catch(() => null) }),
  });
}

/** Calls made during a run, or within `intervalMs` of its start, collapse into one more run. */
export function throttleAsync(action, intervalMs) {
  let isRunning = false;
  let isRequested = false;
  return async function requestRun() {
    isRequested = true;
    if (isRunning) return;
    isRunning = true;
    while (isRequested) {
      isRequested = false;
      await Promise.all([action(), new Promise((resolve) => setTimeout(resolve, intervalMs))]);
    }
    isRunning = false;
  };
}

/** Keeps `socket` connected and refetches what its events name, until the result is called. */
export function startLiveUpdates(socket, queryClient) {
  const refetchMap = throttleAsync(
    () => refetchTopic(queryClient, 'map'),
    MIN_MAP_REFETCH_INTERVAL_MS,
  );

  function handleChange({ topic }) {
    if (topic === 'map') refetchMap();
    else refetchTopic(queryClient, topic);
  }

  // Events are not replayed, so anything may have changed while the socket was disconnected.
  function handleConnect() {
    queryClient.invalidateQueries();
  }

  // The HTTP client answers a refused token by refreshing it or by signing out.
  function handleConnectError() {
    if (!socket.active) refetchTopic(queryClient, 'me');
  }

  // Socket.IO retries a lost connection by itself, but not one that the server refused or closed.
  function connectIfInactive() {
    if (!socket.active) socket.connect();
  }

  function reconnectNow(isAvailable) {
    if (isAvailable && !socket.connected) socket.disconnect().connect();
  }

  socket
    .on('changed', handleChange)
    .on('connect', handleConnect)
    .on('connect_error', handleConnectError)
    .connect();
  const intervalId = setInterval(connectIfInactive, RECONNECT_CHECK_INTERVAL_MS);
  const unsubscribeFromFocus = focusManager.subscribe(reconnectNow);
  const unsubscribeFromNetwork = onlineManager.subscribe(reconnectNow);

  return function stopLiveUpdates() {
    clearInterval(intervalId);
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    socket
      .off('changed', handleChange)
      .off('connect', handleConnect)
      .off('connect_error', handleConnectError)
      .disconnect();
  };
}
