import path from 'node:path';
import { AppState, BackHandler, Linking } from 'react-native';
import { addDeviceListener, device } from './device.js';

// The preset's version records each call, and React makes one for every component that it renders.
performance.now = () => Date.now();

AppState.currentState = 'active';
AppState.addEventListener = addDeviceListener;
BackHandler.addEventListener = addDeviceListener;
Linking.addEventListener = addDeviceListener;

// Each test has its own storage: a closed app's throttled cache write can run during the next test.
jest.mock('@react-native-async-storage/async-storage', () => ({
  __esModule: true,
  get default() {
    return require('./device.js').device.storage;
  },
}));

jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const { createHash, randomFillSync, randomUUID } = require('node:crypto');
  return {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text, { encoding }) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

globalThis.expo.modules.ExponentConstants = {
  executionEnvironment: 'bare',
  manifest: require('../../app.config.js'),
};

// The package does not export the file that loads its native module.
jest.doMock(path.join(require.resolve('expo-linking'), '../ExpoLinking.js'), () => ({
  getLinkingURL: () => device.lastLinkUrl,
  addListener: addDeviceListener,
}));

globalThis.expo.modules.ExpoSplashScreen = {
  preventAutoHideAsync: async () => true,
  hide: () => (device.isSplashVisible = false),
};

function openKeychain() {
  if (device.isKeychainLocked) throw new Error('the keychain is locked');
  return device.keychain;
}

globalThis.expo.modules.ExpoSecureStore = {
  getValueWithKeyAsync: async (key) => openKeychain().get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => openKeychain().set(key, value),
  deleteValueWithKeyAsync: async (key) => openKeychain().delete(key),
};

// The preset's mocks imitate Expo Go, and the product is a standalone build.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
