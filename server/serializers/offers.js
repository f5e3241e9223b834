import { isOfferActive } from '@curbloop/domain/offers/lifecycle.js';
import { serializePublicVehicle } from './vehicles.js';

/** What the map and notifications show to every user. */
export function serializeOfferPin(offer) {
  return {
    id: offer.id,
    lat: offer.approximateLat,
    lng: offer.approximateLng,
    status: offer.status,
    leaveAt: offer.leaveAt,
    expiresAt: offer.expiresAt,
    vehicle: serializePublicVehicle(offer.vehicle),
  };
}

export function serializeMessage({ id, offerId, senderId, code, sentAt }) {
  return { id, offerId, senderId, code, sentAt };
}

function serializePartyFields({ offer, messages, ownRating }) {
  return {
    leaverId: offer.leaverId,
    seekerId: offer.seekerId,
    vehicleId: offer.vehicleId,
    seekerVehicleId: offer.seekerVehicleId,
    seekerVehicle: serializePublicVehicle(offer.seekerVehicle),
    escrowPoints: offer.escrowPoints,
    acceptedAt: offer.acceptedAt,
    completedAt: offer.status === 'completed' ? offer.endedAt : null,
    cancelledBy: offer.cancelledBy,
    confirmationRequestedAt: offer.confirmationRequestedAt,
    spotGoneAt: offer.spotGoneAt,
    messages: messages.map(serializeMessage),
    ownStars: ownRating?.stars ?? null,
  };
}

function serializePrivateFields({ lat, lng, vehicle, seekerVehicle, note, seekerProgress }) {
  return { lat, lng, isApproximate: false, vehicle, seekerVehicle, note, seekerProgress };
}

/**
 * The exact position, the plates and the note go only to the parties, and only until the offer ends.
 *
 * @param {object} view The result of `loadOfferView`.
 */
export function serializeOffer(view) {
  const { offer, role, leaverRating } = view;
  const publicOffer = { ...serializeOfferPin(offer), isApproximate: true, role, leaverRating };
  if (!role) return publicOffer;

  const partyOffer = { ...publicOffer, ...serializePartyFields(view) };
  return isOfferActive(offer) ? { ...partyOffer, ...serializePrivateFields(offer) } : partyOffer;
}

/** The seeker's own distance and ETA. */
export function serializePositionResult({ distanceMeters, etaSeconds, isEstimate, hasArrived }) {
  return { distanceMeters, etaSeconds, isEstimate, hasArrived };
}

export function serializeRating({ id, offerId, raterId, rateeId, stars }) {
  return { id, offerId, raterId, rateeId, stars };
}
