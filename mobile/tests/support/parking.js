import { postOffer } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { screen } from '@testing-library/react-native';
import { closeApp, pressControl, pressMarker, renderApp, typeText } from './renderApp.js';
import { createTestUser } from './testServer.js';

export async function searchAddress(text, suggestionName) {
  await typeText('Where are you going?', text);
  await pressControl(suggestionName);
}

export async function searchStationWithoutLocation() {
  const user = await createTestUser();
  await renderApp({ user, permission: 'blocked' });
  await pressControl('Search for an address');
  await searchAddress('centrl station', /^Central Station,/);
  return (await user.get('/geocode?query=Central+Station')).body.items[0];
}

export async function openFindParking(position) {
  const app = await renderApp({ user: await createTestUser({ initialPoints: 20 }), position });
  await pressControl('Find parking');
  return app;
}

async function postEmptySpot(author, position) {
  return (await author.post('/reports', { ...position, type: 'empty' })).body;
}

/** Starts guidance to the nearer of two reports, outside the demo town. */
export async function startTripToReport() {
  const position = createUniquePosition();
  const author = await createTestUser();
  const nearReport = await postEmptySpot(author, offsetPosition(position, 200, 0));
  const farReport = await postEmptySpot(author, offsetPosition(position, 400, 0));
  const { location } = await openFindParking(position);
  await pressControl('Go to best free spot');
  await screen.findByRole('button', { name: 'End directions' });
  return { author, location, nearReport, farReport };
}

/** Opens a Switch Offer from a list that also holds `report`. */
export async function chooseOffer() {
  const position = createUniquePosition();
  const leaver = await createTestUser();
  const offer = await postOffer(leaver, offsetPosition(position, 200, 0));
  const report = await postEmptySpot(leaver, offsetPosition(position, 400, 0));
  await openFindParking(position);
  await pressControl('View: Switch Offer');
  await screen.findByRole('button', { name: 'Accept' });
  return { leaver, offer, report };
}

export async function parkCar(adapters) {
  const user = await createTestUser();
  const app = await renderApp({ user, adapters });
  await pressControl('My car');
  await pressControl('I parked here');
  return app;
}

/** Restarts the app 460 m from the car, which is a 7-minute walk outside the imported area. */
export async function reopenMyCar(carPosition) {
  await closeApp();
  await renderApp({ position: offsetPosition(carPosition, 460, 0) });
  await pressMarker('Your parked car');
}
