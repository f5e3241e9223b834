import assert from 'node:assert/strict';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { describe, it } from 'vitest';
import { getPointsBalance, runConcurrently } from '../support/fixtures.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

await startTestServer();
const report = { ...createUniquePosition(), type: 'empty' };
const headers = { 'idempotency-key': 'key-1' };

describe('Idempotency-Key', () => {
  it('returns the first response to a repeat', async () => {
    const user = await createTestUser();
    const firstResponse = await user.post('/reports', report, headers);

    const { status, body } = await user.post('/reports', report, headers);

    assert.deepEqual({ status, body }, { status: 201, body: firstResponse.body });
  });

  it('applies 20 concurrent repeats once', async () => {
    const user = await createTestUser();

    await runConcurrently(20, () => user.post('/reports', report, headers));

    assert.equal(await getPointsBalance(user), 5);
  });

  it('keeps the keys of two users apart', async () => {
    await (await createTestUser()).post('/reports', report, headers);
    const secondUser = await createTestUser();

    await secondUser.post('/reports', report, headers);

    assert.equal(await getPointsBalance(secondUser), 5);
  });

  it('refuses the key for a different request', async () => {
    const user = await createTestUser();
    await user.post('/reports', report, headers);

    const { body } = await user.post('/reports', { ...report, type: 'full' }, headers);

    assert.equal(body.error.code, 'idempotency_key_reused');
  });
});
