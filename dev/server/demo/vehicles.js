import { ensureVehicle } from '../../fixtures/offers.js';

export async function seedVehicles({ seeker, leaver }) {
  await ensureVehicle(seeker, { make: 'Honda', model: 'Civic', colour: 'Red', plateLast3: '7KD' });
  await ensureVehicle(leaver, { make: 'Mazda', model: 'CX-5', colour: 'Blue', plateLast3: '42M' });
}
