import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from './AdaptersContext.js';
import { useSession } from './SessionContext.js';

const PositionContext = createContext(null);

export function PositionProvider({ children }) {
  const { location } = useAdapters();
  const isSignedOut = useSession().status === 'signedOut';
  const [permission, setPermission] = useState(null);
  const [fix, setFix] = useState(null);
  const [isInBackground, setIsInBackground] = useState(false);
  const isGranted = permission === 'precise' || permission === 'approximate';

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) =>
      setIsInBackground(appState === 'background'),
    );
    return () => subscription.remove();
  }, []);

  // The user can change the permission in the phone's settings while the app is in the background.
  useEffect(() => {
    if (!isInBackground) location.getPermission().then(setPermission);
  }, [location, isInBackground]);

  useEffect(() => {
    if (!isGranted || isInBackground || isSignedOut) return;
    // The watch is refused if the permission was withdrawn after it was read.
    const pendingSubscription = location.watchFixes(setFix).catch(() => setFix(null));
    return () => {
      pendingSubscription.then((subscription) => subscription?.remove());
    };
  }, [location, isGranted, permission, isInBackground, isSignedOut]);

  const requestPermission = useCallback(
    async () => setPermission(await location.requestPermission()),
    [location],
  );

  return (
    <PositionContext value={{ permission, fix: isGranted ? fix : null, requestPermission }}>
      {children}
    </PositionContext>
  );
}

/** The location permission (null until it is read) and the latest fix, which changes each second. */
export function usePosition() {
  return useContext(PositionContext);
}
