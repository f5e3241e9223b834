import assert from 'node:assert/strict';
import fc from 'fast-check';
import { beforeEach, describe, it } from 'vitest';
import { mergeXpHistogram } from '../../services/community/leaderboard.js';
import { postReport, runConcurrently } from '../support/fixtures.js';
import { createTestUser, drainJobs, startTestServer } from '../support/testServer.js';

const { context } = await startTestServer({ READS_PER_MINUTE: '100000' });

function excludeAllUsers() {
  return context.db.execute('UPDATE users SET suspended_at = now() WHERE suspended_at IS NULL');
}

function insertUsers(xpValues) {
  return context.db.execute(
    `INSERT INTO users (auth_subject, display_name, xp, created_at)
     SELECT gen_random_uuid(), 'Test User', unnest($1::integer[]), now()`,
    [xpValues],
  );
}

async function createUserWithXp(xp) {
  const user = await createTestUser({ displayName: 'Test Viewer' });
  await context.db.execute('UPDATE users SET xp = $2 WHERE id = $1', [user.id, xp]);
  return user;
}

async function getLeaderboard(user) {
  return (await user.get('/leaderboard')).body;
}

describe('GET /leaderboard', () => {
  beforeEach(excludeAllUsers);

  it('gives equal XP one rank, and skips the ranks that the tie fills', async () => {
    await insertUsers([200, 10, 900, 200]);

    const { items } = await getLeaderboard(await createUserWithXp(50));

    assert.deepEqual(items, [
      { rank: 1, displayName: 'Test User', xp: 900, level: 5, isOwn: false },
      { rank: 2, displayName: 'Test User', xp: 200, level: 3, isOwn: false },
      { rank: 2, displayName: 'Test User', xp: 200, level: 3, isOwn: false },
      { rank: 4, displayName: 'Test Viewer', xp: 50, level: 2, isOwn: true },
      { rank: 5, displayName: 'Test User', xp: 10, level: 1, isOwn: false },
    ]);
  });

  it('lists only the top 100', async () => {
    await insertUsers(Array.from({ length: 150 }, (element, index) => index + 1));

    const { items } = await getLeaderboard(await createTestUser());

    assert.deepEqual([items.length, items[0].xp, items.at(-1).xp], [100, 150, 51]);
  });

  it('ranks a user who is below the top 100', async () => {
    await insertUsers([...Array(120).fill(500), 40, 40, 39]);

    assert.equal((await getLeaderboard(await createUserWithXp(40))).ownEntry.rank, 121);
  });

  it('reflects an award in the next read', async () => {
    await insertUsers([3]);
    const user = await createTestUser();
    await getLeaderboard(user);

    await postReport(user);

    const { items, ownEntry } = await getLeaderboard(user);
    assert.deepEqual(items[0], ownEntry);
  });

  it('gives the XP that separates the user from the next rank', async () => {
    await insertUsers([900, 62, 50]);

    assert.equal((await getLeaderboard(await createUserWithXp(50))).xpToNextRank, 12);
  });

  it('excludes a deleted user from the list and the ranks', async () => {
    const leader = await createUserWithXp(900);
    const user = await createUserWithXp(50);

    await leader.delete('/me');

    const { items, ownEntry } = await getLeaderboard(user);
    assert.deepEqual(items, [ownEntry]);
  });

  it('gives a suspended user no entry', async () => {
    const user = await createUserWithXp(900);

    await excludeAllUsers();

    const { items, ownEntry } = await getLeaderboard(user);
    assert.deepEqual({ items, ownEntry }, { items: [], ownEntry: null });
  });

  it('equals a count of the users ahead, for any split of merged and unmerged changes', async () => {
    // The constants are the edges of the histogram's coarse buckets.
    const xpValue = fc.oneof(fc.nat(2000), fc.constantFrom(0, 255, 256, 257, 511, 512));
    const xpValues = fc.array(xpValue, { minLength: 10 });

    async function checkRank(mergedValues, unmergedValues, ownXp) {
      await excludeAllUsers();
      await insertUsers(mergedValues);
      await mergeXpHistogram(context);
      await insertUsers(unmergedValues);

      const { ownEntry } = await getLeaderboard(await createUserWithXp(ownXp));

      const valuesAhead = [...mergedValues, ...unmergedValues].filter((xp) => xp > ownXp);
      assert.equal(ownEntry.rank, valuesAhead.length + 1);
    }

    await fc.assert(fc.asyncProperty(xpValues, xpValues, xpValue, checkRank), {
      seed: 1,
      numRuns: 40,
    });
  });

  it('counts each user once when merges and changes run concurrently', async () => {
    await runConcurrently(8, async () => {
      await insertUsers([100, 300, 700]);
      await mergeXpHistogram(context);
    });

    assert.equal((await getLeaderboard(await createTestUser())).ownEntry.rank, 25);
  });

  it('merges the histogram in a job after 500 changes', async () => {
    await insertUsers(Array(500).fill(5));

    await drainJobs();

    assert.deepEqual(await context.db.queryRows('SELECT * FROM xp_histogram_changes'), []);
  });
});
