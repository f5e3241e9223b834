import { postParkingInfo } from '@curbloop/dev/fixtures/community.js';
import { uploadTestPhoto } from '@curbloop/dev/fixtures/listings.js';
import { findOpenCase } from '@curbloop/dev/fixtures/moderation.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { fireEvent, screen } from '@testing-library/react-native';
import { device, setAirplaneMode } from '../native/device.js';
import { camera } from '../native/photos.js';
import { dragPin, pressControl, pressMarker, renderApp, typeText } from '../support/renderApp.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

startTestServer();

const TEXT_FIELD = 'What should drivers know?';
const ITEM_TEXT = 'Permit holders only after 6 pm.';

async function openEditor(author) {
  const user = author ?? (await createTestUser());
  const { position } = await renderApp({ user });
  await pressControl('Add Parking Info');
  return { user, position };
}

async function openMapWithItem({ isOwn = false } = {}) {
  const position = createUniquePosition();
  const author = await createTestUser();
  const item = await postParkingInfo(author, {
    ...position,
    text: ITEM_TEXT,
    photoIds: [await uploadTestPhoto(author), await uploadTestPhoto(author)],
  });
  const user = isOwn ? author : await createTestUser();
  await renderApp({ user, position });
  await screen.findByLabelText('Parking Info: Sign');
  return { user, item };
}

async function openOwnItemInEditor() {
  await openMapWithItem({ isOwn: true });
  await pressMarker('Parking Info: Sign');
  await pressControl('Edit or delete');
}

async function openOwnItems() {
  await pressControl('Profile', 'tab');
  await pressControl('My Parking Info');
}

async function submitNewItem(user) {
  await typeText(TEXT_FIELD, ITEM_TEXT);
  await pressControl('Post to the map');
  await screen.findByText('Parking Info posted. +3 points');
  return (await user.get('/me/parking-info')).body.items[0];
}

