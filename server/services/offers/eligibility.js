import { RuleError } from '@curbloop/domain/errors.js';
import {
  FARMING_WINDOW_MS,
  MAX_COMPLETIONS_PER_LEAVER,
  MAX_SETTLEMENTS_PER_PAIR,
  MIN_POINTS_TO_ACCEPT,
} from '@curbloop/domain/offers/limits.js';
import { calculateSpendablePoints } from '@curbloop/domain/points.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import { countCompletionsSince, countPairSettlementsSince } from '../../db/offers/offers.js';

export function assertOffersEnabled({ config }) {
  if (!config.switchOffersEnabled) {
    throw new RuleError('switch_offers_disabled', 'SWITCH_OFFERS_ENABLED is false');
  }
}

function assertNoActiveOffer(activeOffer) {
  if (!activeOffer) return;
  throw new RuleError(
    'active_offer_exists',
    `the user is a party to offer ${activeOffer.id}, which is ${activeOffer.status}`,
    { offerId: activeOffer.id },
  );
}

function getFarmingWindowStart({ clock }) {
  return addMilliseconds(clock.now(), -FARMING_WINDOW_MS);
}

/** @throws {RuleError} `active_offer_exists` or `handoff_limit_reached` */
export async function assertCanCreate(transaction, { user, activeOffer }) {
  assertNoActiveOffer(activeOffer);
  const since = getFarmingWindowStart(transaction);
  const completionCount = await countCompletionsSince(transaction.db, user.id, since);
  if (completionCount >= MAX_COMPLETIONS_PER_LEAVER) {
    throw new RuleError(
      'handoff_limit_reached',
      `the leaver has reached the limit of ${MAX_COMPLETIONS_PER_LEAVER} completions in 24 hours`,
    );
  }
}

/** @throws {RuleError} `active_offer_exists`, `insufficient_points` or `handoff_limit_reached` */
export async function assertCanAccept(transaction, { user, offer, activeOffer }) {
  assertNoActiveOffer(activeOffer);
  const spendablePoints = calculateSpendablePoints(user);
  if (spendablePoints < MIN_POINTS_TO_ACCEPT) {
    throw new RuleError(
      'insufficient_points',
      `spendablePoints must be at least ${MIN_POINTS_TO_ACCEPT}; the user has ${spendablePoints}`,
    );
  }
  const pairIds = [user.id, offer.leaverId];
  const since = getFarmingWindowStart(transaction);
  const settlementCount = await countPairSettlementsSince(transaction.db, pairIds, since);
  if (settlementCount >= MAX_SETTLEMENTS_PER_PAIR) {
    throw new RuleError(
      'handoff_limit_reached',
      `the two users have reached the limit of ${MAX_SETTLEMENTS_PER_PAIR} handoffs in 24 hours`,
    );
  }
}
