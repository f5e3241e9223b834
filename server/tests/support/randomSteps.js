import assert from 'node:assert/strict';
import { submitHostedPage } from '@curbloop/dev/fixtures/bookings.js';
import { submitListing, verifyListing } from '@curbloop/dev/fixtures/listings.js';
import { addTestVehicle } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { getStartAfterHours } from './bookings.js';
import { advanceClock, createTestUser } from './testServer.js';

// A rule can refuse a step, and a concurrent deletion can end its user's session.
const TOLERATED_STATUSES = [200, 201, 204, 401, 403, 404, 409];
// Older records have mostly ended, and would make most steps a refusal.
const RECENT_RECORD_COUNT = 2;

const position = createUniquePosition();

/** A user with points, a vehicle and a verified listing. */
export async function createParticipant(admin, initialPoints) {
  const user = await createTestUser({ initialPoints });
  const listing = await submitListing(user, { ...position, pricePerHourCents: 100 });
  await verifyListing(admin, listing);
  return { ...user, listingId: listing.id, vehicleId: (await addTestVehicle(user)).id };
}

/** The body of a successful response, or undefined for a refusal. */
async function getResult(responsePromise) {
  const { status, body } = await responsePromise;
  assert.ok(TOLERATED_STATUSES.includes(status), `status ${status}: ${JSON.stringify(body)}`);
  return status < 300 ? body : undefined;
}

async function createRecord(records, fields, responsePromise) {
  const result = await getResult(responsePromise);
  if (result) records.push({ id: result.id, ...fields });
}

/** A step that applies `action(record, input)` to a recent record of the list `listName`. */
function createRecordStep(listName, action) {
  return function runRecordStep(input) {
    const record = input.state[listName].at(-1 - (input.choice % RECENT_RECORD_COUNT));
    return record && action(record, input);
  };
}

function createDecisionStep(action) {
  return async function runDecisionStep({ state: { admin }, choice }) {
    const { items } = await getResult(admin.get('/moderation/cases?limit=100'));
    const moderationCase = items.at(-1 - (choice % RECENT_RECORD_COUNT));
    if (moderationCase) {
      await getResult(admin.post(`/moderation/cases/${moderationCase.id}/${action}`));
    }
  };
}

/** The second step acts on the newest record. */
function chainSteps(firstName, secondName) {
  return async function runChainedSteps(input) {
    await STEPS[firstName](input);
    await STEPS[secondName]({ ...input, choice: 0 });
  };
}

function cancelOffer({ id, user }) {
  return getResult(user.post(`/offers/${id}/cancel`));
}

/** Each takes `{ state, user, choice }`. The integer `choice` selects among records and values. */
export const STEPS = {
  postReport: ({ state, user }) =>
    createRecord(state.reports, {}, user.post('/reports', { ...position, type: 'empty' })),
  postParkingInfo({ state, user }) {
    const body = { ...position, category: 'sign', text: 'Two hours on weekdays.' };
    return createRecord(state.items, { user }, user.post('/parking-info', body));
  },
  deleteParkingInfo: createRecordStep('items', ({ id, user }) =>
    getResult(user.delete(`/parking-info/${id}`)),
  ),

  postOffer({ state, user }) {
    const body = { ...position, leaveInMinutes: 5, vehicleId: user.vehicleId };
    return createRecord(state.offers, { user }, user.post('/offers', body));
  },
  acceptOffer: createRecordStep('offers', ({ id }, { state, user }) =>
    createRecord(state.handoffs, { user }, user.post(`/offers/${id}/accept`)),
  ),
  async startHandoff({ state, user, choice }) {
    await STEPS.postOffer({ state, user });
    await STEPS.acceptOffer({ state, user: state.users[choice % state.users.length], choice: 0 });
  },
  completeOffer: createRecordStep('handoffs', ({ id, user }) =>
    getResult(user.post(`/offers/${id}/complete`, { position })),
  ),
  cancelAsLeaver: createRecordStep('offers', cancelOffer),
  cancelAsSeeker: createRecordStep('handoffs', cancelOffer),

  holdBooking({ state, user, choice }) {
    const { listingId } = state.users[choice % state.users.length];
    const body = {
      listingId,
      start: getStartAfterHours(0.5 + (choice % 7)),
      durationMinutes: 60,
      applyPointsDiscount: true,
    };
    return createRecord(state.bookings, { user }, user.post('/bookings', body));
  },
  payBooking: createRecordStep('bookings', async ({ id, user }) => {
    const checkout = await getResult(user.post(`/bookings/${id}/checkout`));
    if (checkout) await submitHostedPage(checkout.checkoutUrl, { outcome: 'succeeded' });
  }),
  cancelBooking: createRecordStep('bookings', ({ id, user }) =>
    getResult(user.post(`/bookings/${id}/cancel`)),
  ),
  redeemVoucher: ({ state, user }) =>
    getResult(user.post('/vouchers', { partnerId: state.partner.id })),

  flagReport: createRecordStep('reports', ({ id }, { state }) =>
    Promise.all(
      state.users.map((user) =>
        getResult(user.post('/flags', { targetType: 'report', targetId: id })),
      ),
    ),
  ),
  flagParkingInfo: createRecordStep('items', ({ id }, { user }) =>
    getResult(user.post('/flags', { targetType: 'parking_info', targetId: id })),
  ),
  flagOffer: createRecordStep('offers', ({ id }, { user }) =>
    getResult(user.post('/flags', { targetType: 'offer', targetId: id })),
  ),
  removeContent: createDecisionStep('remove'),
  restoreContent: createDecisionStep('restore'),

  // Single steps seldom line up into a whole handoff or booking, so these run one through.
  completeNewHandoff: chainSteps('startHandoff', 'completeOffer'),
  forfeitNewHandoff: chainSteps('startHandoff', 'cancelAsSeeker'),
  payNewBooking: chainSteps('holdBooking', 'payBooking'),
  cancelNewBooking: chainSteps('payNewBooking', 'cancelBooking'),

  async deleteAccount({ state, user, choice }) {
    const userIndex = state.users.indexOf(user);
    await getResult(user.delete('/me'));
    state.users[userIndex] = await createParticipant(state.admin, choice);
  },
  advanceClock: ({ choice }) => advanceClock((choice % 25) * MINUTE_MS),
};
