import { randomUUID } from 'node:crypto';
import { submitSignInPage } from '@curbloop/dev/signInPage.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { deviceLocation } from '../../adapters/deviceLocation.js';
import { localNotifications } from '../../adapters/localNotifications.js';
import {
  device,
  openLink,
  pressBackButton,
  setAirplaneMode,
  setAppState,
} from '../native/device.js';
import { locationService } from '../native/location.js';
import { notificationCenter, resetNotificationCenter } from '../native/notifications.js';
import { closeApp, pressControl, renderApp } from '../support/renderApp.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

startTestServer();

async function signIn(login = randomUUID(), adapters) {
  device.handleBrowserPage = (url) => submitSignInPage(url, login);
  await renderApp({ adapters });
  await pressControl('Sign in');
}

/** Signs in through a browser that reports no result, and returns the redirect that it withheld. */
async function signInWithoutRedirect() {
  const pendingPageUrl = new Promise((resolve) => {
    device.handleBrowserPage = async (url) => resolve(url);
  });
  await renderApp();
  await pressControl('Sign in');
  return submitSignInPage(await pendingPageUrl, randomUUID());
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
  it('shows the next page of the Tutorial after a swipe', async () => {
    await signIn();
    const heading = await screen.findByRole('heading', { name: 'Reports' });

    fireEvent(heading, 'pageSelected', { nativeEvent: { position: 1 } });

    expect(await screen.findByRole('heading', { name: 'Switch Offers' })).toBeOnTheScreen();
  });

  it('shows the safety notice after Skip', async () => {
    await signIn();

    await pressControl('Skip');

    expect(await screen.findByRole('button', { name: 'Got it' })).toBeOnTheScreen();
  });

  it('opens the Map after Skip', async () => {
    await signIn();

    await pressControl('Skip');

    expect(await findMapTab()).toBeOnTheScreen();
  });

  it('asks for the notification permission at Finish', async () => {
    resetNotificationCenter('denied');
    await signIn(randomUUID(), { localNotifications });

    await finishTutorial();
    await findMapTab();

    expect(notificationCenter.permission).toBe('granted');
  });

  it('offers Retry when the server is unreachable', async () => {
    device.getNetworkFault = () => 'unreachable';
    await signIn();
    await screen.findByText(/We can't reach Curbloop/);
    device.getNetworkFault = () => null;

    await pressControl('Retry');

    expect(await screen.findByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
  });

  it('finishes when the redirect arrives after the browser has closed', async () => {
    const redirectUrl = await signInWithoutRedirect();

    openLink(redirectUrl);

    expect(await screen.findByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
  });

  it('finishes when the redirect starts a new process', async () => {
    const redirectUrl = await signInWithoutRedirect();
    screen.unmount();

    openLink(redirectUrl);
    await renderApp();

    expect(await screen.findByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
  });

  it('ignores a redirect that answers another request', async () => {
    const redirectUrl = await signInWithoutRedirect();

    await act(async () => openLink('app.curbloop://sign-in?code=other&state=other'));
    openLink(redirectUrl);
    await screen.findByRole('heading', { name: 'Reports' });

    expect(device.requests.filter(({ path }) => path === '/auth/session')).toHaveLength(1);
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

describe('launch and resume', () => {
  it('hides the splash screen once the first screen shows', async () => {
    await renderApp();

    await screen.findByRole('button', { name: 'Sign in' });

    await waitFor(() => expect(device.isSplashVisible).toBe(false));
  });

  it('is still signed in after a launch at which the keychain was locked', async () => {
    await renderApp({ user: await createTestUser() });
    screen.unmount();
    device.isKeychainLocked = true;
    await renderApp();
    await screen.findByRole('button', { name: 'Sign in' });
    screen.unmount();
    device.isKeychainLocked = false;

    await renderApp();

    expect(await findMapTab()).toBeOnTheScreen();
  });

  it('notices a location permission that was withdrawn in the background', async () => {
    await renderApp({ user: await createTestUser(), adapters: { location: deviceLocation } });
    act(() => setAppState('background'));
    locationService.permission = { status: 'denied', canAskAgain: false };

    setAppState('active');

    expect(await screen.findByText('Location is off')).toBeOnTheScreen();
  });
});

describe('the back button', () => {
  it('returns to the previous page of the Tutorial', async () => {
    await signIn();
    await pressControl('Next');

    pressBackButton();

    expect(await screen.findByRole('heading', { name: 'Reports' })).toBeOnTheScreen();
  });

  it('closes a sheet that is still opening', async () => {
    await renderApp({ user: await createTestUser() });
    await pressControl('Report');
    await screen.findByRole('button', { name: 'Close' });

    pressBackButton();

    await waitFor(() =>
      expect(screen.queryByRole('button', { name: 'Close' })).not.toBeOnTheScreen(),
    );
  });
});

describe('a sheet', () => {
  it('hides the screen behind it from a screen reader', async () => {
    await renderApp({ user: await createTestUser() });

    await pressControl('Report');

    expect(screen.queryByRole('tab', { name: 'Map' })).not.toBeOnTheScreen();
  });
});
