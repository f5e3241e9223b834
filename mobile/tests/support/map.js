import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { encodeCell } from '@curbloop/domain/map/cells.js';
import {
  calculateDistanceMeters,
  createBboxAround,
  formatBbox,
} from '@curbloop/domain/map/geometry.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { deviceAdapters } from '../../adapters/deviceAdapters.js';
import { fromLatLng, toLatLng } from '../../utils/map/regions.js';
import { setAppState } from '../native/device.js';
import { pressControl, renderApp } from './renderApp.js';
import { createTestUser, testServer } from './testServer.js';

/** Opens the Map on one report of each of `types`, all at the returned position. */
export async function openMapWithReports(types) {
  const position = createUniquePosition();
  const author = await createTestUser();
  for (const type of types) await author.post('/reports', { ...position, type });
  await renderApp({ user: await createTestUser(), position });
  return position;
}

async function readCachedServerTime() {
  const cacheText = await AsyncStorage.getItem('queryCache');
  return cacheText?.match(/"serverTime":"(.+?)"/)?.[1];
}

/** Opens the Map on the server's `pinCount` pins. `renderedLabels` records each later render. */
export async function openCrowdedMap() {
  const { Marker } = deviceAdapters.maps;
  const renderedLabels = [];
  function CountingMarker(props) {
    renderedLabels.push(props.accessibilityLabel);
    return <Marker {...props} />;
  }
  const app = await renderApp({
    user: await createTestUser(),
    position: testServer.mapCenter,
    adapters: { maps: { ...deviceAdapters.maps, Marker: CountingMarker } },
  });
  await screen.findAllByLabelText(/^\d+ pins$/);
  await waitFor(async () => expect(await readCachedServerTime()).toBeDefined());
  renderedLabels.length = 0;
  return { ...app, renderedLabels };
}

export async function submitReport(typeLabel, spaceCount = 0) {
  await pressControl('Report');
  await pressControl(typeLabel, 'radio');
  for (let count = 0; count < spaceCount; count += 1) await pressControl('Increase free spaces');
  await pressControl('Post report');
}

export async function listReportsAt(user, position) {
  const { body } = await user.get(`/map?bbox=${formatBbox(createBboxAround(position, 10))}`);
  return body.reports;
}

/** Makes the app refetch and read the clock again. */
export function resumeApp() {
  setAppState('background');
  setAppState('active');
}

export async function refetchMap() {
  const previousServerTime = await readCachedServerTime();
  resumeApp();
  await waitFor(async () => expect(await readCachedServerTime()).not.toBe(previousServerTime));
}

export function waitForMarker(label, position) {
  return waitFor(() =>
    expect(screen.getByLabelText(label).props.coordinate).toEqual(toLatLng(position)),
  );
}

export function waitForZoneColor(position, color) {
  return waitFor(() =>
    expect(screen.getByTestId(`zone-${encodeCell(position)}`).props.fillColor).toContain(color),
  );
}

export function moveUser(location, fix) {
  location.moveTo(fix);
  return waitForMarker('Your location', fix);
}

export function measureCameraOffsetMeters(position) {
  const center = fromLatLng(screen.getByTestId('map').props.visibleRegion);
  return Math.round(calculateDistanceMeters(center, position));
}
