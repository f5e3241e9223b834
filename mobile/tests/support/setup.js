import { configure } from '@testing-library/react-native';
import { resetDevice } from '../native/device.js';

configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The app updates when the real server answers, which no act() call can enclose.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetDevice();
});
