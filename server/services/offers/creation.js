import { OPEN_GRACE_PERIOD_MS } from '@curbloop/domain/offers/limits.js';
import { copyVehicleDescription } from '@curbloop/domain/offers/vehicles.js';
import { addMilliseconds, MINUTE_MS } from '@curbloop/domain/time.js';
import { insertActiveParty, insertOffer } from '../../db/offers/offers.js';
import { notifyNearbyUsers } from '../notifications/notify.js';
import { createApproximatePosition } from './approximatePosition.js';
import { assertCanCreate, assertOffersEnabled } from './eligibility.js';
import { runOfferTransaction } from './locking.js';
import { publishOfferChange } from './notices.js';
import { scheduleExpiry } from './settlement.js';
import { getVehicle } from './vehicles.js';
import { loadOfferView, saveOfferPin } from './visibility.js';

export function createOffer(context, user, input) {
  assertOffersEnabled(context);
  return runOfferTransaction(context, { userId: user.id }, async (transaction, lockedRows) => {
    const vehicle = await getVehicle(transaction, user, input.vehicleId);
    await assertCanCreate(transaction, lockedRows);

    const createdAt = context.clock.now();
    const leaveAt = addMilliseconds(createdAt, input.leaveInMinutes * MINUTE_MS);
    const offer = await insertOffer(transaction.db, {
      ...input,
      leaverId: user.id,
      vehicle: copyVehicleDescription(vehicle),
      approximatePosition: createApproximatePosition(input),
      createdAt,
      leaveAt,
      expiresAt: addMilliseconds(leaveAt, OPEN_GRACE_PERIOD_MS),
    });
    await insertActiveParty(transaction.db, user.id, offer.id);
    await scheduleExpiry(transaction, offer);
    await saveOfferPin(transaction, offer);
    await notifyNearbyUsers(transaction, { type: 'offer', authorId: user.id, pinId: offer.id });
    publishOfferChange(transaction, offer);
    return loadOfferView(transaction, user, offer);
  });
}
