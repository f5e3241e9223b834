import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { setUpPayouts } from '@curbloop/dev/fixtures/bookings.js';
import { addPartner, postParkingInfo, redeemVoucher } from '@curbloop/dev/fixtures/community.js';
import { addTestVehicle } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { beforeAll, describe, it } from 'vitest';
import { createTestUser, startTestServer } from '../support/testServer.js';

const server = await startTestServer();

function runGrantAdmin(authSubject) {
  const scriptPath = fileURLToPath(new URL('../../commands/grantAdmin.js', import.meta.url));
  const env = { ...process.env, DATABASE_URL: server.context.config.databaseUrl };
  return promisify(execFile)(process.execPath, [scriptPath, authSubject], { env });
}

describe('GET /me', () => {
  it("returns this sign-in's push token", async () => {
    const firstPhone = await createTestUser();
    const secondPhone = await createTestUser({ login: firstPhone.login });
    await firstPhone.put('/me/push-token', { pushToken: 'first' });
    await secondPhone.put('/me/push-token', { pushToken: 'second' });

    assert.equal((await firstPhone.get('/me')).body.pushToken, 'first');
  });

  it("returns a host's payout account id", async () => {
    const host = await createTestUser();
    await setUpPayouts(host);

    assert.match((await host.get('/me')).body.hostPayoutAccountId, /^account_/);
  });
});

describe('userId', () => {
  let owner, parkingInfo;

  beforeAll(async () => {
    owner = await createTestUser({ role: 'admin', initialPoints: 100 });
    parkingInfo = await postParkingInfo(owner, createUniquePosition());
    await addTestVehicle(owner);
    await redeemVoucher(owner, await addPartner(owner));
  });

  for (const path of [
    '/vehicles',
    '/points/ledger',
    '/vouchers',
    '/me/badges',
    '/me/parking-info',
  ]) {
    it(`is in the items of GET ${path}`, async () => {
      assert.equal((await owner.get(path)).body.items[0].userId, owner.id);
    });
  }

  it("is not in another user's Parking Info", async () => {
    const { body } = await (await createTestUser()).get(`/parking-info/${parkingInfo.id}`);

    assert.deepEqual([body.id, body.userId], [parkingInfo.id, undefined]);
  });
});

describe('PATCH /me', () => {
  it('saves a trimmed display name', async () => {
    const user = await createTestUser();

    await user.patch('/me', { displayName: '  Night Owl ' });

    assert.equal((await user.get('/me')).body.displayName, 'Night Owl');
  });

  it('ignores role', async () => {
    const user = await createTestUser();

    const { body } = await user.patch('/me', { role: 'admin' });

    assert.equal(body.role, 'user');
  });
});

describe('grant-admin', () => {
  it('makes the user an admin', async () => {
    const user = await createTestUser();

    await runGrantAdmin(user.getSession().user.authSubject);

    assert.equal((await user.get('/me')).body.role, 'admin');
  });

  it('fails for an unknown subject', async () => {
    await assert.rejects(runGrantAdmin('unknown'), /no user has authSubject unknown/);
  });
});
