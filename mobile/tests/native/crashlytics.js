import { NativeModules } from 'react-native';
import { device } from './device.js';

NativeModules.NativeRNFBTurboApp = {
  getConstants: () => ({
    NATIVE_FIREBASE_APPS: [{ appConfig: { name: '[DEFAULT]' }, options: {} }],
  }),
  addListener() {},
  removeListeners() {},
};

NativeModules.NativeRNFBTurboCrashlytics = {
  getConstants: () => ({ isCrashlyticsCollectionEnabled: true }),
  recordErrorPromise: async (report) => device.events.emit('crashReport', report),
};
