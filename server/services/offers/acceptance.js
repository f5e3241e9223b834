import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { getOfferTransition } from '@curbloop/domain/offers/lifecycle.js';
import { ESCROW_POINTS, HOLD_DURATION_MS } from '@curbloop/domain/offers/limits.js';
import { copyVehicleDescription } from '@curbloop/domain/offers/vehicles.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import { insertActiveParty, updateAcceptedOffer } from '../../db/offers/offers.js';
import { removeMapPin } from '../map/mapPins.js';
import { assertCanAccept, assertOffersEnabled } from './eligibility.js';
import { runOfferTransaction } from './locking.js';
import { HANDOFF_NOTICES, notifyParty, publishOfferChange } from './notices.js';
import { recordTransitionEntries, scheduleExpiry } from './settlement.js';
import { getVehicleOrDefault } from './vehicles.js';
import { canViewOffer, loadOfferView } from './visibility.js';

async function startHandoff(transaction, openOffer, { seeker, vehicle, entries }) {
  const acceptedAt = transaction.clock.now();
  const offer = await updateAcceptedOffer(transaction.db, openOffer.id, {
    seekerId: seeker.id,
    seekerVehicleId: vehicle?.id,
    seekerVehicle: vehicle && copyVehicleDescription(vehicle),
    escrowPoints: ESCROW_POINTS,
    acceptedAt,
    expiresAt: addMilliseconds(acceptedAt, HOLD_DURATION_MS),
  });
  await insertActiveParty(transaction.db, seeker.id, offer.id);
  await recordTransitionEntries(transaction, offer, entries);
  await scheduleExpiry(transaction, offer);
  await removeMapPin(transaction, offer.id);
  await notifyParty(transaction, offer, 'leaver', HANDOFF_NOTICES.accepted);
  publishOfferChange(transaction, offer);
  return offer;
}

export function acceptOffer(context, user, offerId, { vehicleId }) {
  assertOffersEnabled(context);
  const ids = { userId: user.id, offerId };
  return runOfferTransaction(context, ids, async (transaction, lockedRows) => {
    const { offer } = lockedRows;
    if (!(await canViewOffer(transaction, user, offer))) throw new NotFoundError('offer', offerId);
    if (offer.leaverId === user.id) {
      throw new RuleError('own_offer', `the user is the leaver of offer ${offerId}`);
    }
    const { entries } = getOfferTransition(offer, 'accept');
    await assertCanAccept(transaction, lockedRows);
    const vehicle = await getVehicleOrDefault(transaction, user, vehicleId);

    const acceptedOffer = await startHandoff(transaction, offer, {
      seeker: user,
      vehicle,
      entries,
    });
    return loadOfferView(transaction, user, acceptedOffer);
  });
}
