import { isOfferActive } from '@curbloop/domain/offers/lifecycle.js';
import { createApiUser, requireSuccess } from '../apiClient.js';
import { ensureVehicle, getOffer } from '../fixtures/offers.js';

const VEHICLES = [
  { colour: 'Silver', make: 'Toyota', model: 'Prius' },
  { colour: 'Black', make: 'Ford', model: 'Escape' },
  { colour: 'White', make: 'Kia', model: 'Niro' },
  { colour: 'Green', make: 'Subaru', model: 'Outback' },
  { colour: 'Grey', make: 'Volkswagen', model: 'Golf' },
  { colour: 'Orange', make: 'Hyundai', model: 'Kona' },
  { colour: 'Blue', make: 'Nissan', model: 'Leaf' },
];

export function signInDriver(apiUrl, roleName, number, initialPoints) {
  return createApiUser(apiUrl, {
    login: `simulated-${roleName.toLowerCase()}-${number}`,
    displayName: `Simulated ${roleName} ${number}`,
    initialPoints,
  });
}

/** A driver is `{ user, vehicle, handoff }`. `handoff` is null, or holds their active `offer`. */
export async function createDrivers(apiUrl, { roleName, count, initialPoints }) {
  const drivers = [];
  for (let index = 0; index < count; index += 1) {
    const user = await signInDriver(apiUrl, roleName, index + 1, initialPoints);
    const description = { ...VEHICLES[index % VEHICLES.length], plateLast3: 'SIM' };
    const vehicle = await ensureVehicle(user, description);
    const [offer] = (await requireSuccess(user.get('/me/active-offers'))).items;
    drivers.push({ user, vehicle, handoff: offer ? { offer } : null });
  }
  return drivers;
}

/** The response body, or null for a refusal. A person can end or hide an offer at any time. */
export async function ignoreRefusal(responsePromise) {
  const response = await responsePromise;
  return [403, 404, 409].includes(response.status) ? null : requireSuccess(response);
}

export function sendOfferAction({ user, handoff }, action, body) {
  return ignoreRefusal(user.post(`/offers/${handoff.offer.id}/${action}`, body));
}

export function hasSentMessage(offer, senderId, code) {
  return offer.messages.some((message) => message.senderId === senderId && message.code === code);
}

export async function sendMessageOnce(driver, code) {
  if (hasSentMessage(driver.handoff.offer, driver.user.id, code)) return;
  await sendOfferAction(driver, 'messages', { code });
}

/** Rereads each driver's offer, and returns the drivers whose offer is now accepted. */
export async function refreshHandoffs(drivers, random) {
  for (const driver of drivers.filter(({ handoff }) => handoff)) {
    const offer = await getOffer(driver.user, driver.handoff.offer);
    if (offer.status === 'completed') {
      await sendOfferAction(driver, 'ratings', { stars: random.pickItem([4, 5]) });
    }
    driver.handoff = isOfferActive(offer) ? { ...driver.handoff, offer } : null;
  }
  return drivers.filter(({ handoff }) => handoff?.offer.status === 'accepted');
}
