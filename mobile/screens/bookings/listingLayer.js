import { formatMoney } from '@curbloop/domain/rentals/money.js';
import { RentalPinDetails } from '../rentals/RentalPinDetails.js';

/** A search result's pin shows the total for the stay, and any other the hourly price. */
function formatPinPrice({ amountCents, pricePerHourCents, currency }) {
  const price = formatMoney(amountCents ?? pricePerHourCents, currency, { isCompact: true });
  return amountCents ? price : `${price}/h`;
}

export const listingLayer = {
  label: 'Rentals',
  icon: 'home-outline',
  getTitle: (pin) => pin.title,
  getMarker: (pin) => ({ kind: 'driveway', text: formatPinPrice(pin) }),
  Details: RentalPinDetails,
};
