import '@expo/metro-runtime';
import './preview.css';
import { createDevApp } from '@curbloop/dev-mobile/createDevApp.js';
import { deviceLocation } from '@curbloop/mobile/adapters/deviceLocation.js';
import { createSocketPushGateway } from '@curbloop/mobile/adapters/socketPushGateway.js';
import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createMemoryNotifications } from './memoryNotifications.js';
import { PreviewDateTimePicker } from './PreviewDateTimePicker.js';
import { createPreviewMaps } from './previewMaps.js';
import { createPreviewNotifications } from './previewNotifications.js';
import { PreviewPager } from './PreviewPager.js';

// A browser test sets these before the page loads.
const options = {
  apiUrl: `http://${window.location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
  ...window.previewOptions,
};

const browserTokenStore = {
  loadTokens: async () => JSON.parse(localStorage.getItem('tokens')),
  saveTokens: async (tokens) => localStorage.setItem('tokens', JSON.stringify(tokens)),
  clearTokens: async () => localStorage.removeItem('tokens'),
};

// The sign-in popup loads this page too, only to pass its result to the window that opened it.
if (maybeCompleteAuthSession().type !== 'success') {
  const { DevApp, simulation } = createDevApp({
    ...options,
    platformAdapters: {
      tokenStore: browserTokenStore,
      location: deviceLocation,
      // A banner would cover the header in browser tests and screenshots, which have no controls.
      localNotifications:
        options.hasControls === false
          ? createMemoryNotifications({ isGranted: options.areNotificationsGranted })
          : createPreviewNotifications(),
      createPushGateway: createSocketPushGateway,
      createPhotoFile: async (uri) => (await fetch(uri)).blob(),
      // A browser holds picked photos in memory only.
      clearPhotoCache: async () => {},
      // react-native-web's BackHandler logs an error for each listener.
      backHandler: { addEventListener: () => ({ remove() {} }) },
      maps: createPreviewMaps(options.apiUrl),
      PagerView: PreviewPager,
      DateTimePicker: PreviewDateTimePicker,
    },
  });
  window.simulatedLocation = simulation;
  registerRootComponent(DevApp);
}
