import {
  addTestVehicle,
  postOffer,
  postOfferAction,
  putSeekerPosition,
} from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { screen, waitFor } from '@testing-library/react-native';
import { device } from '../native/device.js';
import { dragPin, pressControl, renderApp, setSwitch, typeText } from '../support/renderApp.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

startTestServer();

async function createDriver() {
  const user = await createTestUser({ initialPoints: 25 });
  await addTestVehicle(user);
  return user;
}

async function openOfferForm(user) {
  const app = await renderApp({ user });
  await pressControl("I'm leaving");
  return app;
}

async function submitOffer(user) {
  await pressControl('Offer my spot');
  await screen.findByText('Cancel offer');
  return (await user.get('/me/active-offers')).body.items[0];
}

async function openHandoff() {
  const spot = createUniquePosition();
  const [leaver, seeker] = [await createDriver(), await createDriver()];
  const offer = await postOffer(leaver, spot);
  await postOfferAction(seeker, offer, 'accept');
  await renderApp({ user: leaver, position: offsetPosition(spot, 300, 0) });
  await screen.findByText('Complete');
  return { spot, leaver, seeker, offer };
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

describe('Create Switch Offer', () => {
  it('shows the leave time and the note on Offer Status', async () => {
    await openOfferForm(await createDriver());

    await pressControl('10 min', 'radio');
    await typeText('Note (optional)', ' By the bakery ');
    await pressControl('Offer my spot');

    expect(await screen.findByText('Leaving in 10 min')).toBeOnTheScreen();
    expect(screen.getByText('“By the bakery”')).toBeOnTheScreen();
  });

  it('posts the position that the pin was dragged to', async () => {
    const user = await createDriver();
    const spot = offsetPosition((await openOfferForm(user)).position, 40, 90);

    await dragPin(spot);

    expect(await submitOffer(user)).toMatchObject(spot);
  });

  it('adds a first vehicle inline', async () => {
    const user = await createTestUser();
    await openOfferForm(user);

    await typeText('Make', 'Kia');
    await typeText('Model', 'Niro');
    await typeText('Colour', 'White');
    await typeText('Plate ends in', '7 kd');

    expect((await submitOffer(user)).vehicle).toEqual({
      make: 'Kia',
      model: 'Niro',
      colour: 'White',
      plateLast3: '7KD',
    });
  });

  it('explains a plate that is too long', async () => {
    await openOfferForm(await createTestUser());

    await typeText('Plate ends in', 'ABC1234');
    await pressControl('Offer my spot');

    expect(await screen.findByText('Use only the last 3 letters or digits.')).toBeOnTheScreen();
  });

  it('keeps the note when the server is unreachable', async () => {
    await openOfferForm(await createDriver());
    await typeText('Note (optional)', 'By the bakery');
    device.getNetworkFault = ({ path }) => (path === '/offers' ? 'unreachable' : null);

    await pressControl('Offer my spot');

    await screen.findByText(/We can't reach Curbloop/);
    expect(screen.getByDisplayValue('By the bakery')).toBeOnTheScreen();
  });
});

describe('Offer Status', () => {
  it("opens from the Map's banner and turns into the Handoff on acceptance", async () => {
    const leaver = await createDriver();
    const offer = await postOffer(leaver, createUniquePosition());
    await renderApp({ user: leaver });
    await pressControl('Return');
    await findHeading('Waiting for a driver');

    await postOfferAction(await createDriver(), offer, 'accept');

    expect(await findHeading('A driver is on the way')).toBeOnTheScreen();
  });
});

describe("the leaver's Handoff", () => {
  it("shows the seeker's ETA live", async () => {
    const { seeker, offer, spot } = await openHandoff();

    await putSeekerPosition(seeker, offer, offsetPosition(spot, 2000, 0));

    expect(await findHeading(/^Arriving in about \d+ min$/)).toBeOnTheScreen();
  });

  it('clears My car when the leaver completes', async () => {
    const parkedCar = {
      ...createUniquePosition(),
      parkedAtMs: Date.now(),
      note: '',
      remindAtMs: null,
    };
    await device.storage.setItem('parkedCar', JSON.stringify(parkedCar));
    const { seeker, offer, spot } = await openHandoff();
    await putSeekerPosition(seeker, offer, spot);

    await pressControl('Complete');

    await waitFor(async () =>
      expect(JSON.parse(await device.storage.getItem('parkedCar'))).toBeNull(),
    );
  });

  it('says that a distant seeker has been asked to confirm', async () => {
    await openHandoff();

    await pressControl('Complete');

    expect(await screen.findByText(/we asked them to confirm/)).toBeOnTheScreen();
  });

  it('says when the handoff cannot be refreshed', async () => {
    const { seeker, offer } = await openHandoff();
    device.getNetworkFault = ({ path }) => path === `/offers/${offer.id}` && 'unreachable';

    await postOfferAction(seeker, offer, 'messages', { code: 'on_way' });

    expect(await screen.findByText(/We can't reach Curbloop/)).toBeOnTheScreen();
  });

  it('offers the same spot again after a cancellation', async () => {
    const { leaver, spot } = await openHandoff();
    await pressControl('Cancel');
    await pressControl('Yes, cancel');

    await pressControl('Offer again');

    expect(await submitOffer(leaver)).toMatchObject(spot);
  });
});

describe('from the Profile', () => {
  async function openProfileRow(user, rowName) {
    await renderApp({ user });
    await pressControl('Profile', 'tab');
    await pressControl(rowName);
  }

  it('lists an edited vehicle as the new default', async () => {
    const user = await createDriver();
    await addTestVehicle(user, { model: 'Yaris' });
    await openProfileRow(user, 'Vehicles');
    await pressControl(/^Blue Toyota Yaris/);

    await typeText('Colour', 'Red');
    await setSwitch('Make this my default', true);
    await pressControl('Save vehicle');

    expect(await screen.findByLabelText(/^Red Toyota Yaris, Default/)).toBeOnTheScreen();
  });

  it('deletes a vehicle', async () => {
    await openProfileRow(await createDriver(), 'Vehicles');
    await pressControl(/^Blue Toyota Corolla/);

    await pressControl('Delete vehicle');
    await pressControl('Delete');

    expect(await screen.findByText('No vehicles yet')).toBeOnTheScreen();
  });

  it('unblocks a driver', async () => {
    const user = await createTestUser();
    const offer = await postOffer(await createDriver(), createUniquePosition());
    await user.post('/blocks', { targetType: 'offer', targetId: offer.id });
    await openProfileRow(user, 'Settings');
    await pressControl('Blocked users');

    await pressControl('Unblock Blue Toyota Corolla driver');

    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });
});
