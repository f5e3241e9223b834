import assert from 'node:assert/strict';
import { postFlag } from '@curbloop/dev/fixtures/moderation.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { describe, it } from 'vitest';
import {
  getPointsAndXp,
  getPointsBalance,
  postReport,
  runConcurrently,
} from '../support/fixtures.js';
import { createTestUser, setClock, startTestServer } from '../support/testServer.js';

await startTestServer({ SERVICE_TIME_ZONE: 'America/New_York' });

async function createUserAtDailyLimit(time) {
  await setClock(time);
  const user = await createTestUser();
  await runConcurrently(10, () => postReport(user));
  return user;
}

describe('POST /reports', () => {
  it('awards 5 points and 5 XP for an empty report', async () => {
    const user = await createTestUser();

    await postReport(user);

    assert.deepEqual(await getPointsAndXp(user), { points: 5, xp: 5 });
  });

  it('awards nothing for a full report', async () => {
    const user = await createTestUser();

    await postReport(user, { type: 'full' });

    assert.equal(await getPointsBalance(user), 0);
  });

  it('expires 20 minutes after creation', async () => {
    const report = await postReport(await createTestUser());

    assert.equal(Date.parse(report.expiresAt) - Date.parse(report.createdAt), 20 * MINUTE_MS);
  });

  it('posts the 11th empty report of a day without points, and says why', async () => {
    const user = await createUserAtDailyLimit('2027-02-01T12:00:00-05:00');

    const { pointsEarned, dailyLimitReached } = await postReport(user);

    assert.deepEqual(
      { pointsEarned, dailyLimitReached },
      { pointsEarned: 0, dailyLimitReached: true },
    );
  });

  it('resets the daily limit at midnight in SERVICE_TIME_ZONE', async () => {
    const user = await createUserAtDailyLimit('2027-02-01T23:50:00-05:00');
    await setClock('2027-02-02T00:00:00-05:00');

    assert.equal((await postReport(user)).pointsEarned, 5);
  });

  it('rewards 10 of 25 concurrent reports', async () => {
    await setClock('2027-02-03T12:00:00-05:00');
    const user = await createTestUser();

    await runConcurrently(25, () => postReport(user));

    assert.equal(await getPointsBalance(user), 50);
  });

  it('refuses an unconfirmed report above 15 km/h', async () => {
    const user = await createTestUser();

    const { body } = await user.post('/reports', {
      ...createUniquePosition(),
      type: 'busy',
      speedMetersPerSecond: 4.17,
    });

    assert.equal(body.error.code, 'passenger_confirmation_required');
  });

  for (const [field, value] of [
    ['spaces', 21],
    ['spaces', 0],
    ['lat', 91],
    ['type', 'vacant'],
    ['accuracyMeters', 101],
  ]) {
    it(`names the field and value when ${field} is ${value}`, async () => {
      const user = await createTestUser();

      const { status, body } = await user.post('/reports', {
        ...createUniquePosition(),
        type: 'empty',
        [field]: value,
      });

      assert.equal(status, 400);
      assert.match(body.error.message, new RegExp(`^${field}: .*received "?${value}`));
    });
  }
});

describe('GET /points/ledger', () => {
  it('pages through the entries, newest first', async () => {
    const user = await createTestUser();
    const reports = [await postReport(user), await postReport(user), await postReport(user)];

    const { body: firstPage } = await user.get('/points/ledger?limit=2');
    const { body: lastPage } = await user.get(
      `/points/ledger?limit=2&cursor=${firstPage.nextCursor}`,
    );

    const refIds = [...firstPage.items, ...lastPage.items].map((entry) => entry.refId);
    assert.deepEqual(refIds, reports.map((report) => report.id).reverse());
    assert.equal(lastPage.nextCursor, null);
  });
});

describe('GET /reports/:id', () => {
  async function createFlaggedReport() {
    const [author, flagger] = await runConcurrently(2, () => createTestUser());
    const report = await postReport(author);
    await postFlag(flagger, 'report', report);
    return { author, flagger, path: `/reports/${report.id}` };
  }

  it('gives the author userId, flags and hidden', async () => {
    const { author, path } = await createFlaggedReport();

    const { userId, flags, hidden } = (await author.get(path)).body;

    assert.deepEqual({ userId, flags, hidden }, { userId: author.id, flags: 1, hidden: false });
  });

  it('gives another user only the public fields', async () => {
    const { flagger, path } = await createFlaggedReport();

    const { body } = await flagger.get(path);

    assert.equal(Object.keys(body).join(), 'id,lat,lng,geohash,type,spaces,createdAt,expiresAt');
  });
});
