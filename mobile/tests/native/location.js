import { addDeviceListener, device } from './device.js';

/** The phone's location service. It serves the real `deviceLocation` adapter. */
export const locationService = {};

export function resetLocationService() {
  Object.assign(locationService, {
    permission: { status: 'granted', granted: true },
    isEnabled: true,
    /** How the user answers Android's dialog that turns location services on. */
    acceptsSettingsDialog: false,
    settingsDialogCount: 0,
    coords: { latitude: 40, longitude: -83, accuracy: 5, speed: 0, heading: 0 },
    watchIds: new Set(),
  });
}

function readLocation() {
  return { coords: locationService.coords, timestamp: Date.now() };
}

export function emitLocation(coords) {
  Object.assign(locationService.coords, coords);
  for (const watchId of locationService.watchIds) {
    device.events.emit('Expo.locationChanged', { watchId, location: readLocation() });
  }
}

async function showSettingsDialog() {
  locationService.settingsDialogCount += 1;
  if (!locationService.acceptsSettingsDialog) throw new Error('location settings are unsatisfied');
  locationService.isEnabled = true;
}

const mockLocationModule = {
  addListener: addDeviceListener,
  getForegroundPermissionsAsync: async () => locationService.permission,
  requestForegroundPermissionsAsync: async () => locationService.permission,
  hasServicesEnabledAsync: async () => locationService.isEnabled,
  enableNetworkProviderAsync: showSettingsDialog,
  getCurrentPositionAsync: async () => readLocation(),
  async watchPositionImplAsync(watchId, { mayShowUserSettingsDialog = true }) {
    if (!locationService.isEnabled && mayShowUserSettingsDialog) await showSettingsDialog();
    locationService.watchIds.add(watchId);
  },
  removeWatchAsync: async (watchId) => locationService.watchIds.delete(watchId),
};

jest.mock('expo-location/build/ExpoLocation', () => mockLocationModule);
