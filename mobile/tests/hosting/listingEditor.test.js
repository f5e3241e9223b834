import { submitListing, verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { DAY_MS } from '@curbloop/domain/time.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { device, setAirplaneMode } from '../native/device.js';
import { camera, resetCamera } from '../native/photos.js';
import { pickDateTime } from '../support/dateTimePicker.js';
import { closeApp, pressControl, renderApp, typeText } from '../support/renderApp.js';
import {
  advanceClock,
  createTestUser,
  startTestServer,
  testServer,
} from '../support/testServer.js';

startTestServer({ hasDemoTown: true });
beforeEach(resetCamera);

async function openEditor(position) {
  const host = await createTestUser();
  await renderApp({ user: host, position });
  await pressControl('List my spot');
  return host;
}

async function openStep(label) {
  await openEditor();
  await pressControl(label, 'tab');
}

async function fillLocation() {
  await typeText('Address', '742 Evergreen Terrace');
  await pressControl('Use my location');
}

/** Ends on the Price step. */
async function fillPhotoAndPrice() {
  await pressControl('Next');
  await pressControl('Choose photos');
  await screen.findByLabelText('Photo 1');
  await typeText('Title', 'Sunny driveway');
  await pressControl('Next');
  await typeText('Price per hour ($)', '3,50');
}

async function submitForm(host) {
  await pressControl('Details', 'tab');
  await pressControl('Submit for verification');
  await screen.findByText('In review');
  return (await host.get('/me/listings')).body.items[0];
}

async function submitNewListing() {
  const host = await openEditor();
  await fillLocation();
  await fillPhotoAndPrice();
  return submitForm(host);
}

async function searchAsDriver({ lat, lng }) {
  await closeApp();
  await AsyncStorage.clear();
  await renderApp({ user: await createTestUser(), position: { lat, lng } });
  await pressControl('Bookings', 'tab');
  await pressControl('Find a driveway');
}

describe('acceptance check 8', () => {
  it('keeps a submitted listing out of search', async () => {
    const listing = await submitNewListing();

    await searchAsDriver(listing);

    expect(await screen.findByText('No driveways available')).toBeOnTheScreen();
  });

  it('shows the listing in search after an admin verifies it', async () => {
    const listing = await submitNewListing();
    await verifyListing(await createTestUser({ role: 'admin' }), listing);

    await searchAsDriver(listing);

    expect(await screen.findByText('Sunny driveway')).toBeOnTheScreen();
  });

  it('gives the host 30 points after an admin verifies it', async () => {
    const host = await createTestUser();
    const listing = await submitListing(host, createUniquePosition());
    await renderApp({ user: host });

    await verifyListing(await createTestUser({ role: 'admin' }), listing);

    expect(await screen.findByLabelText('Balance: 30 points')).toBeOnTheScreen();
  });
});

describe('listing editor', () => {
  it('takes the address and pin from a suggestion', async () => {
    const host = await openEditor(testServer.mapCenter);
    const [{ label, lat, lng }] = (await host.get('/geocode?query=12+Maple+Street')).body.items;

    await typeText('Address', '12 maple st');
    await pressControl(label);
    await fillPhotoAndPrice();

    expect(await submitForm(host)).toMatchObject({ address: label, lat, lng });
  });

  it('saves the pin where the host dragged it', async () => {
    const host = await openEditor();
    await fillLocation();

    fireEvent(await screen.findByTestId('pin-picker'), 'regionChangeComplete', {
      nativeEvent: { region: { latitude: 36.5001, longitude: -82.0001 } },
    });
    await fillPhotoAndPrice();

    expect(await submitForm(host)).toMatchObject({ lat: 36.5001, lng: -82.0001 });
  });

  it('saves a preset with one day changed', async () => {
    const host = await openEditor();
    await fillLocation();
    await fillPhotoAndPrice();

    await pressControl('Weekends', 'radio');
    await pressControl('Friday, Closed');
    await pressControl('Set hours', 'radio');
    await pickDateTime('End of period 1', '02:00');
    await screen.findByText('Until (next day)');
    await pressControl('Done');

    expect((await submitForm(host)).availability).toMatchObject({
      thu: [],
      fri: [['08:00', '02:00']],
      sat: [['00:00', '24:00']],
    });
  });

  it.each([
    ['1,234', /thousands separator/],
    ['0.99', 'The lowest price is $1.00.'],
  ])('names the problem with a price of %s', async (price, expectedMessage) => {
    await openStep('Price');

    await typeText('Price per hour ($)', price);
    await pressControl('Next');

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('asks the host to leave the house number out of the title', async () => {
    await openEditor();
    await fillLocation();
    await pressControl('Next');

    await typeText('Title', 'Driveway at 742');
    await pressControl('Next');

    expect(await screen.findByText(/leave out “742”/)).toBeOnTheScreen();
  });

  it('returns to the first incomplete step on submit', async () => {
    await openEditor();
    await fillLocation();
    await pressControl('Details', 'tab');

    await pressControl('Submit for verification');

    expect(await screen.findByText('Add at least one photo.')).toBeOnTheScreen();
  });

  it('disables submitting while offline', async () => {
    await openStep('Details');

    setAirplaneMode(true);

    expect(
      await screen.findByRole('button', { name: 'Submit for verification', disabled: true }),
    ).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it.each([
    [
      { width: 3000, height: 4000 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])('converts a photo of %j to a JPEG of %j', async (photoSize, expectedSize) => {
    camera.photoSize = photoSize;
    await openStep('Photos');

    await pressControl('Take photo');

    await screen.findByLabelText('Photo 1');
    expect(camera.savedPhotos).toEqual([{ format: 'jpeg', ...expectedSize }]);
  });

  it('keeps a failed upload queued until Retry succeeds', async () => {
    await openStep('Photos');
    device.getNetworkFault = ({ path }) => (path === '/media' ? 'unreachable' : null);
    await pressControl('Choose photos');
    await screen.findByLabelText('Retry photo 1');
    device.getNetworkFault = () => null;

    await pressControl('Retry photo 1');

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });

  it('holds back the listing while a photo has not uploaded', async () => {
    await openEditor();
    await fillLocation();
    await fillPhotoAndPrice();
    device.getNetworkFault = ({ path }) => (path === '/media' ? 'unreachable' : null);
    await pressControl('Photos', 'tab');
    await pressControl('Take photo');
    await screen.findByLabelText('Retry photo 2');

    await pressControl('Details', 'tab');
    await pressControl('Submit for verification');

    expect(await screen.findByRole('tab', { name: 'Photos', selected: true })).toBeOnTheScreen();
  });

  it('explains a denied camera permission', async () => {
    camera.isAllowed = false;
    await openStep('Photos');

    await pressControl('Take photo');

    expect(await screen.findByText(/Allow camera access in Settings/)).toBeOnTheScreen();
  });
});

describe('draft', () => {
  it('survives a restart with its photo', async () => {
    const host = await openEditor();
    await fillLocation();
    await fillPhotoAndPrice();

    await closeApp();
    await renderApp();
    await pressControl('List my spot');

    expect(await submitForm(host)).toMatchObject({
      title: 'Sunny driveway',
      pricePerHourCents: 350,
      photoIds: [expect.any(String)],
    });
  });

  it('is erased once the listing is submitted', async () => {
    await submitNewListing();

    await pressControl('List another spot');

    expect(await screen.findByLabelText('Address')).toHaveDisplayValue('');
  });

  it('is erased by Start over', async () => {
    await openEditor();
    await fillLocation();

    await pressControl('Start over');
    await pressControl('Erase draft');

    expect(await screen.findByDisplayValue('')).toHaveAccessibleName('Address');
  });

  it('uploads a photo again after the server has deleted it', async () => {
    const host = await openEditor();
    await fillLocation();
    await fillPhotoAndPrice();
    await advanceClock(DAY_MS);

    await pressControl('Next');
    await pressControl('Submit for verification');
    await screen.findByText(/needed uploading again/);
    await pressControl('Photos', 'tab');
    await screen.findByLabelText('Photo 1');

    expect((await submitForm(host)).photoIds).toHaveLength(1);
  });
});
