/**
 * The `name` and `params` of the screen that the option's one action opens.
 *
 * @param {object} trip.search The `destination` and `durationMinutes` that found the option.
 * @param {string[]} [trip.skippedIds] The options that were lost earlier on this trip.
 */
export function getOptionRoute(option, trip) {
  if (option.type === 'offer') return { name: 'Offer', params: { offerId: option.id, trip } };
  if (option.type === 'listing') {
    const { durationMinutes } = trip.search;
    return { name: 'Rental', params: { listingId: option.id, durationMinutes } };
  }
  return { name: 'ParkingTrip', params: { option, trip } };
}
