import { groupBy } from '../../collections.js';
import { createNearestFinder } from './spatial.js';
import { listRoadPoints } from './streets.js';

const MAX_STREET_DISTANCE_METERS = 150;
const MAX_ADDRESS_DISTANCE_METERS = 1000;
const MAX_SETTLEMENT_DISTANCE_METERS = 10_000;
const MAX_MAIN_CITY_DISTANCE_METERS = 5000;

/** Most elements have no address tags, so their town and street are inferred from what is nearby. */
export function indexSurroundings({ addresses, places, roads }) {
  const taggedAddresses = addresses.filter((address) => address.city);
  const [mainCityAddresses = []] = [
    ...groupBy(taggedAddresses, (address) => address.city).values(),
  ].sort((first, second) => second.length - first.length);
  const findAddress = createNearestFinder(taggedAddresses);
  const findMainCityAddress = createNearestFinder(mainCityAddresses);
  const findSettlement = createNearestFinder(places.filter((place) => place.isSettlement));
  const findRoadPoint = createNearestFinder(listRoadPoints(roads));

  return {
    findStreet: (position) => findRoadPoint(position, MAX_STREET_DISTANCE_METERS)?.street ?? null,
    findTown: (position) =>
      findAddress(position, MAX_ADDRESS_DISTANCE_METERS)?.city ??
      findSettlement(position, MAX_SETTLEMENT_DISTANCE_METERS)?.names[0],
    /** People give a city's name for addresses in its suburbs too. */
    findMainCity: (position) => findMainCityAddress(position, MAX_MAIN_CITY_DISTANCE_METERS)?.city,
  };
}
