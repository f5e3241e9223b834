import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { holdListing } from '@curbloop/dev/fixtures/bookings.js';
import { postParkingInfo } from '@curbloop/dev/fixtures/community.js';
import { ONE_PIXEL_PNG, postPhoto, uploadTestPhoto } from '@curbloop/dev/fixtures/listings.js';
import { findOpenCase, postFlag, postSuspension } from '@curbloop/dev/fixtures/moderation.js';
import { blockAuthor, ensureVehicle, TEST_VEHICLE } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { afterEach, beforeAll, describe, it } from 'vitest';
import { updateUserSuspension } from '../../db/moderation/suspensions.js';
import { routes } from '../../routes/index.js';
import { createDisputedBooking, getStartAfterHours } from '../support/bookings.js';
import { createPendingListing } from '../support/listings.js';
import { createAcceptedOffer, createOpenOffer } from '../support/offers.js';
import { holdTransaction } from '../support/operations/locks.js';
import { createTestUser, sendAnonymousRequest, startTestServer } from '../support/testServer.js';

const { db } = (await startTestServer()).context;

const PUBLIC_ROUTES = [
  'get /health',
  'get /config',
  'post /auth/session',
  'post /auth/refresh',
  'delete /auth/session',
  'get /streets',
  'get /media/:id',
  'get /payments/return',
  'post /payments/webhook',
  'get /openapi.json',
];

/** Any user may pass these an id that is not theirs. Each feature tests what they then see. */
const SHARED_ID_ROUTES = [
  'get /reports/:id',
  'post /reports/:id/outcomes',
  'get /offers/:id',
  'post /offers/:id/accept',
  'get /media/:id',
  'get /parking-info/:id',
];

const otherUser = await createTestUser({ initialPoints: 100 });
const position = createUniquePosition();

/** One record that is private to its users, by the segment before `:id` in its routes. */
async function createPrivateRecords() {
  const { offer, leaver, seeker } = await createAcceptedOffer();
  const { booking, dispute } = await createDisputedBooking();
  return {
    offers: offer,
    vehicles: await ensureVehicle(leaver),
    blocks: await blockAuthor(seeker, 'offer', offer),
    listings: (await createPendingListing()).listing,
    bookings: booking,
    disputes: dispute,
    'parking-info': await postParkingInfo(leaver, position),
  };
}

const privateRecords = await createPrivateRecords();
const bookingFields = {
  listingId: privateRecords.bookings.listingId,
  start: getStartAfterHours(3),
  durationMinutes: 60,
};
const targetFields = { targetType: 'parking_info', targetId: privateRecords['parking-info'].id };

/** Valid input for the routes that need some, so that no refusal is a validation failure. */
const VALID_INPUTS = {
  'post /reports': { body: { ...position, type: 'empty' } },
  'post /reports/:id/outcomes': { body: position },
  'post /offers': { body: { ...position, leaveInMinutes: 5, vehicleId: randomUUID() } },
  'put /offers/:id/position': { body: position },
  'post /offers/:id/messages': { body: { code: 'here' } },
  'post /offers/:id/spot-gone': { body: { position } },
  'post /offers/:id/ratings': { body: { stars: 5 } },
  'post /vehicles': { body: TEST_VEHICLE },
  'post /blocks': { body: targetFields },
  'post /listings': { body: privateRecords.listings },
  'put /listings/:id/blocked-dates': { body: { blockedDates: [] } },
  'get /listings/:id/free-times': { query: '?durationMinutes=60' },
  'post /bookings': { body: bookingFields },
  'post /bookings/:id/extension': { body: { extraMinutes: 30 } },
  'post /bookings/:id/disputes': {
    body: { reason: 'occupied', photoId: await uploadTestPhoto(otherUser) },
  },
  'post /parking-info': { body: privateRecords['parking-info'] },
  'post /vouchers': { body: { partnerId: randomUUID() } },
  'post /flags': { body: targetFields },
  'post /moderation/listings/:id/verify': { body: { revision: 1 } },
  'post /moderation/listings/:id/reject': { body: { revision: 1, reason: 'Blurred photo' } },
  'post /moderation/listings/:id/suspend': { body: { note: 'Spam' } },
  'post /moderation/users/:id/suspend': { body: { note: 'Spam' } },
  'post /moderation/partners': {
    body: { name: 'Test Garage', description: '2 hours free', pointsCost: 100 },
  },
  'post /moderation/partners/:id/codes': { body: { codes: 'TEST-0001' } },
};

function getRouteName({ method, path }) {
  return `${method} ${path}`;
}

function getRouteUrl({ path }, id = randomUUID()) {
  return path.replace(/:\w+/g, id);
}

/** The names of those `checkedRoutes` that answer `sendRequest` with another status. */
async function findRoutesWithoutStatus(expectedStatus, checkedRoutes, sendRequest) {
  assert.notEqual(checkedRoutes.length, 0);
  const routeNames = [];
  for (const route of checkedRoutes) {
    const { status } = await sendRequest(route);
    if (status !== expectedStatus) routeNames.push(getRouteName(route));
  }
  return routeNames;
}

function createSender(user) {
  return (route) => user[route.method](getRouteUrl(route));
}

