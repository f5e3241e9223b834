import assert from 'node:assert/strict';
import { requireSuccess } from '@curbloop/dev/apiClient.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { describe, it } from 'vitest';
import { eraseNotificationData } from '../../services/notifications/erasure.js';
import { runInTransaction } from '../../services/transaction.js';
import { postReport } from '../support/fixtures.js';
import { createUserAt, listNotifiedRefIds, setEnabledTypes } from '../support/notifications.js';
import { createAcceptedOffer } from '../support/offers.js';
import { createTestUser, drainJobs, startTestServer } from '../support/testServer.js';

const { context } = await startTestServer();

const ALL_ENABLED = {
  report: true,
  offer: true,
  handoff: true,
  booking: true,
  hosting: true,
  account: true,
};

function getSettings(user) {
  return requireSuccess(user.get('/me/notification-settings'));
}

function savePosition(user, body) {
  return requireSuccess(user.put('/me/saved-position', body));
}

describe('notification settings', () => {
  it('start with every type on and no saved position', async () => {
    const settings = await getSettings(await createTestUser());

    assert.deepEqual(settings, { enabledTypes: ALL_ENABLED, savedPosition: null, pushToken: null });
  });

  it('keep both of two concurrent changes', async () => {
    const user = await createTestUser();

    await Promise.all([
      setEnabledTypes(user, { report: false }),
      setEnabledTypes(user, { offer: false }),
    ]);

    const { enabledTypes } = await getSettings(user);
    assert.deepEqual(enabledTypes, { ...ALL_ENABLED, report: false, offer: false });
  });

  it('turn a type on again', async () => {
    const user = await createTestUser();
    await setEnabledTypes(user, { report: false });

    const { enabledTypes } = await setEnabledTypes(user, { report: true });

    assert.deepEqual(enabledTypes, ALL_ENABLED);
  });

  it('refuse an unknown type', async () => {
    const user = await createTestUser();

    const response = await user.patch('/me/notification-settings', {
      enabledTypes: { weather: false },
    });

    assert.equal(response.status, 400);
  });
});

describe('PUT /me/saved-position', () => {
  it('replaces the previous position', async () => {
    const user = await createUserAt();
    const position = createUniquePosition();

    await savePosition(user, position);

    assert.deepEqual((await getSettings(user)).savedPosition, { ...position, isPinned: false });
  });

  it('leaves a pinned position in place', async () => {
    const user = await createUserAt({ ...createUniquePosition(), isPinned: true });

    await savePosition(user, createUniquePosition());

    assert.deepEqual((await getSettings(user)).savedPosition, user.position);
  });

  it('moves the position again once it is unpinned', async () => {
    const user = await createUserAt({ ...createUniquePosition(), isPinned: true });
    await savePosition(user, { ...user.position, isPinned: false });
    const position = createUniquePosition();

    await savePosition(user, position);

    assert.deepEqual((await getSettings(user)).savedPosition, { ...position, isPinned: false });
  });

  it('refuses a latitude above 90', async () => {
    const user = await createTestUser();

    const response = await user.put('/me/saved-position', { lat: 90.1, lng: 0 });

    assert.equal(response.status, 400);
  });
});

describe('PUT /me/push-token', () => {
  async function registerTwoPhones() {
    const firstPhone = await createTestUser();
    const secondPhone = await createTestUser({ login: firstPhone.login });
    await requireSuccess(firstPhone.put('/me/push-token', { pushToken: 'first' }));
    await requireSuccess(secondPhone.put('/me/push-token', { pushToken: 'second' }));
    return firstPhone;
  }

  async function listPushTokens(user) {
    const rows = await context.db.queryRows(
      'SELECT push_token FROM sessions WHERE user_id = $1 ORDER BY push_token',
      [user.id],
    );
    return rows.map((row) => row.pushToken);
  }

  it('stores one token for each phone', async () => {
    const user = await registerTwoPhones();

    assert.deepEqual(await listPushTokens(user), ['first', 'second']);
  });

  it('gives a phone its own token in the settings', async () => {
    const firstPhone = await registerTwoPhones();

    assert.equal((await getSettings(firstPhone)).pushToken, 'first');
  });

  it('erases the token of a phone that signs out', async () => {
    const user = await registerTwoPhones();

    await user.delete('/auth/session', { refreshToken: user.getSession().refreshToken });

    assert.deepEqual(await listPushTokens(user), ['second']);
  });
});

describe('eraseNotificationData', () => {
  function eraseData(user) {
    return runInTransaction(context, (transaction) => eraseNotificationData(transaction, user.id));
  }

  it('erases the saved position', async () => {
    const user = await createUserAt();

    await eraseData(user);

    assert.equal((await getSettings(user)).savedPosition, null);
  });

  it('erases nearby and personal notifications', async () => {
    const user = await createUserAt();
    await postReport(await createTestUser(), user.position);
    await createAcceptedOffer({ leaver: user });
    await drainJobs();

    await eraseData(user);

    assert.deepEqual(await listNotifiedRefIds(user), []);
  });
});
