import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Tells React Query when the phone is online and the app is in the foreground. */
export function watchConnectivity(apiUrl) {
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status < 500,
  });
  const unsubscribeFromNetwork = NetInfo.addEventListener(
    ({ isConnected, isInternetReachable }) => {
      // null means not known yet.
      onlineManager.setOnline(isConnected !== false && isInternetReachable !== false);
    },
  );
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // iOS reports no network change to a suspended app.
    if (appState === 'active') NetInfo.refresh();
  });

  return function stopWatching() {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
