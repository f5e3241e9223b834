import { App } from '@curbloop/mobile/App.js';
import { fromLatLng } from '@curbloop/mobile/utils/map/regions.js';
import { useEffect } from 'react';
import { DevControls } from './DevControls.js';
import { createFakePush } from './fakePush.js';
import { createSimulatedLocation } from './simulatedLocation.js';

const CONFIG_RETRY_MS = 2000;

const consoleCrashReporter = { reportCrash: async (error) => console.error('crash report', error) };

async function moveToMapCenter(simulation, apiUrl) {
  try {
    const response = await fetch(`${apiUrl}/config`);
    simulation.moveTo((await response.json()).mapCenter);
  } catch {
    // The app can open before the API has started.
    setTimeout(() => moveToMapCenter(simulation, apiUrl), CONFIG_RETRY_MS);
  }
}

/** The app with a simulated location, scripted push messages and the controls for both. */
export function createDevApp({ apiUrl, platformAdapters, initialLocation, hasControls = true }) {
  const simulation = createSimulatedLocation({
    ...initialLocation,
    realLocation: platformAdapters.location,
  });
  if (!initialLocation) moveToMapCenter(simulation, apiUrl);
  const fakePush = createFakePush(platformAdapters.createPushGateway);
  const { Polyline } = platformAdapters.maps;

  // Tells the simulation which route is on screen, so that it can drive along it.
  function ObservedPolyline(props) {
    const { coordinates } = props;
    useEffect(() => simulation.setRoute(coordinates.map(fromLatLng)), [coordinates]);
    return <Polyline {...props} />;
  }

  const adapters = {
    ...platformAdapters,
    location: simulation.adapter,
    createPushGateway: fakePush.createPushGateway,
    crashReporter: consoleCrashReporter,
    maps: { ...platformAdapters.maps, Polyline: ObservedPolyline },
  };

  function DevApp() {
    return (
      <>
        <App apiUrl={apiUrl} adapters={adapters} />
        {hasControls && <DevControls simulation={simulation} extraActions={fakePush.actions} />}
      </>
    );
  }

  return { DevApp, simulation };
}
