import assert from 'node:assert/strict';
import { sendRequest } from '@curbloop/dev/apiClient.js';
import { setUpPayouts } from '@curbloop/dev/fixtures/bookings.js';
import { DAY_MS, MINUTE_MS } from '@curbloop/domain/time.js';
import fc from 'fast-check';
import { it } from 'vitest';
import { getStartAfterHours, postDispute, setProcessorFault } from '../support/bookings.js';
import { runConcurrently } from '../support/fixtures.js';
import { createVerifiedListing } from '../support/listings.js';
import { advanceClock, createTestUser, startTestServer } from '../support/testServer.js';

const INITIAL_POINTS = 400;

await startTestServer({
  LOG_LEVEL: 'silent',
  HOST_COMMISSION_PERCENT: '10',
  WRITES_PER_MINUTE: '100000',
});

/** One of the two latest items, so that events keep meeting on the same booking. */
function pickRecent(items, choice) {
  return items.at(-1 - (choice % 2)) ?? items.at(-1);
}

async function holdSlot({ drivers, listing, holds }, choice) {
  const driver = drivers[choice % 2];
  const response = await driver.post('/bookings', {
    listingId: listing.id,
    start: [undefined, getStartAfterHours(1.5), getStartAfterHours(3)][choice % 3],
    durationMinutes: 60,
    applyPointsDiscount: true,
  });
  if (response.status === 201) {
    holds.push({ driver, id: response.body.id, path: `/bookings/${response.body.id}` });
  }
  return response;
}

async function attemptPayment({ checkoutUrls }, { driver, path }, body) {
  const response = await driver.post(`${path}/checkout`);
  if (response.status !== 200) return response;
  checkoutUrls.push(response.body.checkoutUrl);
  return sendRequest(response.body.checkoutUrl, 'POST', '', { body });
}

/** Each event takes `(state, choice, hold)`. The server may refuse any of them. */
const EVENTS = {
  holdSlot,
  pay: (state, choice, hold) =>
    attemptPayment(state, hold, { outcome: 'succeeded', webhookCount: choice % 3 }),
  decline: (state, choice, hold) => attemptPayment(state, hold, { outcome: 'declined' }),
  payEarlierPage({ checkoutUrls }, choice) {
    const checkoutUrl = pickRecent(checkoutUrls, choice);
    const body = { outcome: 'succeeded', webhookCount: choice % 3 };
    return checkoutUrl && sendRequest(checkoutUrl, 'POST', '', { body });
  },
  extend: (state, choice, { driver, path }) =>
    driver.post(`${path}/extension`, { extraMinutes: 60 }),
  cancel: ({ host }, choice, { driver, path }) =>
    (choice % 3 ? driver : host).post(`${path}/cancel`),
  async dispute({ admin }, choice, hold) {
    const response = await postDispute(hold.driver, hold);
    if (response.status !== 201) return response;
    return admin.post(
      `/moderation/disputes/${response.body.id}/${choice % 3 ? 'approve' : 'reject'}`,
    );
  },
  setFault: (state, choice) =>
    setProcessorFault(['lost_reply', 'fail_once', 'down'][choice] ?? 'none'),
  advance: (state, choice) => advanceClock([4, 11, 45][choice % 3] * MINUTE_MS),
};

const eventArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(EVENTS), 'holdSlot', 'pay', 'pay', 'pay', 'extend'),
  choice: fc.nat({ max: 5 }),
});
const sequenceArbitrary = fc.array(fc.tuple(eventArbitrary, eventArbitrary), {
  minLength: 12,
  maxLength: 12,
});

async function createInitialState() {
  const { host, admin, listing } = await createVerifiedListing();
  await setUpPayouts(host);
  const drivers = await runConcurrently(2, () => createTestUser({ initialPoints: INITIAL_POINTS }));
  const state = { host, admin, listing, drivers, holds: [], checkoutUrls: [] };
  await holdSlot(state, 0);
  return state;
}

async function applyEvent(state, { name, choice }) {
  const response = await EVENTS[name](state, choice, pickRecent(state.holds, choice));
  assert.notEqual(response?.status, 500, `${name} caused an internal error`);
}

function sumField(items, field) {
  return items.reduce((sum, item) => sum + item[field], 0);
}

/** @returns The driver's bookings that were paid and not refunded. */
async function assertDriverBalanced(driver) {
  const bookings = (await driver.get('/bookings')).body.items;
  const soldBookings = bookings.filter((booking) => booking.confirmedAt && !booking.isRefunded);
  for (const booking of bookings) {
    const records = (await driver.get(`/dev/payments?bookingId=${booking.id}`)).body;
    const expectedCents = soldBookings.includes(booking) ? booking.totalCents : 0;
    assert.equal(records.chargedCents - records.refundedCents, expectedCents);
  }
  const { points, spendablePoints } = (await driver.get('/me')).body;
  const expectedPoints = INITIAL_POINTS - sumField(soldBookings, 'pointsUsed');
  assert.deepEqual([points, spendablePoints], [expectedPoints, expectedPoints]);
  return soldBookings;
}

async function assertInvariants({ host, drivers }) {
  const soldBookings = (await Promise.all(drivers.map(assertDriverBalanced))).flat();
  const { transferredCents } = (await host.get(`/dev/payments/transfers?hostId=${host.id}`)).body;
  assert.equal(transferredCents, (sumField(soldBookings, 'amountCents') * 9) / 10);

  const boundaries = soldBookings
    .filter((booking) => booking.status === 'completed')
    .map(({ start, end }) => [start, end])
    .sort()
    .flat();
  assert.deepEqual(boundaries, boundaries.toSorted());
}

it('loses no money or points and sells no slot twice in random pairs of concurrent events', async () => {
  const property = fc.asyncProperty(sequenceArbitrary, async (sequence) => {
    const state = await createInitialState();

    for (const events of sequence) {
      await Promise.all(events.map((event) => applyEvent(state, event)));
    }
    await setProcessorFault('none');
    await advanceClock(2 * DAY_MS);

    await assertInvariants(state);
  });
  await fc.assert(property, { seed: 1, numRuns: 5, unbiased: true, endOnFailure: true });
});
