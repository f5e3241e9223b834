import { randomUUID } from 'node:crypto';
import { submitSignInPage } from '@curbloop/dev/signInPage.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { device, setAirplaneMode } from '../native/device.js';
import { closeApp, pressControl, renderApp } from '../support/renderApp.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

startTestServer();

async function signIn(login = randomUUID()) {
  device.handleBrowserPage = (url) => submitSignInPage(url, login);
  await renderApp();
  await pressControl('Sign in');
}

async function finishTutorial() {
  for (const title of ['Reports', 'Switch Offers', 'Rentals']) {
    await screen.findByRole('heading', { name: title });
    await pressControl('Next');
  }
  await pressControl('Finish');
}

async function reinstallApp() {
  await closeApp('latestViewport');
  await AsyncStorage.clear();
}

function findMapTab() {
  return screen.findByRole('tab', { name: 'Map', selected: true });
}

describe('acceptance check 1', () => {
  it('shows the Tutorial after the first sign-in', async () => {
    await signIn();

    expect(await screen.findByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
  });

  it('opens the Map after Finish', async () => {
    await signIn();

    await finishTutorial();

    expect(await findMapTab()).toBeOnTheScreen();
  });

  it('does not show the Tutorial at the next sign-in', async () => {
    await signIn('returning-driver');
    await finishTutorial();
    await findMapTab();
    await reinstallApp();

    await signIn('returning-driver');

    expect(await findMapTab()).toBeOnTheScreen();
  });
});

describe('sign-in', () => {
  it('shows the safety notice after Skip', async () => {
    await signIn();

    await pressControl('Skip');

    expect(await screen.findByRole('button', { name: 'Got it' })).toBeOnTheScreen();
  });

  it('offers Retry when the server is unreachable', async () => {
    device.getNetworkFault = () => 'unreachable';
    await signIn();
    await screen.findByText(/We can't reach Curbloop/);
    device.getNetworkFault = () => null;

    await pressControl('Retry');

    expect(await screen.findByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
  });

  it('returns to sign-in when the stored tokens are refused', async () => {
    const user = await createTestUser();
    await renderApp({ user });
    await closeApp();
    await user.delete('/auth/session', user.getSession());

    await renderApp();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('opens offline with stored tokens', async () => {
    await renderApp({ user: await createTestUser() });
    await closeApp('latestViewport');
    setAirplaneMode(true);

    await renderApp();

    expect(await findMapTab()).toBeOnTheScreen();
  });
});
