import { SECOND_MS } from '@curbloop/domain/time.js';
import * as Location from 'expo-location';

const IDLE_CHECK_INTERVAL_MS = 10 * SECOND_MS;
// Android's settings dialog sends the app to the background. Declining it would restart the watch,
// which would open the dialog again.
const FIX_OPTIONS = { accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false };
const WATCH_OPTIONS = { ...FIX_OPTIONS, timeInterval: SECOND_MS, distanceInterval: 0 };

function toFix({ coords, timestamp }) {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    speedMetersPerSecond: coords.speed,
    // iOS reports an unknown heading as -1, and Android reports 0 while the device is stationary.
    headingDegrees: coords.speed > 0 && coords.heading >= 0 ? coords.heading : null,
    timestampMs: timestamp,
  };
}

/** @returns `undetermined`, `denied`, `blocked` (denied for good), `approximate` or `precise`. */
async function getPermission() {
  const { status, canAskAgain, ios, android } = await Location.getForegroundPermissionsAsync();
  if (status === 'undetermined') return 'undetermined';
  if (status === 'denied') return canAskAgain ? 'denied' : 'blocked';
  // While location services are off, iOS reports a denial and Android still reports the grant.
  if (!(await Location.hasServicesEnabledAsync())) return 'denied';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

async function requestPermission() {
  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && !(await Location.hasServicesEnabledAsync())) {
    // This rejects when the user declines, which getPermission then reports.
    await Location.enableNetworkProviderAsync().catch(() => {});
  }
  return getPermission();
}

async function getCurrentFix() {
  return toFix(await Location.getCurrentPositionAsync(FIX_OPTIONS));
}

/** @returns {Promise<{ remove: () => void }>} */
async function watchFixes(onFix) {
  let isIdle = true;
  const subscription = await Location.watchPositionAsync(WATCH_OPTIONS, (location) => {
    isIdle = false;
    onFix(toFix(location));
  });
  // A stationary iPhone can stop sending fixes, and a driver who waits at a spot needs a recent one.
  const intervalId = setInterval(() => {
    if (isIdle) getCurrentFix().then(onFix, () => {});
    isIdle = true;
  }, IDLE_CHECK_INTERVAL_MS);

  return {
    remove() {
      clearInterval(intervalId);
      subscription.remove();
    },
  };
}

export const deviceLocation = { getPermission, requestPermission, getCurrentFix, watchFixes };
