import { requireSuccess } from '@curbloop/dev/apiClient.js';

export const TEST_VEHICLE = { make: 'Toyota', model: 'Corolla', colour: 'Blue', plateLast3: 'QZX' };

export function addTestVehicle(user, fields) {
  return requireSuccess(user.post('/vehicles', { ...TEST_VEHICLE, ...fields }));
}
