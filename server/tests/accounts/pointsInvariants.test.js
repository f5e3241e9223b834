import assert from 'node:assert/strict';
import { addPartner } from '@curbloop/dev/fixtures/community.js';
import { POINTS_REASONS } from '@curbloop/domain/points.js';
import fc from 'fast-check';
import { it } from 'vitest';
import { createParticipant, STEPS } from '../support/randomSteps.js';
import { createTestUser, drainJobs, startTestServer } from '../support/testServer.js';

const SEED = Number(process.env.TEST_SEED ?? 1);
const BATCH_COUNT = Number(process.env.TEST_BATCH_COUNT ?? 120);
const INITIAL_BALANCES = [0, 0, 20, 60, 150, 300];

/** Each query returns the rows that break its invariant. */
const VIOLATION_QUERIES = {
  'a balance is at least 0 and equals its ledger sum': `
    SELECT id, points FROM users
    WHERE points < 0
      OR points <> (SELECT coalesce(sum(delta), 0) FROM points_entries WHERE user_id = users.id)`,
  'reserved points equal those of unpaid bookings': `
    SELECT id, reserved_points FROM users
    WHERE reserved_points <> (
      SELECT coalesce(sum(points_used), 0) FROM bookings
      WHERE driver_id = users.id AND status = 'pending_payment'
    )`,
  'an escrow is settled once when its offer ends, and not before': `
    SELECT id, status FROM switch_offers
    WHERE (seeker_id IS NOT NULL AND ended_at IS NOT NULL)::integer <> (
      SELECT count(*) FROM points_entries
      WHERE ref_id = switch_offers.id AND reason LIKE 'escrow\\_%' AND delta = escrow_points
    )`,
  'a deleted user has no live offer or future booking': `
    SELECT id FROM users WHERE deleted_at IS NOT NULL AND id IN (
      SELECT user_id FROM active_offer_parties
      UNION SELECT unnest(ARRAY[driver_id, host_id]) FROM bookings
      WHERE status IN ('pending_payment', 'confirmed')
    )`,
};

const { db } = (await startTestServer({ WRITES_PER_MINUTE: '100000' })).context;

const stepArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(STEPS)),
  userIndex: fc.nat(INITIAL_BALANCES.length - 1),
  choice: fc.nat(209),
});

// The steps of one batch run concurrently.
const batchesArbitrary = fc.array(fc.array(stepArbitrary, { minLength: 1, maxLength: 3 }), {
  minLength: BATCH_COUNT,
  maxLength: BATCH_COUNT,
});

async function createInitialState() {
  const admin = await createTestUser({ role: 'admin' });
  const codes = Array.from({ length: BATCH_COUNT }, (element, index) => `CODE-${index}`);
  return {
    admin,
    partner: await addPartner(admin, { codes, pointsCost: 30 }),
    users: await Promise.all(INITIAL_BALANCES.map((points) => createParticipant(admin, points))),
    reports: [],
    items: [],
    offers: [],
    handoffs: [],
    bookings: [],
  };
}

async function assertInvariants({ admin }) {
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    assert.deepEqual({ invariant, rows: await db.queryRows(query) }, { invariant, rows: [] });
  }
  const { outstandingPoints } = await db.queryRow(
    `SELECT (SELECT sum(points) FROM users WHERE deleted_at IS NULL)
       + (SELECT coalesce(sum(escrow_points), 0) FROM switch_offers WHERE status = 'accepted')
       AS outstanding_points`,
  );
  assert.equal((await admin.get('/moderation/points')).body.outstanding.total, outstandingPoints);
}

async function runBatches(batches) {
  const state = await createInitialState();
  for (const batch of batches) {
    await Promise.all(
      batch.map(({ name, userIndex, choice }) =>
        STEPS[name]({ state, user: state.users[userIndex], choice }),
      ),
    );
    await drainJobs();
    await assertInvariants(state);
  }
}

it('keeps balances and escrows consistent through random use of every feature', async () => {
  await fc.assert(fc.asyncProperty(batchesArbitrary, runBatches), {
    seed: SEED,
    numRuns: 1,
    unbiased: true,
    // A violation stays in the database, so every shrunk sequence would fail too.
    endOnFailure: true,
  });

  // The sequence proves little unless it moved points in every way.
  const rows = await db.queryRows('SELECT DISTINCT reason FROM points_entries');
  assert.deepEqual(rows.map(({ reason }) => reason).sort(), POINTS_REASONS.toSorted());
});
