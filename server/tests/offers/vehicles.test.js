import assert from 'node:assert/strict';
import { addTestVehicle, TEST_VEHICLE } from '@curbloop/dev/fixtures/offers.js';
import { describe, it } from 'vitest';
import { runConcurrently } from '../support/fixtures.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

await startTestServer();

async function listDefaultVehicleIds(user) {
  const { items } = (await user.get('/vehicles')).body;
  return items.filter((vehicle) => vehicle.isDefault).map((vehicle) => vehicle.id);
}

describe('POST /vehicles', () => {
  it('makes only the first vehicle the default', async () => {
    const user = await createTestUser();

    const first = await addTestVehicle(user);
    await addTestVehicle(user);

    assert.deepEqual(await listDefaultVehicleIds(user), [first.id]);
  });

  it('names plateLast3 when it is a whole plate', async () => {
    const user = await createTestUser();

    const { body } = await user.post('/vehicles', { ...TEST_VEHICLE, plateLast3: 'ABC1234' });

    assert.match(body.error.message, /^plateLast3: must be exactly 3 letters or digits/);
  });

  it('keeps 10 of 12 concurrent vehicles', async () => {
    const user = await createTestUser();

    await runConcurrently(12, () => user.post('/vehicles', TEST_VEHICLE));

    assert.equal((await user.get('/vehicles')).body.items.length, 10);
  });
});

describe('PATCH /vehicles/:id', () => {
  it('changes only the given fields', async () => {
    const user = await createTestUser();
    const vehicle = await addTestVehicle(user);

    const { body } = await user.patch(`/vehicles/${vehicle.id}`, { colour: 'Green' });

    assert.deepEqual(body, { ...vehicle, colour: 'Green' });
  });

  it('removes the plate when it is blank', async () => {
    const user = await createTestUser();
    const vehicle = await addTestVehicle(user);

    const { body } = await user.patch(`/vehicles/${vehicle.id}`, { plateLast3: '' });

    assert.equal(body.plateLast3, null);
  });

  it('moves the default', async () => {
    const user = await createTestUser();
    await addTestVehicle(user);
    const second = await addTestVehicle(user);

    await user.patch(`/vehicles/${second.id}`, { isDefault: true });

    assert.deepEqual(await listDefaultVehicleIds(user), [second.id]);
  });

  it("returns 404 for another user's vehicle", async () => {
    const vehicle = await addTestVehicle(await createTestUser());
    const otherUser = await createTestUser();

    const { status } = await otherUser.patch(`/vehicles/${vehicle.id}`, { colour: 'Green' });

    assert.equal(status, 404);
  });
});

describe('DELETE /vehicles/:id', () => {
  it('passes the default to the oldest remaining vehicle', async () => {
    const user = await createTestUser();
    const first = await addTestVehicle(user);
    const second = await addTestVehicle(user);
    await addTestVehicle(user);

    await user.delete(`/vehicles/${first.id}`);

    assert.deepEqual(await listDefaultVehicleIds(user), [second.id]);
  });

  it("returns 404 for another user's vehicle", async () => {
    const vehicle = await addTestVehicle(await createTestUser());
    const otherUser = await createTestUser();

    assert.equal((await otherUser.delete(`/vehicles/${vehicle.id}`)).status, 404);
  });
});
