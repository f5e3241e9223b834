import { bookListing, submitHostedPage } from '@curbloop/dev/fixtures/bookings.js';
import { submitListing, verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { findOpenCase, postFlag } from '@curbloop/dev/fixtures/moderation.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { PAYMENT_RETURN_URL } from '@curbloop/domain/rentals/payments.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { screen } from '@testing-library/react-native';
import { device, setAirplaneMode } from '../native/device.js';
import { pressControl, pressMarker, renderApp, typeText } from '../support/renderApp.js';
import { advanceClock, createTestUser, startTestServer } from '../support/testServer.js';

startTestServer();

async function openFlagScreen({ isOwnReport = false } = {}) {
  const position = createUniquePosition();
  const user = await createTestUser();
  const author = isOwnReport ? user : await createTestUser();
  const { body: report } = await author.post('/reports', { ...position, type: 'empty' });
  await renderApp({ user, position });
  await pressMarker('Empty spot report');
  await pressControl('Flag this report');
  return { user, report };
}

async function openDeleteAccountScreen(user) {
  await renderApp({ user });
  await pressControl('Profile', 'tab');
  await pressControl('Settings');
  await pressControl('Delete account');
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

async function createHostWithEarnings() {
  const host = await createTestUser();
  const admin = await createTestUser({ role: 'admin' });
  await bookListing(
    admin,
    await verifyListing(admin, await submitListing(host, createUniquePosition())),
  );
  await advanceClock(5 * MINUTE_MS);
  return host;
}

describe('Flag screen', () => {
  it('sends the chosen reason and the details to staff', async () => {
    const { report } = await openFlagScreen();
    const admin = await createTestUser({ role: 'admin' });
    await postFlag(admin, 'report', report);
    await postFlag(await createTestUser(), 'report', report);

    await pressControl("It isn't true", 'radio');
    await typeText('Details (optional)', ' It is a bus stop ');
    await pressControl('Send flag');

    await screen.findByText('Thanks for telling us');
    const { body } = await admin.get(`/moderation/cases/${(await findOpenCase(admin, report)).id}`);
    expect(body.flags.at(-1).reason).toBe("It isn't true: It is a bus stop");
  });

  it("explains why the user's own report cannot be flagged", async () => {
    await openFlagScreen({ isOwnReport: true });

    await pressControl('Spam', 'radio');
    await pressControl('Send flag');

    expect(await screen.findByText(/This is your own/)).toBeOnTheScreen();
  });

  it('blocks the author', async () => {
    const { user, report } = await openFlagScreen();

    await pressControl(/^Block the reporter/);
    await pressControl('Block');

    await screen.findByText('You blocked the reporter');
    expect((await user.get('/blocks')).body.items).toMatchObject([{ targetId: report.id }]);
  });

  it('disables sending while offline', async () => {
    await openFlagScreen();
    await pressControl('Spam', 'radio');

    setAirplaneMode(true);

    await screen.findByText(/Reconnect to send a flag/);
    expect(screen.getByRole('button', { name: 'Send flag' })).toBeDisabled();
  });
});

describe('Delete account screen', () => {
  it('names the points that would be lost', async () => {
    await openDeleteAccountScreen(await createTestUser({ initialPoints: 40 }));

    expect(await screen.findByText('40 points')).toBeOnTheScreen();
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
    device.handleBrowserPage = async (pageUrl) => {
      await submitHostedPage(pageUrl, { webhookCount: 0 });
      return PAYMENT_RETURN_URL;
    };

    await pressControl('Set up payouts');

    expect(await screen.findByText('$6.00 in earnings')).toBeOnTheScreen();
  });
});
