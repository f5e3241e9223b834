import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { planDrive } from '@curbloop/dev-mobile/simulatedLocation.js';
import { formatCoordinates, offsetPosition } from '@curbloop/domain/map/geometry.js';
import { decodePolyline } from '@curbloop/domain/mapData/polyline.js';
import { HOUR_MS } from '@curbloop/domain/time.js';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { device, setAirplaneMode } from '../native/device.js';
import { keepAwakeTags, resetSpeech, spokenTexts } from '../native/speech.js';
import { pressControl, pressMarker, renderApp } from '../support/renderApp.js';
import { createTestUser, startTestServer, testServer } from '../support/testServer.js';

startTestServer({ hasDemoTown: true });

let reporter;
// Positions in the demo town. The route follows Market Street, Main Street and Chestnut Street.
let origin;
let destination;

beforeAll(async () => {
  origin = offsetPosition(testServer.mapCenter, 200, 279);
  destination = offsetPosition(testServer.mapCenter, 160, 42);
  reporter = await createTestUser();
  await reporter.post('/reports', { ...destination, type: 'busy' });
});

async function openReport(options) {
  const app = await renderApp({ user: await createTestUser(), position: origin, ...options });
  await pressMarker('Busy report');
  return app;
}

async function startGuidance(options) {
  const { location } = await openReport(options);
  await pressControl('Navigate');
  await screen.findByText('Turn left onto Main Street');
  return location;
}

/** One fix for each second of a drive along the streets. */
async function planStreetDrive(from, to) {
  const query = new URLSearchParams({
    origin: formatCoordinates(from),
    destination: formatCoordinates(to),
    ...(from.headingDegrees && { headingDegrees: from.headingDegrees }),
  });
  return planDrive(decodePolyline((await reporter.get(`/routes?${query}`)).body.polyline));
}

function countRouteRequests() {
  return device.requests.filter(({ path }) => path === '/routes').length;
}

async function driveThrough(location, fixes) {
  for (const fix of fixes) await act(async () => location.moveTo(fix));
}

/** Stays on Market Street past the turn, until the app asks for a new route. Returns the last fix. */
async function missTurn(location) {
  const fixes = await planStreetDrive(origin, offsetPosition(testServer.mapCenter, 200, 93));
  for (const fix of fixes) {
    await driveThrough(location, [fix]);
    if (countRouteRequests() > 1 || screen.queryByText('Off the route')) return fix;
  }
}

describe('a drive with one wrong turn', () => {
  it('gives the instructions in order, one new route and an arrival', async () => {
    // A repeated fix would count as one more off the route, and move the start of the new one.
    const location = await startGuidance({ fixIntervalMs: HOUR_MS });

    const lastFix = await missTurn(location);
    await screen.findByText('Turn right onto 2nd Avenue');
    await driveThrough(location, await planStreetDrive(lastFix, destination));

    expect(spokenTexts).toEqual([
      'Drive east on Market Street. Then Turn left onto Main Street.',
      'In 700 feet, turn left onto Main Street.',
      'Turn left onto Main Street. Then Turn right onto Chestnut Street.',
      'Drive east on Market Street. Then Turn right onto 2nd Avenue.',
      'In 600 feet, turn right onto 2nd Avenue.',
      'Turn right onto 2nd Avenue.',
      'Turn right onto Walnut Street.',
      'In 800 feet, turn right onto Main Street.',
      'Turn right onto Main Street.',
      'In 800 feet, turn right onto Chestnut Street.',
      'Turn right onto Chestnut Street. Then You will arrive at your destination.',
      'You have arrived at your destination.',
    ]);
    expect(countRouteRequests()).toBe(2);
    expect(screen.getByText("You've arrived")).toBeOnTheScreen();
  });
});

describe('Guidance', () => {
  it('speaks nothing more once it is muted', async () => {
    const location = await startGuidance();
    await pressControl('Mute directions');
    await screen.findByLabelText('Unmute directions');
    resetSpeech();

    await driveThrough(location, [testServer.mapCenter, destination]);

    expect(spokenTexts).toEqual([]);
  });

  it('keeps the screen on until the directions end', async () => {
    await startGuidance();
    expect(keepAwakeTags.size).toBe(1);

    await pressControl('End directions');

    expect(keepAwakeTags.size).toBe(0);
  });

  it('guides a driver back who has passed the destination', async () => {
    const location = await startGuidance();
    await driveThrough(location, [destination, origin]);

    await pressControl('Guide me back');

    expect(await screen.findByText('Turn left onto Main Street')).toBeOnTheScreen();
  });

  it('gives walking directions', async () => {
    await startGuidance();

    await pressControl('Walk', 'radio');

    await waitFor(() => expect(spokenTexts).toContainEqual(expect.stringMatching(/^Walk /)));
  });

  it("opens the destination in the phone's maps app", async () => {
    await startGuidance();

    await pressControl('Open in Maps');

    const { searchParams } = new URL(Linking.openURL.mock.lastCall[0]);
    const parameterName = Platform.OS === 'ios' ? 'daddr' : 'destination';
    expect(searchParams.get(parameterName)).toBe(formatCoordinates(destination));
  });

  it('says that a route outside the imported streets is an estimate', async () => {
    const position = createUniquePosition();
    await reporter.post('/reports', { ...offsetPosition(position, 200, 90), type: 'busy' });
    await openReport({ position });

    await pressControl('Navigate');

    expect(await screen.findByText(/no street directions here/)).toBeOnTheScreen();
  });

  it('says that the route is loading', async () => {
    await openReport();
    device.getNetworkFault = ({ path }) => path === '/routes' && 'stalled';

    await pressControl('Navigate');

    expect(await screen.findByText('Finding a route…')).toBeOnTheScreen();
  });

  it('starts once the user allows location', async () => {
    await openReport({ permission: 'denied' });
    await pressControl('Navigate');

    await pressControl('Allow location');

    expect(await screen.findByText('Turn left onto Main Street')).toBeOnTheScreen();
  });
});

describe('Guidance offline', () => {
  async function startOffline() {
    await openReport();
    setAirplaneMode(true);
    await pressControl('Navigate');
    await screen.findByText(/Reconnect to get a route/);
  }

  it('gives the direction of the destination', async () => {
    await startOffline();

    expect(screen.getByText('Head east')).toBeOnTheScreen();
  });

  it('loads the route on reconnect with no tap', async () => {
    await startOffline();

    setAirplaneMode(false);

    expect(await screen.findByText('Turn left onto Main Street')).toBeOnTheScreen();
  });

  it('continues along a route that is already loaded', async () => {
    const location = await startGuidance();
    setAirplaneMode(true);

    await driveThrough(location, [testServer.mapCenter, destination]);

    expect(screen.getByText("You've arrived")).toBeOnTheScreen();
  });
});
