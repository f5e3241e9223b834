import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@curbloop/domain/time.js';
import { describe, it } from 'vitest';
import { signOut } from '../support/signIn.js';
import { connectSocket } from '../support/sockets.js';
import {
  advanceClock,
  createTestUser,
  sendAnonymousRequest,
  startTestServer,
} from '../support/testServer.js';

await startTestServer();

async function createSession() {
  return (await createTestUser()).getSession();
}

function refreshTokens({ refreshToken }, attemptId) {
  return sendAnonymousRequest('POST', '/auth/refresh', { refreshToken, attemptId });
}

function getUser({ accessToken }) {
  return sendAnonymousRequest('GET', '/me', undefined, { authorization: `Bearer ${accessToken}` });
}

describe('sessions', () => {
  it('refuses an access token after 15 minutes', async () => {
    const session = await createSession();
    await getUser(session);

    await advanceClock(15 * MINUTE_MS);

    assert.equal((await getUser(session)).body.error.code, 'token_expired');
  });

  it('rotates the refresh token', async () => {
    const session = await createSession();

    const { status, body } = await refreshTokens(session);

    assert.equal(status, 200);
    assert.notEqual(body.refreshToken, session.refreshToken);
  });

  it('accepts a reused refresh token within the grace period', async () => {
    const session = await createSession();
    await refreshTokens(session);
    await advanceClock(20 * SECOND_MS);

    assert.equal((await refreshTokens(session)).status, 200);
  });

  it('revokes the sign-in when a refresh token is reused after the grace period', async () => {
    const session = await createSession();
    const { body: rotatedSession } = await refreshTokens(session);
    await advanceClock(31 * SECOND_MS);

    await refreshTokens(session);

    assert.equal((await refreshTokens(rotatedSession)).status, 401);
  });

  it('accepts a late reuse that repeats the first attemptId', async () => {
    const session = await createSession();
    const attemptId = randomUUID();
    await refreshTokens(session, attemptId);
    await advanceClock(10 * MINUTE_MS);

    assert.equal((await refreshTokens(session, attemptId)).status, 200);
  });

  it('refuses a late reuse with another attemptId', async () => {
    const session = await createSession();
    await refreshTokens(session, randomUUID());
    await advanceClock(10 * MINUTE_MS);

    assert.equal((await refreshTokens(session, randomUUID())).status, 401);
  });

  it('refuses a refresh token after 180 days', async () => {
    const session = await createSession();

    await advanceClock(180 * DAY_MS);

    assert.equal((await refreshTokens(session)).status, 401);
  });

  it('refuses the access token after sign-out', async () => {
    const session = await createSession();

    await signOut(session);

    assert.equal((await getUser(session)).body.error.code, 'session_revoked');
  });

  it('refuses a socket after sign-out', async () => {
    const user = await createTestUser();

    await signOut(user.getSession());

    await assert.rejects(connectSocket(user), /session_revoked/);
  });
});
