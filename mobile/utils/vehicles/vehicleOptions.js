import { formatVehicleName } from '@curbloop/domain/offers/vehicles.js';

/** The `ChipGroup` options for choosing one of `vehicles` by id. */
export function listVehicleOptions(vehicles) {
  return vehicles.map((vehicle) => ({ value: vehicle.id, label: formatVehicleName(vehicle) }));
}
