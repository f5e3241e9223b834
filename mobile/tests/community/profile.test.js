import { bookListing } from '@curbloop/dev/fixtures/bookings.js';
import { addPartner, postParkingInfo, redeemVoucher } from '@curbloop/dev/fixtures/community.js';
import { postSuspension } from '@curbloop/dev/fixtures/moderation.js';
import { postOffer, postOfferAction } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { device, setAirplaneMode } from '../native/device.js';
import { createVerifiedListing, setPaymentAttempt } from '../support/bookings.js';
import { pressControl, renderApp, typeText } from '../support/renderApp.js';
import { advanceClock, createTestUser, startTestServer } from '../support/testServer.js';

startTestServer();

function postReports(user, count) {
  const report = { ...createUniquePosition(), type: 'empty' };
  return Promise.all(Array.from({ length: count }, () => user.post('/reports', report)));
}

async function createReporter(reportCount, testLogin) {
  const user = await createTestUser(testLogin);
  await postReports(user, reportCount);
  return user;
}

async function openProfile(user) {
  await renderApp({ user });
  await pressControl('Profile', 'tab');
  await screen.findByLabelText(/^Badges: /);
  return user;
}

async function completeRatedHandoff(leaver, stars) {
  const seeker = await createTestUser({ initialPoints: 20 });
  const position = createUniquePosition();
  const offer = await postOffer(leaver, position);
  await postOfferAction(seeker, offer, 'accept');
  await postOfferAction(seeker, offer, 'complete', { position });
  await postOfferAction(seeker, offer, 'ratings', { stars });
}

describe('Leaderboard', () => {
  beforeAll(async () => {
    for (const displayName of ['Test Leader A', 'Test Leader B', 'Test Leader C']) {
      await postParkingInfo(await createReporter(10, { displayName }), createUniquePosition());
    }
  });

  it('gives users with equal XP the same rank', async () => {
    await renderApp({ user: await createTestUser() });

    await pressControl('Leaderboard', 'tab');

    expect(await screen.findAllByLabelText(/^Rank 1, Test Leader ., level 2, 53 XP/)).toHaveLength(
      3,
    );
  });

  it("updates the user's pinned rank when they earn XP", async () => {
    const user = await createTestUser();
    await renderApp({ user });
    await pressControl('Leaderboard', 'tab');
    await screen.findByLabelText(/^Your rank: 4, 0 XP/);

    await postReports(user, 1);

    expect(await screen.findByLabelText('Your rank: 4, 5 XP. 48 XP to move up')).toBeOnTheScreen();
  });
});

