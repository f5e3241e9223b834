import { calculateDistanceMeters, createBboxAround } from '@curbloop/domain/map/geometry.js';
import { decodePolyline, findNearestPoint } from '@curbloop/domain/mapData/polyline.js';
import { selectNamedRoads, selectNearestAddress } from '../../../db/mapData/geocoding.js';

const MAX_STREET_DISTANCE_METERS = 300;
const MAX_ADDRESS_DISTANCE_METERS = 60;
/** A position this close to an address is on its plot, whichever street is nearest. */
const SAME_PLOT_METERS = 15;

function addDistance(result, position) {
  return { ...result, distanceMeters: calculateDistanceMeters(position, result) };
}

async function findNearestStreet(db, position) {
  const roads = await selectNamedRoads(db, createBboxAround(position, MAX_STREET_DISTANCE_METERS));
  return roads
    .map(({ street, label, polyline }) =>
      addDistance(
        { type: 'street', street, label, ...findNearestPoint(decodePolyline(polyline), position) },
        position,
      ),
    )
    .filter((street) => street.distanceMeters <= MAX_STREET_DISTANCE_METERS)
    .sort((first, second) => first.distanceMeters - second.distanceMeters)[0];
}

async function findNearestAddress(db, position) {
  const address = await selectNearestAddress(
    db,
    position,
    createBboxAround(position, MAX_ADDRESS_DISTANCE_METERS),
  );
  return address && addDistance({ type: 'address', ...address }, position);
}

/** The address or street at `position`, or undefined when neither is near. */
export async function describePosition(context, position) {
  const address = await findNearestAddress(context.db, position);
  if (address?.distanceMeters <= SAME_PLOT_METERS) return address;

  const street = await findNearestStreet(context.db, position);
  if (!address || !street) return address ?? street;
  // A car at the kerb is on that street, even when the nearest house faces another.
  const isOnOtherStreet =
    address.street !== street.street && street.distanceMeters < address.distanceMeters;
  return isOnOtherStreet ? street : address;
}
