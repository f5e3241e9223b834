import { SECOND_MS } from '@curbloop/domain/time.js';
import {
  createDrivers,
  ignoreRefusal,
  refreshHandoffs,
  sendMessageOnce,
  sendOfferAction,
} from './drivers.js';

// There are more leavers than offers, so that one who reaches a limit can be replaced.
const LEAVER_COUNT = 8;
const OPEN_OFFER_COUNT = 4;
const COMPLETION_DELAY_MS = 45 * SECOND_MS;
const NOTE = 'Simulated driver. My indicator is on.';

async function advanceHandoff(driver, nowMs) {
  const { handoff } = driver;
  if (handoff.offer.spotGoneAt) return sendOfferAction(driver, 'cancel');
  if (!handoff.offer.seekerProgress?.hasArrived) return sendMessageOnce(driver, 'here');

  handoff.arrivedAtMs ??= nowMs;
  if (nowMs - handoff.arrivedAtMs < COMPLETION_DELAY_MS) return sendMessageOnce(driver, 'leaving');
  return sendOfferAction(driver, 'complete');
}

/** Keeps offers open, and hands one over when a person accepts it. */
export async function createLeavers({ apiUrl, random, streetPositions }) {
  const drivers = await createDrivers(apiUrl, { roleName: 'Leaver', count: LEAVER_COUNT });

  function countOpenOffers() {
    return drivers.filter(({ handoff }) => handoff?.offer.status === 'open').length;
  }

  async function openOffer(driver) {
    const offer = await ignoreRefusal(
      driver.user.post('/offers', {
        ...random.pickItem(streetPositions),
        leaveInMinutes: random.pickItem([5, 8, 12, 15, 20]),
        vehicleId: driver.vehicle.id,
        note: NOTE,
      }),
    );
    if (offer) driver.handoff = { offer };
  }

  return {
    ownsOffer: (offerId) => drivers.some(({ handoff }) => handoff?.offer.id === offerId),
    async runStep(nowMs) {
      for (const driver of await refreshHandoffs(drivers, random)) {
        await advanceHandoff(driver, nowMs);
      }
      for (const driver of drivers) {
        if (!driver.handoff && countOpenOffers() < OPEN_OFFER_COUNT) await openOffer(driver);
      }
    },
  };
}
