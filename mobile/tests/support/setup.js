import { timeoutManager } from '@tanstack/react-query';
// The library's own cleanup would unmount the app before the check below.
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { resetDevice } from '../native/device.js';
import { listUnnamedControls } from './accessibility.js';

// A cached query's timer outlives its test by minutes, and must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
});

// React captures a stack for each element that it creates, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The app updates when the real server answers, which no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
});

afterEach(async () => {
  const unnamedControls = listUnnamedControls();
  await cleanupAsync();
  expect(unnamedControls).toEqual([]);
});
