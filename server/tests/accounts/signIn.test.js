import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import jwt from 'jsonwebtoken';
import { describe, it } from 'vitest';
import { authorizeLogin } from '../support/signIn.js';
import { sendAnonymousRequest, startTestServer } from '../support/testServer.js';

await startTestServer();
const { body: config } = await sendAnonymousRequest('GET', '/config');

async function signIn(login = randomUUID(), overrides = {}) {
  const authorization = await authorizeLogin(config.signIn, login);
  return sendAnonymousRequest('POST', '/auth/session', { ...authorization, ...overrides });
}

describe('POST /auth/session', () => {
  it('creates an account with 0 points at level 1, before the tutorial', async () => {
    const { points, level, tutorialDone } = (await signIn()).body.user;

    assert.deepEqual({ points, level, tutorialDone }, { points: 0, level: 1, tutorialDone: false });
  });

  it('returns the same account to a returning user', async () => {
    const firstResponse = await signIn('returning-user');

    const secondResponse = await signIn('returning-user');

    assert.equal(secondResponse.body.user.id, firstResponse.body.user.id);
  });

  it('uses authSubject as the subject of the access token', async () => {
    const { body } = await signIn('subject-user');

    assert.equal(jwt.decode(body.accessToken).sub, 'test-login:subject-user');
  });

  it('returns 401 for a code that was already used', async () => {
    const authorization = await authorizeLogin(config.signIn, randomUUID());
    await sendAnonymousRequest('POST', '/auth/session', authorization);

    const response = await sendAnonymousRequest('POST', '/auth/session', authorization);

    assert.equal(response.status, 401);
  });

  for (const overrides of [{ codeVerifier: 'x'.repeat(43) }, { nonce: 'another-nonce' }]) {
    it(`returns 401 for a wrong ${Object.keys(overrides)}`, async () => {
      assert.equal((await signIn(randomUUID(), overrides)).status, 401);
    });
  }

  it('returns 400 for an unregistered redirectUri', async () => {
    const response = await signIn(randomUUID(), { redirectUri: 'other.app://callback' });

    assert.equal(response.status, 400);
  });
});
