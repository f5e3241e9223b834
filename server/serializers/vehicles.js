/** A vehicle as its owner sees it. */
export function serializeVehicle({ id, userId, make, model, colour, plateLast3, isDefault }) {
  return { id, userId, make, model, colour, plateLast3, isDefault };
}

/** A vehicle description without its plate. `vehicle` is null for a driver who has none. */
export function serializePublicVehicle(vehicle) {
  return vehicle && { make: vehicle.make, model: vehicle.model, colour: vehicle.colour };
}
