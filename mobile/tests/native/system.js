import { AppState, Linking } from 'react-native';
import { addDeviceListener, device } from './device.js';

AppState.currentState = 'active';
AppState.addEventListener = addDeviceListener;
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

globalThis.expo.modules.ExpoSecureStore = {
  getValueWithKeyAsync: async (key) => device.keychain.get(key) ?? null,
  setValueWithKeyAsync: async (value, key) => device.keychain.set(key, value),
  deleteValueWithKeyAsync: async (key) => device.keychain.delete(key),
};

// The preset's mocks imitate Expo Go, and the product is a standalone build.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: () => false }));
