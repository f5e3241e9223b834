import { getOffer, postOffer, postOfferAction } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { screen, waitFor } from '@testing-library/react-native';
import { device, setAirplaneMode } from '../native/device.js';
import { spokenTexts } from '../native/speech.js';
import { closeApp, pressControl, pressMarker, renderApp } from '../support/renderApp.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

startTestServer();

async function createNearbyOffer({ initialPoints = 25, ...offerFields } = {}) {
  const spot = createUniquePosition();
  const leaver = await createTestUser();
  const offer = await postOffer(leaver, { ...spot, ...offerFields });
  const seeker = await createTestUser({ initialPoints });
  return { spot, leaver, offer, seeker, position: offsetPosition(spot, 200, 0) };
}

async function openOfferSheet(options) {
  const fixture = await createNearbyOffer(options);
  const app = await renderApp({ user: fixture.seeker, position: fixture.position });
  await pressMarker('Switch Offer');
  return { ...fixture, ...app };
}

async function openHandoff(options) {
  const fixture = await createNearbyOffer(options);
  await postOfferAction(fixture.seeker, fixture.offer, 'accept');
  const app = await renderApp({ user: fixture.seeker, position: fixture.position });
  await screen.findByText('Complete');
  return { ...fixture, ...app };
}

async function arriveAtSpot({ location, spot }) {
  location.moveTo(spot);
  await screen.findByText('Spot is gone');
}

function findBalance(points) {
  return screen.findByLabelText(`Balance: ${points} points`, { includeHiddenElements: true });
}

describe('acceptance check 3', () => {
  it('disables Accept with "Need 20 points" for a user with 15', async () => {
    await openOfferSheet({ initialPoints: 15 });

    const button = await screen.findByRole('button', { name: /^Accept/ });

    expect(button).toBeDisabled();
    expect(screen.getByText('Need 20 points')).toBeOnTheScreen();
  });
});

describe('acceptance check 4', () => {
  it('lowers the balance from 25 to 15 and accepts the offer', async () => {
    const { leaver, offer } = await openOfferSheet({ initialPoints: 25 });

    await pressControl('Accept');

    expect(await findBalance(15)).toBeTruthy();
    expect((await getOffer(leaver, offer)).status).toBe('accepted');
  });

  it('gives the leaver 25 points on completion', async () => {
    const fixture = await openOfferSheet();
    await pressControl('Accept');
    await arriveAtSpot(fixture);

    await pressControl('Complete');

    await screen.findByText(/The spot is yours/);
    expect((await fixture.leaver.get('/me')).body.points).toBe(25);
  });
});

describe('acceptance check 5', () => {
  it('shows "already taken" to the second of two seekers who accept at once', async () => {
    const { offer } = await openOfferSheet();
    await screen.findByText(/straight-line estimate/);
    device.getNetworkFault = ({ method }) => (method === 'GET' ? 'stalled' : null);
    await postOfferAction(await createTestUser({ initialPoints: 25 }), offer, 'accept');

    await pressControl('Accept');

    expect(await screen.findByText(/already taken/)).toBeOnTheScreen();
  });
});

describe('acceptance check 6', () => {
  it("refunds the seeker's 10 points when the leaver cancels", async () => {
    const { leaver, offer } = await openHandoff({ initialPoints: 25 });

    await postOfferAction(leaver, offer, 'cancel');

    expect(
      await screen.findByRole('heading', { name: 'The other driver cancelled' }),
    ).toBeOnTheScreen();
    expect(await findBalance(25)).toBeTruthy();
  });
});

describe('Offer detail', () => {
  it("shows the distance, the leave time and the leaver's vehicle", async () => {
    await openOfferSheet({ leaveInMinutes: 5 });

    expect(await screen.findByText('Blue Toyota Corolla')).toBeOnTheScreen();
    expect(screen.getByText('Leaving in 5 min')).toBeOnTheScreen();
    expect(screen.getByText(/^About \d/)).toBeOnTheScreen();
  });

  it('warns when the handoff would end before the driver leaves', async () => {
    await openOfferSheet({ leaveInMinutes: 30 });

    expect(await screen.findByText(/before this driver leaves/)).toBeOnTheScreen();
  });

  it('disables Accept offline', async () => {
    await openOfferSheet();

    setAirplaneMode(true);

    expect(await screen.findByRole('button', { name: 'Accept', disabled: true })).toBeOnTheScreen();
  });
});

describe("the seeker's Handoff", () => {
  it("speaks the leaver's message", async () => {
    const { leaver, offer } = await openHandoff();

    await postOfferAction(leaver, offer, 'messages', { code: 'leaving' });

    await waitFor(() => expect(spokenTexts).toContain('The other driver says: Leaving now.'));
  });

  it('sends a message above 15 km/h once the user confirms that they are a passenger', async () => {
    const { location, spot } = await openHandoff();
    await arriveAtSpot({ location, spot: { ...spot, speedMetersPerSecond: 4.17 } });

    await pressControl('Here', 'radio');
    await pressControl("I'm not the driver");

    expect(await screen.findByRole('radio', { name: 'Here', checked: true })).toBeOnTheScreen();
  });

  it('completes from beyond 50 m after a confirmation', async () => {
    await openHandoff();

    await pressControl('Complete');
    await pressControl('Yes, I got the spot');

    expect(await screen.findByText(/The spot is yours/)).toBeOnTheScreen();
  });

  it('says that cancelling costs 10 points', async () => {
    await openHandoff();

    await pressControl('Cancel');

    expect(await screen.findByText(/costs you 10 points/)).toBeOnTheScreen();
  });

  it('says when the points come back after "Spot is gone"', async () => {
    await arriveAtSpot(await openHandoff());

    await pressControl('Spot is gone');

    expect(await screen.findByText(/10 points back at \d+:\d\d/)).toBeOnTheScreen();
  });

  it('asks before Complete gives up the refund after "Spot is gone"', async () => {
    const { seeker, offer, spot } = await openHandoff();
    await postOfferAction(seeker, offer, 'spot-gone', { position: spot });
    await screen.findByText('Find another spot');

    await pressControl('Complete');

    expect(await screen.findByText(/You said the spot was gone/)).toBeOnTheScreen();
  });

  it("reopens with the leaver's plate and note after an offline restart", async () => {
    const { position } = await openHandoff({ note: 'By the bakery' });
    await closeApp('QZX');
    setAirplaneMode(true);

    await renderApp({ position });

    expect(await screen.findByLabelText('Plate ends in QZX')).toBeOnTheScreen();
    expect(screen.getByText('“By the bakery”')).toBeOnTheScreen();
  });

  it('saves the spot as My car with "I parked here"', async () => {
    await arriveAtSpot(await openHandoff());
    await pressControl('Complete');

    await pressControl('I parked here');

    expect(await screen.findByText('Walk to car')).toBeOnTheScreen();
  });
});
