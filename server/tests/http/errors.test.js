import assert from 'node:assert/strict';
import { describe, it } from 'vitest';
import { postReport, runConcurrently } from '../support/fixtures.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

await startTestServer({ WRITES_PER_MINUTE: '3' });

async function createRateLimitedUser() {
  const user = await createTestUser();
  await runConcurrently(3, () => postReport(user));
  return user;
}

describe('bad requests', () => {
  it('returns 400 for malformed JSON', async () => {
    const user = await createTestUser();

    assert.equal((await user.post('/reports', Buffer.from('{"lat":'))).status, 400);
  });

  it('returns 413 for a body over 100 KB', async () => {
    const user = await createTestUser();

    assert.equal((await user.patch('/me', { displayName: 'a'.repeat(110_000) })).status, 413);
  });

  it('returns 400 for a malformed path', async () => {
    const user = await createTestUser();

    assert.equal((await user.get('/reports/%E0%A4')).status, 400);
  });

  it('returns a JSON error for an unknown route', async () => {
    const user = await createTestUser();

    assert.equal((await user.get('/unknown')).body.error.code, 'not_found');
  });
});

describe('rate limits', () => {
  it('returns 429 with Retry-After above the limit', async () => {
    const user = await createRateLimitedUser();

    const { status, headers } = await user.patch('/me', {});

    assert.equal(status, 429);
    assert.ok(Number(headers['retry-after']) > 0);
  });

  it('does not limit another user at the same address', async () => {
    await createRateLimitedUser();
    const otherUser = await createTestUser();

    assert.equal((await otherUser.patch('/me', {})).status, 200);
  });
});
