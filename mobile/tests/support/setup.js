import { focusManager, onlineManager } from '@tanstack/react-query';
// The library's own cleanup would unmount the app before the check below.
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { resetDevice } from '../native/device.js';
import { resetLocationService } from '../native/location.js';
import { resetNotificationCenter } from '../native/notifications.js';
import { resetCamera } from '../native/photos.js';
import { resetSpeech } from '../native/speech.js';
import { listUnnamedControls } from './accessibility.js';
import { stopServerProcess } from './testServer.js';

// A closed app's timers, such as a cached query's, must not keep the process alive.
const startTimer = setTimeout;
globalThis.setTimeout = (...timerArguments) => startTimer(...timerArguments).unref();

// React captures a stack for each element that it creates, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The app updates when the real server answers, which no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
  resetCamera();
  resetLocationService();
  resetNotificationCenter();
  resetSpeech();
  // React Query keeps these after the app unmounts, and a new process starts with both true.
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

afterEach(async () => {
  const unnamedControls = listUnnamedControls();
  await cleanupAsync();
  expect(unnamedControls).toEqual([]);
});

afterAll(stopServerProcess);
