import { calculateDistanceMeters, offsetPosition } from '@curbloop/domain/map/geometry.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import Supercluster from 'supercluster';
import { deviceAdapters } from '../../adapters/deviceAdapters.js';
import { groupMarkers, MAX_MARKER_GROUPS } from '../../utils/map/markerGroups.js';
import { fromLatLng, toLatLng } from '../../utils/map/regions.js';
import { device, setAppState } from '../native/device.js';
import { pressControl, renderApp } from '../support/renderApp.js';
import { createTestUser, startTestServer, testServer } from '../support/testServer.js';

startTestServer({ pinCount: 10_000 });

const { Marker } = deviceAdapters.maps;
const clusteringSpy = jest.spyOn(Supercluster.prototype, 'load');

async function readCachedServerTime() {
  const cacheText = await AsyncStorage.getItem('queryCache');
  return cacheText?.match(/"serverTime":"(.+?)"/)?.[1];
}

/** Opens the Map on the 10,000 pins. Returns the labels of the markers that render from then on. */
async function openCrowdedMap() {
  const renderedLabels = [];
  function CountingMarker(props) {
    renderedLabels.push(props.accessibilityLabel);
    return <Marker {...props} />;
  }
  const { location } = await renderApp({
    user: await createTestUser(),
    position: testServer.mapCenter,
    adapters: { maps: { ...deviceAdapters.maps, Marker: CountingMarker } },
  });
  await screen.findAllByLabelText(/^\d+ pins$/);
  await waitFor(async () => expect(await readCachedServerTime()).toBeDefined());
  renderedLabels.length = 0;
  clusteringSpy.mockClear();
  return { location, renderedLabels };
}

async function moveUser(location, position) {
  location.moveTo(position);
  await waitFor(() =>
    expect(screen.getByLabelText('Your location').props.coordinate).toEqual(toLatLng(position)),
  );
}

function measureCameraOffsetMeters(position) {
  const center = fromLatLng(screen.getByTestId('map').props.visibleRegion);
  return Math.round(calculateDistanceMeters(center, position));
}

describe('Map with 10,000 pins', () => {
  it('shows at most 150 markers', async () => {
    await openCrowdedMap();

    expect(screen.UNSAFE_getAllByType(Marker).length).toBeLessThanOrEqual(150);
  });

  it('bounds the groups, and loses no pin, even if the server clusters none', () => {
    const pins = Array.from({ length: 10_000 }, (element, index) => ({
      id: String(index),
      layer: 'reports',
      lat: Math.floor(index / 100) / 1000,
      lng: (index % 100) / 1000,
    }));

    const groups = groupMarkers(pins, 16);

    expect(groups.length).toBeLessThanOrEqual(MAX_MARKER_GROUPS);
    expect(groups.reduce((total, group) => total + group.count, 0)).toBe(10_000);
  });

  it('neither clusters nor renders a marker after an unchanged refetch', async () => {
    const { renderedLabels } = await openCrowdedMap();
    const firstServerTime = await readCachedServerTime();

    setAppState('background');
    setAppState('active');
    await waitFor(async () => expect(await readCachedServerTime()).not.toBe(firstServerTime));

    expect(renderedLabels).toEqual([]);
    expect(clusteringSpy).toHaveBeenCalledTimes(0);
  });

  it("renders only the user's marker after a new fix", async () => {
    const { location, renderedLabels } = await openCrowdedMap();

    await moveUser(location, offsetPosition(testServer.mapCenter, 10, 0));

    expect(renderedLabels).toEqual(['Your location']);
    expect(clusteringSpy).toHaveBeenCalledTimes(0);
  });
});

describe('Map events', () => {
  it('refetches at most once a second during a burst', async () => {
    const author = await createTestUser();
    const { position } = await renderApp({ user: await createTestUser() });
    await author.post('/reports', { ...position, type: 'busy' });
    await screen.findByLabelText('Busy report');
    device.requests = [];
    const startMs = Date.now();

    for (let count = 0; count < 39; count += 1)
      await author.post('/reports', { ...position, type: 'busy' });
    await screen.findByLabelText('40 pins');

    const refetchCount = device.requests.filter(({ path }) => path === '/map').length;
    expect(refetchCount).toBeLessThanOrEqual(Math.ceil((Date.now() - startMs) / SECOND_MS) + 1);
  });
});

describe('Map camera', () => {
  it('follows the user', async () => {
    const { location, position } = await renderApp({ user: await createTestUser() });

    await moveUser(location, offsetPosition(position, 100, 0));

    await waitFor(() => expect(measureCameraOffsetMeters(position)).toBe(100));
  });

  it.each([
    ['pan', 'panDrag', {}],
    ['pinch', 'touchStart', { touches: [{}, {}] }],
  ])('stops following after a %s', async (gesture, eventName, nativeEvent) => {
    const { location, position } = await renderApp({ user: await createTestUser() });

    fireEvent(screen.getByTestId('map'), eventName, { nativeEvent });
    await moveUser(location, offsetPosition(position, 100, 0));
    await moveUser(location, offsetPosition(position, 200, 0));

    expect(measureCameraOffsetMeters(position)).toBe(0);
  });

  it('returns to the user with the locate button', async () => {
    const { location, position } = await renderApp({ user: await createTestUser() });
    fireEvent(screen.getByTestId('map'), 'panDrag');
    await moveUser(location, offsetPosition(position, 100, 0));

    await pressControl('Show my location');

    await waitFor(() => expect(measureCameraOffsetMeters(position)).toBe(100));
  });
});
