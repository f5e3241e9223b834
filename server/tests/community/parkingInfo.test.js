import assert from 'node:assert/strict';
import { addPartner, postParkingInfo, redeemVoucher } from '@curbloop/dev/fixtures/community.js';
import { uploadTestPhoto } from '@curbloop/dev/fixtures/listings.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { describe, it } from 'vitest';
import { getMapAround, getPointsAndXp, postReport, runConcurrently } from '../support/fixtures.js';
import { createTestUser, drainJobs, setClock, startTestServer } from '../support/testServer.js';

await startTestServer({ SERVICE_TIME_ZONE: 'America/New_York' });

const VALID_ITEM = { lat: 40, lng: -75, category: 'sign', text: 'Two hours on weekdays.' };

async function createItem({ hasPhoto = false } = {}) {
  const author = await createTestUser();
  const photoIds = hasPhoto ? [await uploadTestPhoto(author)] : [];
  const item = await postParkingInfo(author, { ...createUniquePosition(), photoIds });
  return { author, item, path: `/parking-info/${item.id}` };
}

async function createHiddenItem() {
  const fixture = await createItem();
  await runConcurrently(3, async () => {
    const flagger = await createTestUser();
    await flagger.post('/flags', { targetType: 'parking_info', targetId: fixture.item.id });
  });
  return fixture;
}

async function createAuthorAtDailyLimit(time) {
  await setClock(time);
  const author = await createTestUser();
  return { author, items: await runConcurrently(10, () => postParkingInfo(author, VALID_ITEM)) };
}

describe('POST /parking-info', () => {
  it('awards 3 points and 3 XP', async () => {
    const { author, item } = await createItem();

    assert.equal(item.pointsEarned, 3);
    assert.deepEqual(await getPointsAndXp(author), { points: 3, xp: 3 });
  });

  it('puts the item on the map without its author', async () => {
    const { item } = await createItem({ hasPhoto: true });

    const { parkingInfo } = await getMapAround(await createTestUser(), item);

    const { pointsEarned, isOwn, userId, hidden, ...expectedPin } = item;
    assert.deepEqual(parkingInfo, [expectedPin]);
  });

  for (const [name, fields, expectedStatus] of [
    ['10 characters', { text: 'x'.repeat(10) }, 201],
    ['9 characters inside spaces', { text: `  ${'x'.repeat(9)}  ` }, 400],
    ['499 letters and an emoji', { text: `${'x'.repeat(499)}🚗` }, 201],
    ['501 characters', { text: 'x'.repeat(501) }, 400],
    ['an unknown category', { category: 'garage' }, 400],
  ]) {
    it(`returns ${expectedStatus} for ${name}`, async () => {
      const user = await createTestUser();

      const { status } = await user.post('/parking-info', { ...VALID_ITEM, ...fields });

      assert.equal(status, expectedStatus);
    });
  }

  for (const [photoCount, expectedStatus] of [
    [4, 201],
    [5, 400],
  ]) {
    it(`returns ${expectedStatus} for ${photoCount} photos`, async () => {
      const user = await createTestUser();
      const photoIds = await runConcurrently(photoCount, () => uploadTestPhoto(user));

      const { status } = await user.post('/parking-info', { ...VALID_ITEM, photoIds });

      assert.equal(status, expectedStatus);
    });
  }

  it("rejects another user's photo", async () => {
    const user = await createTestUser();
    const photoIds = [await uploadTestPhoto(await createTestUser())];

    assert.equal((await user.post('/parking-info', { ...VALID_ITEM, photoIds })).status, 400);
  });
});

describe('daily quotas', () => {
  it('accepts 10 of 12 concurrent items', async () => {
    await setClock('2037-02-01T12:00:00-05:00');
    const user = await createTestUser();

    const responses = await runConcurrently(12, () => user.post('/parking-info', VALID_ITEM));

    assert.equal(responses.filter(({ status }) => status === 201).length, 10);
  });

  it('does not restore the quota when an item is deleted', async () => {
    const { author, items } = await createAuthorAtDailyLimit('2037-02-02T12:00:00-05:00');
    await author.delete(`/parking-info/${items[0].id}`);

    const { body } = await author.post('/parking-info', VALID_ITEM);

    assert.equal(body.error.code, 'parking_info_limit_reached');
  });

  it('resets at midnight in SERVICE_TIME_ZONE', async () => {
    const { author } = await createAuthorAtDailyLimit('2037-02-03T23:50:00-05:00');
    await setClock('2037-02-04T00:00:00-05:00');

    assert.equal((await author.post('/parking-info', VALID_ITEM)).status, 201);
  });

  it('reports what remains of each quota', async () => {
    await setClock('2037-02-05T12:00:00-05:00');
    const { author } = await createItem();
    await runConcurrently(2, () => postReport(author));

    const { body } = await author.get('/me/daily-quotas');

    assert.deepEqual(body, { remainingRewardedReports: 8, remainingParkingInfo: 9 });
  });
});

