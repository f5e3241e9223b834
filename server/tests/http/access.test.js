import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { postParkingInfo } from '@curbloop/dev/fixtures/community.js';
import { uploadTestPhoto } from '@curbloop/dev/fixtures/listings.js';
import { postSuspension } from '@curbloop/dev/fixtures/moderation.js';
import { blockAuthor, ensureVehicle } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { routes } from '../../routes/index.js';
import { createConfirmedBooking } from '../support/bookings.js';
import { createPendingListing } from '../support/listings.js';
import { createAcceptedOffer, createOpenOffer } from '../support/offers.js';
import { createTestUser, sendAnonymousRequest, startTestServer } from '../support/testServer.js';

await startTestServer();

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

/** Valid input for the routes that need some, so that a refusal is about the id alone. */
const VALID_INPUTS = {
  'put /offers/:id/position': { body: position },
  'post /offers/:id/messages': { body: { code: 'here' } },
  'post /offers/:id/spot-gone': { body: { position } },
  'post /offers/:id/ratings': { body: { stars: 5 } },
  'put /listings/:id/blocked-dates': { body: { blockedDates: [] } },
  'post /bookings/:id/extension': { body: { extraMinutes: 30 } },
  'post /bookings/:id/disputes': {
    body: { reason: 'occupied', photoId: await uploadTestPhoto(otherUser) },
  },
  'get /listings/:id/free-times': { query: '?durationMinutes=60' },
};

/** One record that is private to its users, by the first segment of its routes. */
async function createPrivateRecords() {
  const { offer, leaver, seeker } = await createAcceptedOffer();
  return {
    offers: offer,
    vehicles: await ensureVehicle(leaver),
    blocks: await blockAuthor(seeker, 'offer', offer),
    listings: (await createPendingListing()).listing,
    bookings: (await createConfirmedBooking()).booking,
    'parking-info': await postParkingInfo(leaver, position),
  };
}

const privateRecords = await createPrivateRecords();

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

describe("another user's id in the path", () => {
  const privateIdRoutes = routes
    .filter(({ path }) => path.includes(':') && !path.startsWith('/moderation'))
    .filter((route) => !SHARED_ID_ROUTES.includes(getRouteName(route)));

  for (const route of privateIdRoutes) {
    it(`gets 404 from ${getRouteName(route)}`, async () => {
      const { id } = privateRecords[route.path.split('/')[1]];
      const { query = '', body } = VALID_INPUTS[getRouteName(route)] ?? {};

      const response = await otherUser[route.method](`${getRouteUrl(route, id)}${query}`, body);

      assert.equal(response.status, 404);
    });
  }
});

describe("another user's id in the body", () => {
  const vehicleId = privateRecords.vehicles.id;
  const { id: listingId, photoIds } = privateRecords.listings;
  const bookingFields = { listingId: privateRecords.bookings.listingId, durationMinutes: 60 };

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
