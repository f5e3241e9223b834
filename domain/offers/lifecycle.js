import { ForbiddenError, RuleError } from '../errors.js';
import { POINTS_AWARDS } from '../points.js';
import { toEpochMs } from '../time.js';
import { ESCROW_POINTS } from './limits.js';

const ACTIVE_STATUSES = ['open', 'accepted'];
export const OFFER_STATUSES = [...ACTIVE_STATUSES, 'completed', 'cancelled', 'expired'];

export const COMPLETION_POINTS = ESCROW_POINTS + POINTS_AWARDS.offer_completed;

const HOLD = { role: 'seeker', reason: 'accept_escrow', delta: -ESCROW_POINTS };
const REFUND = { role: 'seeker', reason: 'escrow_refund', delta: ESCROW_POINTS };
const FORFEIT = { role: 'leaver', reason: 'escrow_forfeit', delta: ESCROW_POINTS };
const RELEASE = { role: 'leaver', reason: 'escrow_release', delta: ESCROW_POINTS };
const AWARD = { role: 'leaver', reason: 'offer_completed', delta: POINTS_AWARDS.offer_completed };

/** Current status, then event, to the next status and the ledger entries that the change writes. */
const OFFER_TRANSITIONS = {
  open: {
    accept: { status: 'accepted', entries: [HOLD] },
    cancelAsLeaver: { status: 'cancelled', cancelledBy: 'leaver', entries: [] },
    expire: { status: 'expired', entries: [] },
  },
  accepted: {
    complete: { status: 'completed', entries: [RELEASE, AWARD] },
    cancelAsLeaver: { status: 'cancelled', cancelledBy: 'leaver', entries: [REFUND] },
    cancelAsSeeker: { status: 'cancelled', cancelledBy: 'seeker', entries: [FORFEIT] },
    expire: { status: 'expired', entries: [REFUND] },
  },
};

export function isOfferActive(offer) {
  return ACTIVE_STATUSES.includes(offer.status);
}

export function isOfferOverdue(offer, now) {
  return isOfferActive(offer) && toEpochMs(now) >= toEpochMs(offer.expiresAt);
}

/** @returns {'leaver' | 'seeker' | null} Null for a third party. */
export function getOfferRole(offer, userId) {
  if (offer.leaverId === userId) return 'leaver';
  return offer.seekerId === userId ? 'seeker' : null;
}

export function getOtherRole(role) {
  return role === 'leaver' ? 'seeker' : 'leaver';
}

export function getPartyId(offer, role) {
  return role === 'leaver' ? offer.leaverId : offer.seekerId;
}

export function listPartyIds(offer) {
  return offer.seekerId ? [offer.leaverId, offer.seekerId] : [offer.leaverId];
}

function createStatusError({ id, status }) {
  if (status === 'open') return new RuleError('offer_not_accepted', `offer ${id} has no seeker`);
  if (status === 'accepted') {
    return new RuleError('offer_already_taken', `offer ${id} is already taken`);
  }
  return new RuleError('offer_closed', `offer ${id} is ${status}`);
}

/** @throws {RuleError} `offer_not_accepted`, `offer_already_taken` or `offer_closed` */
export function getOfferTransition(offer, event) {
  const transition = OFFER_TRANSITIONS[offer.status]?.[event];
  if (!transition) throw createStatusError(offer);
  return transition;
}

/** @throws {RuleError} `offer_not_accepted` or `offer_closed` */
export function assertOfferAccepted(offer) {
  if (offer.status !== 'accepted') throw createStatusError(offer);
}

export function assertSeekerRole(role) {
  if (role !== 'seeker') {
    throw new ForbiddenError('forbidden', `role must be seeker; received ${role}`);
  }
}
