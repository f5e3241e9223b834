import { MIN_POINTS_TO_ACCEPT } from '@curbloop/domain/offers/limits.js';
import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { formatAge, formatCount } from '../format.js';
import { describeLeaveTime } from '../offers/labels.js';

function appendStreet(name, preposition, street) {
  return street ? `${name} ${preposition} ${street}` : name;
}

export function getLotTitle({ name, street }) {
  return name ?? appendStreet('Car park', 'on', street);
}

export function describeLotFee({ hasFee }) {
  if (hasFee === null) return 'Fee unknown';
  return hasFee ? 'Paid' : 'Free';
}

function describeReport({ spaces, street, evidenceAt }, nowMs) {
  return {
    icon: 'checkmark-outline',
    tone: 'success',
    title: appendStreet(spaces > 1 ? `${spaces} empty spots` : 'Empty spot', 'on', street),
    // A report does not say whether the space has a meter.
    cost: 'Check signs',
    evidence: `Reported ${formatAge(evidenceAt, nowMs)}`,
    actionLabel: 'Go',
  };
}

function describeOffer({ street, leaveAt, costPoints, hasEnoughPoints }, nowMs) {
  return {
    icon: 'swap-horizontal-outline',
    tone: 'info',
    title: appendStreet('Switch Offer', 'near', street),
    cost: formatCount(costPoints, 'point'),
    evidence: describeLeaveTime({ leaveAt }, nowMs),
    actionLabel: hasEnoughPoints ? 'View' : `Need ${MIN_POINTS_TO_ACCEPT} points`,
  };
}

function describeListing({ name, costCents, currency }) {
  return {
    icon: 'home-outline',
    tone: 'info',
    title: name,
    cost: formatMoney(costCents, currency),
    evidence: 'Available now',
    actionLabel: 'Book',
  };
}

function describeLot(lot) {
  return {
    icon: 'business-outline',
    tone: 'neutral',
    title: getLotTitle(lot),
    cost: describeLotFee(lot),
    evidence: lot.capacity
      ? `${formatCount(lot.capacity, 'space')}, no live count`
      : 'No live count',
    actionLabel: 'Go',
  };
}

const DESCRIBERS = {
  report: describeReport,
  offer: describeOffer,
  listing: describeListing,
  public_lot: describeLot,
};

/** The icon and the words for a `parkingOptionSchema` value. */
export function describeOption(option, nowMs) {
  return DESCRIBERS[option.type](option, nowMs);
}
