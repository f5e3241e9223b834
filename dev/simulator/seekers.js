import { calculateDistanceMeters, offsetPosition } from '@curbloop/domain/map/geometry.js';
import { slicePathEnd } from '@curbloop/domain/map/paths.js';
import { decodePolyline } from '@curbloop/domain/mapData/polyline.js';
import { MINUTE_MS, SECOND_MS } from '@curbloop/domain/time.js';
import { getRoute } from '../fixtures/mapData.js';
import {
  createDrivers,
  hasSentMessage,
  ignoreRefusal,
  refreshHandoffs,
  sendMessageOnce,
  sendOfferAction,
} from './drivers.js';
import { loadStreetPositions } from './streets.js';

// Enough seekers for one person to reach their own daily limit before every pair reaches its own.
const SEEKER_COUNT = 4;
const INITIAL_POINTS = 10_000;
// A second person gets this long to accept an offer first.
const ACCEPT_DELAY_MS = MINUTE_MS;
const MIN_START_DISTANCE_METERS = 500;
const MAX_START_DISTANCE_METERS = 650;
const DRIVE_SPEED_METERS_PER_SECOND = 13;
const COMPLETION_DELAY_MS = MINUTE_MS;

async function planDrive({ apiUrl, random }, user, spot) {
  const origins = (await loadStreetPositions(apiUrl, spot, MAX_START_DISTANCE_METERS)).filter(
    (position) => calculateDistanceMeters(position, spot) >= MIN_START_DISTANCE_METERS,
  );
  // A phone with real GPS can offer a spot outside the imported streets.
  const origin = random.pickItem(origins) ?? offsetPosition(spot, MAX_START_DISTANCE_METERS, 0);
  const route = await getRoute(user, { origin, destination: spot });
  return { points: [...decodePolyline(route.polyline), spot], lengthMeters: route.distanceMeters };
}

async function advanceHandoff(environment, driver, nowMs) {
  const { user, handoff } = driver;
  const { offer } = handoff;
  handoff.drive ??= await planDrive(environment, user, { lat: offer.lat, lng: offer.lng });
  handoff.startedAtMs ??= nowMs;

  const drivenMeters = ((nowMs - handoff.startedAtMs) / SECOND_MS) * DRIVE_SPEED_METERS_PER_SECOND;
  const remainingMeters = Math.max(0, handoff.drive.lengthMeters - drivenMeters);
  const [position] = slicePathEnd(handoff.drive.points, remainingMeters);
  await ignoreRefusal(user.put(`/offers/${offer.id}/position`, position));
  if (remainingMeters > 0) {
    await sendMessageOnce(driver, 'on_way');
    return;
  }

  await sendMessageOnce(driver, 'here');
  handoff.arrivedAtMs ??= nowMs;
  const hasLeaverLeft = hasSentMessage(offer, offer.leaverId, 'leaving');
  if (hasLeaverLeft || nowMs - handoff.arrivedAtMs >= COMPLETION_DELAY_MS) {
    await sendOfferAction(driver, 'complete');
  }
}

/** Accepts a person's offer, drives to it along a real route and completes the handoff. */
export async function createSeekers(environment) {
  const drivers = await createDrivers(environment.apiUrl, {
    roleName: 'Seeker',
    count: SEEKER_COUNT,
    initialPoints: INITIAL_POINTS,
  });
  let firstSeenTimesMs = new Map();

  async function acceptOffer(offerId) {
    for (const driver of drivers.filter(({ handoff }) => !handoff)) {
      const offer = await ignoreRefusal(driver.user.post(`/offers/${offerId}/accept`));
      if (!offer) continue;
      driver.handoff = { offer };
      return;
    }
  }

  return {
    async runStep(nowMs, openOffers) {
      firstSeenTimesMs = new Map(
        openOffers.map(({ id }) => [id, firstSeenTimesMs.get(id) ?? nowMs]),
      );
      for (const [offerId, firstSeenAtMs] of firstSeenTimesMs) {
        if (nowMs - firstSeenAtMs >= ACCEPT_DELAY_MS) await acceptOffer(offerId);
      }
      for (const driver of await refreshHandoffs(drivers, environment.random)) {
        await advanceHandoff(environment, driver, nowMs);
      }
    },
  };
}
