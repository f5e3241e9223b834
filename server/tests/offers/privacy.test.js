import assert from 'node:assert/strict';
import {
  addTestVehicle,
  getOffer,
  postOfferAction,
  putSeekerPosition,
  TEST_VEHICLE,
} from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import {
  calculateDistanceMeters,
  createBboxAround,
  formatBbox,
  offsetPosition,
} from '@curbloop/domain/map/geometry.js';
import { decodePolyline, encodePolyline } from '@curbloop/domain/mapData/polyline.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { describe, it, vi } from 'vitest';
import { getMapAround, runConcurrently } from '../support/fixtures.js';
import { createAcceptedOffer, createOpenOffer, createSeeker } from '../support/offers.js';
import { connectSocket, waitForChange } from '../support/sockets.js';
import { advanceClock, createTestUser, drainJobs, startTestServer } from '../support/testServer.js';

const { context } = await startTestServer();

const NOTE = 'Behind the bakery';
const SEEKER_PLATE = 'WVY';

/** A position with enough digits that they cannot appear in a response by chance. */
function createSpot() {
  return offsetPosition(createUniquePosition(), 123.456, 45);
}

function listLeakedValues(data, spot) {
  const privateValues = [spot.lat, spot.lng, NOTE, TEST_VEHICLE.plateLast3, SEEKER_PLATE];
  return privateValues.filter((value) => JSON.stringify(data).includes(value));
}

async function createPrivateHandoff() {
  const seeker = await createSeeker();
  await addTestVehicle(seeker, { plateLast3: SEEKER_PLATE });
  const fixture = await createAcceptedOffer({ ...createSpot(), seeker, note: NOTE });
  await putSeekerPosition(seeker, fixture.offer, fixture.spot);
  return fixture;
}

describe('the approximate position', () => {
  it('is 30 to 130 m from the spot', async () => {
    const viewer = await createTestUser();

    const offsetsMeters = await runConcurrently(15, async () => {
      const { offer, spot } = await createOpenOffer();
      return calculateDistanceMeters(await getOffer(viewer, offer), spot);
    });

    assert.ok(Math.min(...offsetsMeters) >= 30 && Math.max(...offsetsMeters) <= 130);
  });

  it('is the same for every viewer, on the map and in the detail', async () => {
    const { offer, spot } = await createOpenOffer();

    const detail = await getOffer(await createTestUser(), offer);
    const [pin] = (await getMapAround(await createTestUser(), spot)).offers;

    assert.deepEqual([pin.lat, pin.lng], [detail.lat, detail.lng]);
  });

  it('decides the viewport filter, so a small bbox cannot locate the spot', async () => {
    const { spot } = await createOpenOffer();

    assert.deepEqual((await getMapAround(await createTestUser(), spot, 10)).offers, []);
  });
});

describe('a third party', () => {
  it('gets no private value from the map, the detail or the inbox', async () => {
    const viewer = await createTestUser();
    const spot = createSpot();
    await viewer.put('/me/saved-position', offsetPosition(spot, 300, 45));
    const { offer } = await createOpenOffer({ ...spot, note: NOTE });
    await drainJobs();

    const [pin] = (await getMapAround(viewer, spot)).offers;
    const [notification] = (await viewer.get('/notifications')).body.items;
    const detail = await getOffer(viewer, offer);

    assert.deepEqual([pin.id, notification.refId], [offer.id, offer.id]);
    assert.deepEqual(listLeakedValues([pin, notification, detail], spot), []);
  });

  it('gets only the id in a socket event', async () => {
    const spot = createSpot();
    const socket = await connectSocket(await createTestUser());
    await socket.emitWithAck('watchViewport', formatBbox(createBboxAround(spot, 500)));
    const change = waitForChange(socket, 'map');

    const { offer } = await createOpenOffer(spot);

    assert.deepEqual(await change, { topic: 'map', id: offer.id });
  });

  it('gets only the public fields of a live handoff', async () => {
    const { offer } = await createPrivateHandoff();

    const { id, lat, lng, leaveAt, expiresAt, ...otherFields } = await getOffer(
      await createTestUser(),
      offer,
    );

    assert.deepEqual(otherFields, {
      status: 'accepted',
      role: null,
      isApproximate: true,
      vehicle: { make: 'Toyota', model: 'Corolla', colour: 'Blue' },
      leaverRating: { count: 0, average: null },
    });
  });

  it('gets no private value from a refused accept', async () => {
    const { offer } = await createPrivateHandoff();
    const viewer = await createSeeker();

    const { body } = await viewer.post(`/offers/${offer.id}/accept`);

    assert.deepEqual(body, {
      error: { code: 'offer_already_taken', message: `offer ${offer.id} is already taken` },
    });
  });

  for (const [method, action] of [
    ['put', 'position'],
    ['post', 'messages'],
    ['post', 'spot-gone'],
    ['post', 'complete'],
    ['post', 'cancel'],
    ['post', 'ratings'],
  ]) {
    it(`gets 404 from ${action}, even when standing at the spot`, async () => {
      const { offer, spot } = await createPrivateHandoff();
      const viewer = await createTestUser();
      const body = { ...spot, position: spot, code: 'here', stars: 1 };

      const { status } = await viewer[method](`/offers/${offer.id}/${action}`, body);

      assert.equal(status, 404);
    });
  }
});

describe('a party', () => {
  it('gets the exact position, both plates and the note during the handoff', async () => {
    const { offer, seeker, spot } = await createPrivateHandoff();

    const { lat, lng, note, vehicle, seekerVehicle } = await getOffer(seeker, offer);

    assert.deepEqual(
      [lat, lng, note, vehicle.plateLast3, seekerVehicle.plateLast3],
      [spot.lat, spot.lng, NOTE, TEST_VEHICLE.plateLast3, SEEKER_PLATE],
    );
  });

  for (const [status, endHandoff] of Object.entries({
    completed: ({ offer, seeker }) => postOfferAction(seeker, offer, 'complete'),
    cancelled: ({ offer, seeker }) => postOfferAction(seeker, offer, 'cancel'),
    expired: () => advanceClock(20 * MINUTE_MS),
  })) {
    it(`gets no private value once the offer is ${status}`, async () => {
      const fixture = await createPrivateHandoff();

      const bodies = [await endHandoff(fixture)];
      for (const party of [fixture.leaver, fixture.seeker]) {
        bodies.push(await getOffer(party, fixture.offer), (await party.get('/notifications')).body);
      }

      assert.deepEqual(listLeakedValues(bodies, fixture.spot), []);
    });
  }
});

describe("the leaver's view of the seeker", () => {
  it('holds only the last 500 m of the route', async () => {
    const { offer, leaver, seeker, spot } = await createAcceptedOffer();
    const origin = offsetPosition(spot, 2000, 0);
    vi.spyOn(context.routePlanner, 'planRoute').mockResolvedValue({
      distanceMeters: 2000,
      durationSeconds: 240,
      polyline: encodePolyline([origin, spot]),
      isEstimate: false,
    });

    await putSeekerPosition(seeker, offer, origin);

    const { seekerProgress } = await getOffer(leaver, offer);
    const [firstPoint] = decodePolyline(seekerProgress.approachPolyline);
    assert.equal(Math.round(calculateDistanceMeters(firstPoint, spot)), 500);
  });

  it('omits a straight-line estimate, which would point at the seeker', async () => {
    const { offer, leaver, seeker, spot } = await createAcceptedOffer();

    await putSeekerPosition(seeker, offer, offsetPosition(spot, 2000, 0));

    assert.equal((await getOffer(leaver, offer)).seekerProgress.approachPolyline, null);
  });
});