describe('Parking Info editor', () => {
  it('shows the new item on the map', async () => {
    const { user } = await openEditor();
    await pressControl('Curb rule', 'radio');

    await submitNewItem(user);

    expect(
      await screen.findByLabelText('Parking Info: Curb rule', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('posts at the position that the user picks', async () => {
    const { user, position } = await openEditor();
    const pickedPosition = { ...position, lat: position.lat + 0.001 };

    await dragPin(pickedPosition);

    expect((await submitNewItem(user)).lat).toBeCloseTo(pickedPosition.lat, 6);
  });

  it('attaches a photo', async () => {
    const { user } = await openEditor();

    await pressControl('Take photo');
    await screen.findByLabelText('Photo 1');

    expect((await submitNewItem(user)).photoIds).toHaveLength(1);
  });

  it('disables posting while a picked photo is being converted', async () => {
    await openEditor();
    camera.conversion = new Promise(() => {});

    await pressControl('Take photo');

    expect(
      await screen.findByRole('button', { name: 'Post to the map', disabled: true }),
    ).toBeOnTheScreen();
  });

  it('explains that the text is too short', async () => {
    await renderApp({ user: await createTestUser() });
    await openOwnItems();
    await pressControl('New Parking Info');

    await typeText(TEXT_FIELD, 'Permits');
    await pressControl('Post to the map');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  it('keeps the text when posting fails', async () => {
    await openEditor();
    await typeText(TEXT_FIELD, ITEM_TEXT);
    device.getNetworkFault = () => 'unreachable';

    await pressControl('Post to the map');
    await screen.findByText(/We can't reach Curbloop/);

    expect(screen.getByLabelText(TEXT_FIELD)).toHaveDisplayValue(ITEM_TEXT);
  });

  it('states the daily limit before the user writes', async () => {
    const user = await createTestUser();
    await Promise.all(
      Array.from({ length: 10 }, () => postParkingInfo(user, createUniquePosition())),
    );

    await openEditor(user);

    expect(await screen.findByText(/10 times a day/)).toBeOnTheScreen();
  });

  it("shows an edit in the author's list", async () => {
    await openOwnItemInEditor();

    await typeText(TEXT_FIELD, 'Permit holders only after 8 pm.');
    await pressControl('Save changes');
    await openOwnItems();

    expect(await screen.findByLabelText('Sign: Permit holders only after 8 pm.')).toBeOnTheScreen();
  });

  it("removes a deleted item from the author's list", async () => {
    await openMapWithItem({ isOwn: true });
    await openOwnItems();
    await pressControl(`Sign: ${ITEM_TEXT}`);

    await pressControl('Delete Parking Info');
    await pressControl('Delete');

    expect(await screen.findByText('Share what locals know')).toBeOnTheScreen();
  });
});

describe('Parking Info sheet', () => {
  it('shows the text while offline', async () => {
    await openMapWithItem();
    setAirplaneMode(true);

    await pressMarker('Parking Info: Sign');

    expect(await screen.findByText(ITEM_TEXT)).toBeOnTheScreen();
  });

  it('offers another user Flag and not Edit', async () => {
    await openMapWithItem();

    await pressMarker('Parking Info: Sign');
    await screen.findByRole('button', { name: 'Flag this info', disabled: false });

    expect(screen.queryByText('Edit or delete')).toBeNull();
  });
});

describe('photo viewer', () => {
  async function openSecondPhoto() {
    await openMapWithItem();
    await pressMarker('Parking Info: Sign');
    await pressControl('View photo 2 of 2');
    await screen.findByText('2 of 2');
  }

  it('moves to the previous photo', async () => {
    await openSecondPhoto();

    await pressControl('Previous photo');

    expect(await screen.findByText('1 of 2')).toBeOnTheScreen();
  });

  it('loads a failed photo again on Retry', async () => {
    await openSecondPhoto();
    fireEvent(screen.getByLabelText('Photo 2'), 'error', { nativeEvent: { error: 'timeout' } });

    await pressControl('Retry');

    expect(await screen.findByLabelText('Loading photo')).toBeOnTheScreen();
  });
});

describe('Flag screen', () => {
  async function openFlagScreen() {
    const fixture = await openMapWithItem();
    await pressMarker('Parking Info: Sign');
    await pressControl('Flag this info');
    return fixture;
  }

  it('sends the chosen reason and the details to staff', async () => {
    const { item } = await openFlagScreen();
    const admin = await createTestUser({ role: 'admin' });

    await pressControl('Something else', 'radio');
    await typeText('Details (optional)', ' It is a bus stop ');
    await pressControl('Send flag');

    await screen.findByText('Thanks for telling us');
    const { body } = await admin.get(`/moderation/cases/${(await findOpenCase(admin, item)).id}`);
    expect(body.flags).toMatchObject([{ reason: 'Something else: It is a bus stop' }]);
  });

  it("explains why the user's own report cannot be flagged", async () => {
    const user = await createTestUser();
    const position = createUniquePosition();
    await user.post('/reports', { ...position, type: 'empty' });
    await renderApp({ user, position });
    await pressMarker('Empty spot report');
    await pressControl('Flag this report');

    await pressControl('Spam', 'radio');
    await pressControl('Send flag');

    expect(await screen.findByText(/This is your own/)).toBeOnTheScreen();
  });

  it('blocks the author', async () => {
    const { user, item } = await openFlagScreen();

    await pressControl(/^Block the/);
    await pressControl('Block');

    await screen.findByText(/^You blocked/);
    expect((await user.get('/blocks')).body.items).toMatchObject([{ targetId: item.id }]);
  });

  it('disables sending while offline', async () => {
    await openFlagScreen();
    await pressControl('Spam', 'radio');

    setAirplaneMode(true);

    await screen.findByText(/Reconnect to send a flag/);
    expect(screen.getByRole('button', { name: 'Send flag' })).toBeDisabled();
  });
});
