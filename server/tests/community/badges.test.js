import assert from 'node:assert/strict';
import { addPartner, postParkingInfo, redeemVoucher } from '@curbloop/dev/fixtures/community.js';
import { decideOpenCase, postFlag } from '@curbloop/dev/fixtures/moderation.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { DAY_MS } from '@curbloop/domain/time.js';
import { describe, it } from 'vitest';
import { listBadges } from '../../services/community/badges.js';
import { recordPoints } from '../../services/points.js';
import { createConfirmedBooking } from '../support/bookings.js';
import { postReport, runConcurrently } from '../support/fixtures.js';
import { createVerifiedListing } from '../support/listings.js';
import { createCompletedOffer } from '../support/offers.js';
import { advanceClock, createTestUser, setClock, startTestServer } from '../support/testServer.js';

const { context } = await startTestServer({ SERVICE_TIME_ZONE: 'America/New_York' });

async function getBadges(user) {
  return (await user.get('/me/badges')).body.items;
}

async function getBadge(user, badgeKey) {
  return (await getBadges(user)).find((badge) => badge.badgeKey === badgeKey);
}

async function getUnlockedKeys(user) {
  return (await getBadges(user)).filter((badge) => badge.unlockedAt).map((badge) => badge.badgeKey);
}

async function getLatestEntryTime(user) {
  return (await user.get('/points/ledger')).body.items[0].createdAt;
}

describe('GET /me/badges', () => {
  it('lists 15 locked badges for a new user', async () => {
    const badges = await getBadges(await createTestUser());

    assert.deepEqual(
      badges.map((badge) => badge.unlockedAt),
      Array(15).fill(null),
    );
  });

  it('unlocks a badge for the first rewarded report', async () => {
    const user = await createTestUser();

    await postReport(user);

    assert.deepEqual(await getUnlockedKeys(user), ['first_report']);
  });

  it('gives the progress toward a locked badge', async () => {
    const user = await createTestUser();

    await runConcurrently(3, () => postReport(user));

    const { progress, target, unlockedAt } = await getBadge(user, 'reports_25');
    assert.deepEqual(
      { progress, target, unlockedAt },
      { progress: 3, target: 25, unlockedAt: null },
    );
  });

  it('unlocks one badge for each side of a handoff', async () => {
    const { leaver, seeker } = await createCompletedOffer();

    assert.deepEqual(await getUnlockedKeys(leaver), ['first_handoff']);
    assert.deepEqual(await getUnlockedKeys(seeker), ['first_seeker_handoff']);
  });

  it('unlocks a badge for a verified listing', async () => {
    const { host } = await createVerifiedListing();

    assert.deepEqual(await getUnlockedKeys(host), ['first_listing']);
  });

  it('counts a completed booking for its driver and its host', async () => {
    const { driver, host } = await createConfirmedBooking();

    await advanceClock(3 * DAY_MS);

    assert.deepEqual(await getUnlockedKeys(driver), ['first_booking']);
    assert.equal((await getBadge(host, 'hosted_bookings_10')).progress, 1);
  });

  it('unlocks a badge for a voucher', async () => {
    const user = await createTestUser({ role: 'admin', initialPoints: 100 });

    await redeemVoucher(user, await addPartner(user));

    assert.deepEqual(await getUnlockedKeys(user), ['first_voucher']);
  });

  it('dates a badge from the award that earned it, not from the read', async () => {
    const user = await createTestUser();
    await postReport(user);
    const awardTime = await getLatestEntryTime(user);
    await advanceClock(DAY_MS);
    await postReport(user);

    assert.equal((await getBadge(user, 'first_report')).unlockedAt, awardTime);
  });

  it("dates a booking's badge from the booking's end", async () => {
    const { driver, booking } = await createConfirmedBooking();

    await advanceClock(3 * DAY_MS);

    assert.equal((await getBadge(driver, 'first_booking')).unlockedAt, booking.end);
  });

  it('dates the level 5 badge from the award that reaches 800 XP', async () => {
    const user = await createTestUser();
    await recordPoints(context, { userId: user.id, delta: 795, reason: 'report', refId: user.id });
    await advanceClock(DAY_MS);

    await postReport(user);

    assert.equal((await getBadge(user, 'level_5')).unlockedAt, await getLatestEntryTime(user));
  });

  it("counts a removed offer's escrow, as the leaver's XP does", async () => {
    const { offer, leaver, seeker } = await createCompletedOffer();
    await postFlag(seeker, 'offer', offer);

    await decideOpenCase(await createTestUser({ role: 'admin' }), offer, 'remove');

    assert.equal((await getBadge(leaver, 'level_5')).progress, (await leaver.get('/me')).body.xp);
  });

  it('counts active days in SERVICE_TIME_ZONE', async () => {
    await setClock('2037-02-01T23:50:00-05:00');
    const user = await createTestUser();
    await runConcurrently(2, () => postReport(user));
    await setClock('2037-02-02T00:00:00-05:00');

    await postReport(user);

    assert.equal((await getBadge(user, 'active_days_7')).progress, 2);
  });

  it('does not count an award that was reversed', async () => {
    const user = await createTestUser();
    const [item] = await runConcurrently(3, () => postParkingInfo(user, createUniquePosition()));

    await user.delete(`/parking-info/${item.id}`);

    assert.equal((await getBadge(user, 'parking_info_10')).progress, 2);
  });

  it('keeps an unlocked badge when its counter falls', async () => {
    const user = await createTestUser();
    const item = await postParkingInfo(user, createUniquePosition());
    const unlockedBadge = await getBadge(user, 'first_parking_info');

    await user.delete(`/parking-info/${item.id}`);

    assert.deepEqual(await getBadge(user, 'first_parking_info'), unlockedBadge);
  });

  it('gives concurrent reads one unlock time', async () => {
    const user = await createTestUser();
    await postReport(user);

    const badges = await runConcurrently(5, () => getBadge(user, 'first_report'));

    assert.equal(new Set(badges.map((badge) => badge.unlockedAt)).size, 1);
  });

  it('omits the handoff badges where Switch Offers are disabled', async () => {
    const { user } = (await createTestUser()).getSession();
    const config = { ...context.config, switchOffersEnabled: false };

    const badges = await listBadges({ ...context, config }, user);

    assert.deepEqual(
      badges.filter((badge) => badge.key.includes('handoff')),
      [],
    );
  });
});
