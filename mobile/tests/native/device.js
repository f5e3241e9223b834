import { EventEmitter } from 'node:events';

/** The state of the simulated phone, which the native mocks read. */
export const device = { events: new EventEmitter().setMaxListeners(0) };

export function resetDevice() {
  device.isConnected = true;
  device.keychain = new Map();
  device.isKeychainLocked = false;
  device.isSplashVisible = true;
  device.lastLinkUrl = null;
  jest.isolateModules(() => {
    device.storage = require('@react-native-async-storage/async-storage/jest/async-storage-mock');
  });
  /** Each request that the app sent, as `{ method, path, headers }`. */
  device.requests = [];
  /** Returns `unreachable` or `lostResponse` to make that request fail, or `stalled` to hold it. */
  device.getNetworkFault = () => null;
  /** Acts as the user in the in-app browser. Returns the redirect URL, or null to close the page. */
  device.handleBrowserPage = async () => null;
}

export function addDeviceListener(eventName, listener) {
  device.events.on(eventName, listener);
  return { remove: () => device.events.off(eventName, listener) };
}

export function setAirplaneMode(isOn) {
  device.isConnected = !isOn;
  device.events.emit('connectivity');
}

/** Sends a link to the app, whether or not it is running. */
export function openLink(url) {
  device.lastLinkUrl = url;
  device.events.emit('onURLReceived', { url });
  device.events.emit('url', { url });
}

/** Android's back button: the newest listener that returns true handles it. */
export function pressBackButton() {
  device.events.listeners('hardwareBackPress').findLast((listener) => listener());
}

/** @param {'active' | 'background'} appState */
export function setAppState(appState) {
  device.events.emit('change', appState);
}
