import { deviceAdapters } from '@curbloop/mobile/adapters/deviceAdapters.js';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { createDevApp } from './createDevApp.js';

// The API runs on the machine that serves this bundle. Only Expo Go is told that machine's address.
const host = Constants.expoConfig.hostUri ?? process.env.EXPO_PUBLIC_LAN_ADDRESS;
const { hostname } = new URL(`http://${host}`);

const { DevApp } = createDevApp({
  apiUrl: `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`,
  platformAdapters: deviceAdapters,
});

registerRootComponent(DevApp);
