import { useNavigation } from '@react-navigation/native';

/**
 * @returns {(option: object, trip: object) => void} Does the option's one action. `trip` has the
 *   `search` that found it and, on the way, the `skippedIds` of the options that did not work out.
 */
export function useOpenOption() {
  const navigation = useNavigation();

  return function openOption(option, trip) {
    const { durationMinutes } = trip.search;
    if (option.type === 'offer') navigation.navigate('Offer', { offerId: option.id });
    else if (option.type === 'listing')
      navigation.navigate('Rental', { listingId: option.id, durationMinutes });
    else navigation.navigate('ParkingTrip', { ...trip, option });
  };
}
