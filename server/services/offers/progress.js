import { calculateDistanceMeters } from '@curbloop/domain/map/geometry.js';
import { slicePathEnd } from '@curbloop/domain/map/paths.js';
import { decodePolyline, encodePolyline } from '@curbloop/domain/mapData/polyline.js';
import { isAtSpot } from '@curbloop/domain/offers/handoff.js';
import { assertOfferAccepted, assertSeekerRole } from '@curbloop/domain/offers/lifecycle.js';
import { VISIBLE_APPROACH_METERS } from '@curbloop/domain/offers/limits.js';
import { updateSeekerProgress } from '../../db/offers/offers.js';
import { publishUserChange } from '../events.js';
import { requireOfferRole, runAsParty } from './locking.js';
import { HANDOFF_NOTICES, notifyParty } from './notices.js';
import { loadSettledOffer } from './settlement.js';

async function planRemainingRoute({ routePlanner }, position, spot) {
  // Just past the spot on a one-way street, a planned route would lead around the block.
  if (isAtSpot(position, spot)) {
    return {
      distanceMeters: calculateDistanceMeters(position, spot),
      durationSeconds: 0,
      polyline: encodePolyline([position, spot]),
      isEstimate: false,
      hasArrived: true,
    };
  }
  const route = await routePlanner.planRoute({
    origin: position,
    destination: spot,
    mode: 'drive',
  });
  return { ...route, hasArrived: false };
}

/** What the leaver may know about the seeker's route. Nothing else about the route is stored. */
function createSeekerProgress(route, updatedAt) {
  const { distanceMeters, durationSeconds: etaSeconds, polyline, isEstimate, hasArrived } = route;
  const isNearby = distanceMeters <= VISIBLE_APPROACH_METERS;
  // The end of a straight line points at the seeker, and the ETA gives the distance along it.
  const isApproachVisible = isNearby || !isEstimate;
  const approachPolyline = isApproachVisible
    ? encodePolyline(slicePathEnd(decodePolyline(polyline), VISIBLE_APPROACH_METERS))
    : null;
  return { etaSeconds, isEstimate, hasArrived, isNearby, approachPolyline, updatedAt };
}

/** A stored time after `now` means that the clock was set back, not that its update is newer. */
function hasNewerProgress({ seekerProgress }, receivedAt, now) {
  if (!seekerProgress) return false;
  const storedAt = new Date(seekerProgress.updatedAt);
  return storedAt > receivedAt && storedAt <= now;
}

async function saveSeekerProgress(transaction, offer, seekerProgress) {
  const { hasArrived, updatedAt } = seekerProgress;
  if (hasNewerProgress(offer, updatedAt, transaction.clock.now())) return;

  const isFirstArrival = hasArrived && !offer.arrivedAt;
  const arrivedAt = isFirstArrival ? updatedAt : offer.arrivedAt;
  await updateSeekerProgress(transaction.db, offer.id, { seekerProgress, arrivedAt });
  if (isFirstArrival) await notifyParty(transaction, offer, 'leaver', HANDOFF_NOTICES.arrived);
  publishUserChange(transaction, offer.leaverId, 'offers', offer.id);
}

/** The route is planned before the transaction, so that no lock is held while the planner runs. */
export async function updateSeekerPosition(context, user, offerId, position) {
  const receivedAt = context.clock.now();
  const offer = await loadSettledOffer(context, offerId);
  assertSeekerRole(requireOfferRole(offer, user, offerId));
  assertOfferAccepted(offer);

  const route = await planRemainingRoute(context, position, { lat: offer.lat, lng: offer.lng });
  const seekerProgress = createSeekerProgress(route, receivedAt);
  await runAsParty(context, user, offerId, async (transaction, lockedOffer) => {
    assertOfferAccepted(lockedOffer);
    await saveSeekerProgress(transaction, lockedOffer, seekerProgress);
  });
  return { ...seekerProgress, distanceMeters: Math.round(route.distanceMeters) };
}
