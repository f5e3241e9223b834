import { requireSuccess } from '../../apiClient.js';

/** The user's default vehicle. Adds one from `description` if they have none. */
export async function ensureVehicle(user, description) {
  const { items } = await requireSuccess(user.get('/vehicles'));
  return items[0] ?? requireSuccess(user.post('/vehicles', description));
}

export async function seedVehicles(server, { seeker, leaver }) {
  await ensureVehicle(seeker, { make: 'Honda', model: 'Civic', colour: 'Red', plateLast3: '7KD' });
  await ensureVehicle(leaver, { make: 'Mazda', model: 'CX-5', colour: 'Blue', plateLast3: '42M' });
}
