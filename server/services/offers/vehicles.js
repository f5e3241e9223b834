import { NotFoundError, RuleError } from '@curbloop/domain/errors.js';
import { MAX_VEHICLES_PER_USER } from '@curbloop/domain/offers/vehicles.js';
import {
  deleteVehicle,
  insertVehicle,
  selectVehicle,
  selectVehicles,
  updateDefaultVehicle,
  updateVehicleDescription,
} from '../../db/offers/vehicles.js';
import { lockRequestingUser } from '../accounts/users.js';
import { publishUserChange } from '../events.js';
import { runInTransaction } from '../transaction.js';

export async function listVehicles(context, user) {
  return { items: await selectVehicles(context.db, user.id) };
}

/** @throws {NotFoundError} Also when `vehicleId` belongs to another user. */
export async function getVehicle(context, user, vehicleId) {
  const vehicle = await selectVehicle(context.db, user.id, vehicleId);
  if (!vehicle) throw new NotFoundError('vehicleId', vehicleId);
  return vehicle;
}

/** Without `vehicleId`: the user's default vehicle, or undefined if they have none. */
export async function getVehicleOrDefault(context, user, vehicleId) {
  if (vehicleId) return getVehicle(context, user, vehicleId);
  const [defaultVehicle] = await selectVehicles(context.db, user.id);
  return defaultVehicle;
}

function changeVehicles(context, user, applyChange) {
  return runInTransaction(context, async (transaction) => {
    await lockRequestingUser(transaction, user.id);
    publishUserChange(transaction, user.id, 'vehicles', user.id);
    return applyChange(transaction);
  });
}

export function addVehicle(context, user, input) {
  return changeVehicles(context, user, async ({ db }) => {
    const vehicleCount = (await selectVehicles(db, user.id)).length;
    if (vehicleCount >= MAX_VEHICLES_PER_USER) {
      throw new RuleError(
        'vehicle_limit_reached',
        `a user has at most ${MAX_VEHICLES_PER_USER} vehicles`,
      );
    }
    const vehicle = await insertVehicle(db, user.id, input);
    return input.isDefault || vehicleCount === 0 ? updateDefaultVehicle(db, vehicle) : vehicle;
  });
}

export function editVehicle(context, user, vehicleId, changes) {
  return changeVehicles(context, user, async (transaction) => {
    const savedVehicle = await getVehicle(transaction, user, vehicleId);
    const vehicle = await updateVehicleDescription(transaction.db, { ...savedVehicle, ...changes });
    return changes.isDefault ? updateDefaultVehicle(transaction.db, vehicle) : vehicle;
  });
}

/** When the default vehicle is removed, the oldest remaining one becomes the default. */
export function removeVehicle(context, user, vehicleId) {
  return changeVehicles(context, user, async (transaction) => {
    const vehicle = await getVehicle(transaction, user, vehicleId);
    await deleteVehicle(transaction.db, vehicle.id);
    const [nextVehicle] = await selectVehicles(transaction.db, user.id);
    if (vehicle.isDefault && nextVehicle) await updateDefaultVehicle(transaction.db, nextVehicle);
  });
}
