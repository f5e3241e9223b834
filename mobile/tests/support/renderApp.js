import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { createSimulatedLocation } from '@curbloop/dev-mobile/simulatedLocation.js';
import { createMemoryNotifications } from '@curbloop/dev-preview/memoryNotifications.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { deviceAdapters } from '../../adapters/deviceAdapters.js';
import { App } from '../../App.js';
import { toLatLng } from '../../utils/map/regions.js';
import { testServer } from './testServer.js';

/**
 * Starts the whole app. With `user` it signs them in and waits for the Map. Without, it starts from
 * whatever is stored, like a first launch or a restart.
 *
 * @param {object} [options.adapters] Adapters that replace the defaults.
 */
export async function renderApp({
  user,
  position = createUniquePosition(),
  permission,
  fixIntervalMs,
  adapters,
} = {}) {
  const location = createSimulatedLocation({ position, permission, fixIntervalMs });
  const allAdapters = {
    ...deviceAdapters,
    location: location.adapter,
    localNotifications: createMemoryNotifications(),
    crashReporter: { reportCrash: async (error) => console.error(error) },
    ...adapters,
  };
  if (user) {
    const { accessToken, refreshToken } = user.getSession();
    await allAdapters.tokenStore.saveTokens({ accessToken, refreshToken });
  }
  render(<App apiUrl={testServer.url} adapters={allAdapters} />);
  if (user) await screen.findAllByTestId('map', { includeHiddenElements: true });
  return { position, location, localNotifications: allAdapters.localNotifications };
}

/** Closes the app, once its offline cache holds `cachedText` if that is given. */
export async function closeApp(cachedText = '') {
  await waitFor(async () => expect(await AsyncStorage.getItem('queryCache')).toContain(cachedText));
  screen.unmount();
}

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function pressMarker(label) {
  fireEvent.press(await screen.findByLabelText(label), { nativeEvent: {} });
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label, isOn) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
}

export async function dragPin(position) {
  fireEvent(await screen.findByTestId('pin-picker'), 'regionChangeComplete', {
    nativeEvent: { region: toLatLng(position) },
  });
}
