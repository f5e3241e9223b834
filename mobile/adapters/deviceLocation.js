import * as Location from 'expo-location';

const WATCH_OPTIONS = { accuracy: Location.Accuracy.High, timeInterval: 1000, distanceInterval: 0 };

function toPermission({ status, canAskAgain, ios, android }) {
  if (status === 'undetermined') return 'undetermined';
  if (status === 'denied') return canAskAgain ? 'denied' : 'blocked';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : 'precise';
}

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

/** A permission is `undetermined`, `denied`, `blocked` (denied for good), `approximate` or `precise`. */
export const deviceLocation = {
  getPermission: async () => toPermission(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () => toPermission(await Location.requestForegroundPermissionsAsync()),
  getCurrentFix: async () =>
    toFix(await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High })),
  /** @returns {Promise<{ remove: () => void }>} */
  watchFixes: (onFix) =>
    Location.watchPositionAsync(WATCH_OPTIONS, (location) => onFix(toFix(location))),
};
