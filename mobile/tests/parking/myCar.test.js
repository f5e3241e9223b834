import { postParkingInfo } from '@curbloop/dev/fixtures/community.js';
import { createMemoryNotifications } from '@curbloop/dev-preview/memoryNotifications.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { screen, waitFor } from '@testing-library/react-native';
import { toLatLng } from '../../utils/map/regions.js';
import { setAirplaneMode } from '../native/device.js';
import { pickDateTime } from '../support/dateTimePicker.js';
import { closeApp, pressControl, pressMarker, renderApp, typeText } from '../support/renderApp.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

startTestServer();

async function parkCar(adapters) {
  const user = await createTestUser();
  const app = await renderApp({ user, adapters });
  await pressControl('My car');
  await pressControl('I parked here');
  return app;
}

/** Restarts the app 460 m from the car, which is a 7-minute walk outside the imported area. */
async function reopenMyCar(carPosition) {
  await closeApp();
  await renderApp({ position: offsetPosition(carPosition, 460, 0) });
  await pressMarker('Your parked car');
}

describe('My car', () => {
  it('saves the spot without the server', async () => {
    await renderApp({ user: await createTestUser() });
    await pressControl('My car');
    setAirplaneMode(true);

    await pressControl('I parked here');

    expect(await screen.findByText('Parked just now')).toBeOnTheScreen();
  });

  it('keeps the note after a restart', async () => {
    const { position } = await parkCar();
    await typeText('Note', 'Level 3');

    await reopenMyCar(position);

    expect(await screen.findByLabelText('Note')).toHaveDisplayValue('Level 3');
  });

  it('gives a walking route back', async () => {
    const { position } = await parkCar();
    await reopenMyCar(position);

    await pressControl('Walk to car');

    expect(await screen.findByRole('radio', { name: 'Walk' })).toBeChecked();
    expect(screen.getByLabelText('Your car').props.coordinate).toEqual(toLatLng(position));
  });

  it('fills in the walk time for "I\'m leaving"', async () => {
    await reopenMyCar((await parkCar()).position);
    await screen.findByText(/7 min walk/);

    await pressControl("I'm leaving");

    expect(await screen.findByRole('radio', { name: '7 min' })).toBeChecked();
  });

  it('shows Parking Info near the car', async () => {
    const { position } = await parkCar();
    await postParkingInfo(await createTestUser(), { ...position, text: 'No parking on Tuesdays' });

    await reopenMyCar(position);

    expect(await screen.findByText('No parking on Tuesdays')).toBeOnTheScreen();
  });
});

describe('reminder to move the car', () => {
  it('is scheduled for the chosen time', async () => {
    const { reminders } = (await parkCar()).localNotifications;
    await pressControl('1 h');

    await pickDateTime('Reminder time', '07:45');

    await waitFor(() => expect(reminders.get('my_car').date.toTimeString()).toMatch(/^07:45:00/));
  });

  it('is cancelled when the spot is forgotten', async () => {
    const { reminders } = (await parkCar()).localNotifications;
    await pressControl('1 h');
    await screen.findByRole('button', { name: 'Remove reminder' });

    await pressControl('Forget this spot');
    await pressControl('Forget');

    await waitFor(() => expect(reminders.size).toBe(0));
  });

  it('says that it needs notifications when they are denied', async () => {
    const localNotifications = {
      ...createMemoryNotifications(),
      requestPermission: async () => false,
    };
    await parkCar({ localNotifications });

    await pressControl('1 h');

    expect(await screen.findByText(/Turn on notifications/)).toBeOnTheScreen();
  });
});