/** Sends the route's `VALID_INPUTS`, with the id that `records` has for its path or a random one. */
function sendValidRequest(user, route, records) {
  if (getRouteName(route) === 'post /media') return postPhoto(user, ONE_PIXEL_PNG);
  const record = records[route.path.match(/([\w-]+)\/:id/)?.[1]];
  const { query = '', body } = VALID_INPUTS[getRouteName(route)] ?? {};
  return user[route.method](`${getRouteUrl(route, record?.id)}${query}`, body);
}

describe('every route', () => {
  it('refuses a missing token, unless it is on the public list', async () => {
    const routeNames = await findRoutesWithoutStatus(401, routes, (route) =>
      sendAnonymousRequest(route.method.toUpperCase(), getRouteUrl(route)),
    );

    assert.deepEqual(routeNames.toSorted(), PUBLIC_ROUTES.toSorted());
  });

  it('under /moderation refuses a user who is not an admin', async () => {
    const staffRoutes = routes.filter(({ path }) => path.startsWith('/moderation'));

    assert.deepEqual(await findRoutesWithoutStatus(403, staffRoutes, createSender(otherUser)), []);
  });

  it('under /moderation refuses a suspended admin', async () => {
    const staffRoutes = routes.filter(({ path }) => path.startsWith('/moderation'));
    const admin = await createTestUser({ role: 'admin' });
    await postSuspension(await createTestUser({ role: 'admin' }), 'users', admin);

    assert.deepEqual(await findRoutesWithoutStatus(403, staffRoutes, createSender(admin)), []);
  });

  it("that writes, or reads under /me, refuses a deleted user's token", async () => {
    const privateRoutes = routes
      .filter(({ method, path }) => method !== 'get' || /^\/me\b/.test(path))
      .filter((route) => !PUBLIC_ROUTES.includes(getRouteName(route)));
    const user = await createTestUser();
    await user.delete('/me');

    assert.deepEqual(await findRoutesWithoutStatus(401, privateRoutes, createSender(user)), []);
  });
});

describe('a suspension that commits during the request', () => {
  const writeRoutes = routes
    .filter(({ method, access }) => method !== 'get' && access !== 'public')
    .filter(({ path, allowsSuspended }) => !allowsSuspended && path !== '/bookings/quote');
  let admin, records;

  beforeAll(async () => {
    admin = await createTestUser({ role: 'admin', initialPoints: 25 });
    const { 'parking-info': item, bookings: paidBooking } = privateRecords;
    const listing = { id: paidBooking.listingId };
    await postFlag(otherUser, 'parking_info', item);
    records = {
      ...privateRecords,
      offers: (await createAcceptedOffer({ seeker: admin })).offer,
      blocks: await blockAuthor(admin, 'parking_info', item),
      bookings: await holdListing(admin, listing, { start: getStartAfterHours(5) }),
      cases: await findOpenCase(admin, item),
      transfers: await db.queryRow('SELECT id FROM transfers WHERE booking_id = $1', [
        paidBooking.id,
      ]),
    };
  });

  afterEach(() => updateUserSuspension(db, admin.id, null));

  for (const route of writeRoutes) {
    it(`is enforced by ${getRouteName(route)}`, async () => {
      const statement = 'UPDATE users SET suspended_at = now() WHERE id = $1';
      const suspension = await holdTransaction(statement, [admin.id]);
      const response = sendValidRequest(admin, route, records);
      // A route that does not lock its user answers instead of waiting.
      await Promise.race([suspension.waitForBlockedStatements(1), response]);

      await suspension.commit();

      assert.equal((await response).body.error?.code, 'account_suspended');
    });
  }
});

describe("another user's id in the path", () => {
  const privateIdRoutes = routes
    .filter(({ path }) => path.includes(':') && !path.startsWith('/moderation'))
    .filter((route) => !SHARED_ID_ROUTES.includes(getRouteName(route)));

  for (const route of privateIdRoutes) {
    it(`gets 404 from ${getRouteName(route)}`, async () => {
      const response = await sendValidRequest(otherUser, route, privateRecords);

      assert.equal(response.status, 404);
    });
  }
});

describe("another user's id in the body", () => {
  const vehicleId = privateRecords.vehicles.id;
  const { id: listingId, photoIds } = privateRecords.listings;

  for (const [description, path, body, expectedStatus] of [
    ['a vehicle', '/offers', { ...position, leaveInMinutes: 5, vehicleId }, 404],
    ['a vehicle', '/bookings', { ...bookingFields, vehicleId }, 404],
    ['an unverified listing', '/bookings', { ...bookingFields, listingId }, 404],
    ['an unverified listing', '/bookings/quote', { ...bookingFields, listingId }, 404],
    ['an unverified listing', '/flags', { targetType: 'listing', targetId: listingId }, 404],
    ['a photo', '/parking-info', { ...privateRecords['parking-info'], photoIds }, 400],
  ]) {
    it(`gets ${expectedStatus} for ${description} from post ${path}`, async () => {
      assert.equal((await otherUser.post(path, body)).status, expectedStatus);
    });
  }

  it('gets 404 for a vehicle from post /offers/:id/accept', async () => {
    const { offer } = await createOpenOffer();

    assert.equal((await otherUser.post(`/offers/${offer.id}/accept`, { vehicleId })).status, 404);
  });
});
