import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { resetDevice } from '../native/device.js';

// A cached query's timer outlives its test by minutes, and must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The app updates when the real server answers, which no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
});
