import { deviceAdapters } from '@curbloop/mobile/adapters/deviceAdapters.js';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createDevApp } from './createDevApp.js';

// The API runs on the machine that serves this bundle.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

const { DevApp } = createDevApp({
  apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
  platformAdapters: deviceAdapters,
});

registerRootComponent(DevApp);