describe('GET /parking-info/:id', () => {
  it('tells another user that the item is not theirs', async () => {
    const { path } = await createItem();
    const viewer = await createTestUser();

    assert.equal((await viewer.get(path)).body.isOwn, false);
  });

  it('returns 404 to another user when the item is hidden', async () => {
    const { path } = await createHiddenItem();
    const viewer = await createTestUser();

    assert.equal((await viewer.get(path)).status, 404);
  });

  it('tells the author that the item is hidden', async () => {
    const { author, path } = await createHiddenItem();

    assert.equal((await author.get(path)).body.hidden, true);
  });
});

describe('GET /me/parking-info', () => {
  it("lists only the user's items, newest first", async () => {
    const { author, item: olderItem } = await createItem();
    const newerItem = await postParkingInfo(author, VALID_ITEM);
    await createItem();

    const { items } = (await author.get('/me/parking-info')).body;

    assert.deepEqual(
      items.map((item) => item.id),
      [newerItem.id, olderItem.id],
    );
  });
});

describe('PATCH /parking-info/:id', () => {
  const changes = { text: 'Now three hours on weekdays.' };

  it('updates the pin', async () => {
    const { author, item, path } = await createItem();

    await author.patch(path, changes);

    assert.equal((await getMapAround(author, item)).parkingInfo[0].text, changes.text);
  });

  it('removes the pin from its previous position after a move', async () => {
    const { author, item, path } = await createItem();
    await getMapAround(author, item);

    await author.patch(path, createUniquePosition());

    assert.deepEqual((await getMapAround(author, item)).parkingInfo, []);
  });

  it('keeps the photos when photoIds is absent', async () => {
    const { author, item, path } = await createItem({ hasPhoto: true });

    assert.deepEqual((await author.patch(path, changes)).body.photoIds, item.photoIds);
  });

  it('awards nothing', async () => {
    const { author, path } = await createItem();

    await author.patch(path, changes);

    assert.deepEqual(await getPointsAndXp(author), { points: 3, xp: 3 });
  });

  it('returns 404 to another user', async () => {
    const { path } = await createItem();
    const otherUser = await createTestUser();

    assert.equal((await otherUser.patch(path, changes)).status, 404);
  });

  it('refuses a hidden item', async () => {
    const { author, path } = await createHiddenItem();

    assert.equal((await author.patch(path, changes)).body.error.code, 'parking_info_hidden');
  });
});

describe('DELETE /parking-info/:id', () => {
  it('removes the pin', async () => {
    const { author, item, path } = await createItem();

    await author.delete(path);

    assert.deepEqual((await getMapAround(author, item)).parkingInfo, []);
  });

  it('deletes the photos', async () => {
    const { author, item, path } = await createItem({ hasPhoto: true });

    await author.delete(path);
    await drainJobs();

    assert.equal((await author.get(`/media/${item.photoIds[0]}`)).status, 404);
  });

  it('reverses the award once for concurrent requests', async () => {
    const { author, path } = await createItem();
    await postReport(author);

    await runConcurrently(3, () => author.delete(path));

    assert.deepEqual(await getPointsAndXp(author), { points: 5, xp: 5 });
  });

  it('takes back only the points that are still spendable', async () => {
    const { author, path } = await createItem();
    const admin = await createTestUser({ role: 'admin' });
    await redeemVoucher(author, await addPartner(admin, { pointsCost: 2 }));

    await author.delete(path);

    assert.deepEqual(await getPointsAndXp(author), { points: 0, xp: 0 });
  });

  it('returns 404 to another user', async () => {
    const { path } = await createItem();
    const otherUser = await createTestUser();

    assert.equal((await otherUser.delete(path)).status, 404);
  });
});
