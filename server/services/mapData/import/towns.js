import { groupBy } from './collections.js';
import { createNearestFinder } from './spatial.js';

const MAX_ADDRESS_DISTANCE_METERS = 1000;
const MAX_SETTLEMENT_DISTANCE_METERS = 10_000;
const MAX_MAIN_CITY_DISTANCE_METERS = 5000;

/** Most elements have no `addr:city` tag, so their town is inferred from what lies around them. */
export function createTownFinder({ addresses, places }) {
  const taggedAddresses = addresses.filter((address) => address.city);
  const [mainCityAddresses = []] = [
    ...groupBy(taggedAddresses, (address) => address.city).values(),
  ].sort((first, second) => second.length - first.length);
  const findAddress = createNearestFinder(taggedAddresses);
  const findMainCityAddress = createNearestFinder(mainCityAddresses);
  const findSettlement = createNearestFinder(places.filter((place) => place.isSettlement));

  return {
    findTown: (position) =>
      findAddress(position, MAX_ADDRESS_DISTANCE_METERS)?.city ??
      findSettlement(position, MAX_SETTLEMENT_DISTANCE_METERS)?.names[0],
    /** People give a city's name for addresses in its suburbs too. */
    findMainCity: (position) => findMainCityAddress(position, MAX_MAIN_CITY_DISTANCE_METERS)?.city,
  };
}