describe('Profile', () => {
  it('shows the progress to the next level', async () => {
    await openProfile(await createReporter(4));

    expect(screen.getByText('30 XP to level 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Progress to level 2')).toHaveAccessibilityValue({ now: 40 });
  });

  it('shows the average of three ratings', async () => {
    const leaver = await createTestUser();
    for (const stars of [5, 5, 4]) await completeRatedHandoff(leaver, stars);

    await openProfile(leaver);

    expect(await screen.findByLabelText('3 ratings: 4.7')).toBeOnTheScreen();
  });

  it('explains a locked badge', async () => {
    await openProfile(await createReporter(4));

    await pressControl('All badges');
    await pressControl('Street Scout badge, 4 of 25');

    expect(await screen.findByText(/25 empty-spot reports/)).toBeOnTheScreen();
  });

  it('saves a trimmed name', async () => {
    await openProfile(await createTestUser());
    await pressControl(/^Edit name/);

    await typeText('Display name', '  Night Owl ');
    await pressControl('Save name');

    expect(await screen.findByLabelText('Edit name, Night Owl')).toBeOnTheScreen();
  });

  it('explains that a name is too short', async () => {
    await openProfile(await createTestUser());
    await pressControl(/^Edit name/);

    await typeText('Display name', 'N');
    await pressControl('Save name');

    expect(await screen.findByText('Use at least 2 characters.')).toBeOnTheScreen();
  });

  it.each([
    ['Safety notice', /Obey all traffic rules/],
    ['Credits', '© OpenStreetMap contributors'],
  ])('opens %s', async (label, expectedText) => {
    await openProfile(await createTestUser());

    await pressControl(label);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('achievements', () => {
  it('announces a new badge', async () => {
    const user = await openProfile(await createTestUser());

    await postReports(user, 1);

    expect(await screen.findByRole('button', { name: 'New badge: First Find' })).toBeOnTheScreen();
  });

  it('announces a new level', async () => {
    const user = await openProfile(await createReporter(9));

    await postReports(user, 1);

    expect(await screen.findByRole('button', { name: 'Level up: Level 2' })).toBeOnTheScreen();
  });

  it('stops announcing a badge once it has been opened', async () => {
    await postReports(await openProfile(await createTestUser()), 1);

    await pressControl('New badge: First Find');
    await pressControl('Nice!');

    await waitFor(() => expect(screen.queryByLabelText(/^New badge/)).toBeNull());
  });

  it('does not announce what the account had before sign-in', async () => {
    await openProfile(await createReporter(10));

    expect(screen.queryByLabelText(/^(New badge|Level up)/)).toBeNull();
  });

  it('does not announce a level while a stack screen is open', async () => {
    const user = await openProfile(await createReporter(9));
    await pressControl('Settings');

    await postReports(user, 1);
    await screen.findAllByLabelText('Balance: 50 points', { includeHiddenElements: true });

    expect(screen.queryByLabelText(/^Level up/, { includeHiddenElements: true })).toBeNull();
  });
});

describe('sign-out', () => {
  const PERSONAL_TEXTS = ['Private Name', 'PRIVATE-CODE', 'first_voucher'];

  async function listStoredPersonalTexts() {
    const storage = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    return PERSONAL_TEXTS.filter((text) => storage.includes(text));
  }

  /** The names of the stored tokens, values and queries, except the public config. */
  async function listStoredRecords() {
    const queryCache = JSON.parse(await AsyncStorage.getItem('queryCache'));
    const topics = queryCache?.clientState.queries.map((query) => query.queryKey[0]) ?? [];
    const names = [...device.keychain.keys(), ...(await AsyncStorage.getAllKeys()), ...topics];
    return names.filter((name) => name !== 'queryCache' && name !== 'config');
  }

  async function cachePersonalRecords() {
    const user = await createTestUser({
      role: 'admin',
      displayName: 'Private Name',
      initialPoints: 100,
    });
    await redeemVoucher(user, await addPartner(user, { codes: ['PRIVATE-CODE'] }));
    await renderApp({ user });
    await pressControl('Wallet', 'tab');
    await pressControl('Vouchers', 'radio');
    await pressControl('Profile', 'tab');
    await waitFor(async () => expect(await listStoredPersonalTexts()).toEqual(PERSONAL_TEXTS));
  }

  it('unregisters from push', async () => {
    const gateway = { register: async () => 'token', onMessage() {}, unregister: jest.fn() };
    const adapters = { createPushGateway: () => gateway };
    await renderApp({ user: await createTestUser(), adapters });
    await pressControl('Profile', 'tab');

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    await waitFor(() => expect(gateway.unregister).toHaveBeenCalledTimes(1));
  });

  it.each(['online', 'offline'])('erases every cached personal record while %s', async (state) => {
    await cachePersonalRecords();
    setAirplaneMode(state === 'offline');

    await pressControl('Sign out');
    await pressControl('Yes, sign out');

    await waitFor(async () => expect(await listStoredRecords()).toEqual([]));
  });
});

describe('Delete account screen', () => {
  async function openDeleteAccountScreen(user) {
    await openProfile(user);
    await pressControl('Settings');
    await pressControl('Delete account');
  }

  async function confirmDeletion() {
    await pressControl('Delete my account');
    await pressControl('Delete for good');
  }

  async function createHostWithEarnings() {
    const { host, admin, listing } = await createVerifiedListing();
    await bookListing(admin, listing);
    await advanceClock(5 * MINUTE_MS);
    return host;
  }

  it('names the points that would be lost', async () => {
    await openDeleteAccountScreen(await createTestUser({ initialPoints: 40 }));

    expect(await screen.findByText('40 points')).toBeOnTheScreen();
  });

  it('tells a suspended user that the suspension stays', async () => {
    const user = await createTestUser();
    await postSuspension(await createTestUser({ role: 'admin' }), 'users', user);

    await openDeleteAccountScreen(user);

    expect(await screen.findByText('Your suspension stays')).toBeOnTheScreen();
  });

  it('deletes the account and returns to sign-in', async () => {
    const user = await createTestUser();
    const admin = await createTestUser({ role: 'admin' });
    await openDeleteAccountScreen(user);

    await confirmDeletion();

    await screen.findByRole('button', { name: 'Sign in' });
    expect((await admin.get(`/moderation/users/${user.id}`)).body.isDeleted).toBe(true);
  });

  it('shows the error when the request fails', async () => {
    await openDeleteAccountScreen(await createTestUser());
    device.getNetworkFault = ({ method }) => (method === 'DELETE' ? 'unreachable' : null);

    await confirmDeletion();

    expect(await screen.findByText(/We can't reach Curbloop/)).toBeOnTheScreen();
  });

  it('lets a host who is owed money set up payouts first', async () => {
    await openDeleteAccountScreen(await createHostWithEarnings());
    setPaymentAttempt({ webhookCount: 0 });

    await pressControl('Set up payouts');

    expect(await screen.findByText('$6.00 in earnings')).toBeOnTheScreen();
  });
});
