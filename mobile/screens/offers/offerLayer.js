import { APPROXIMATE_RADIUS_METERS } from '@curbloop/domain/offers/limits.js';
import { OfferPinDetails } from './OfferPinDetails.js';

export const offerLayer = {
  label: 'Switch Offers',
  icon: 'swap-horizontal-outline',
  getTitle: () => 'Switch Offer',
  getMarker: () => ({ kind: 'offer' }),
  approximateRadiusMeters: APPROXIMATE_RADIUS_METERS,
  Details: OfferPinDetails,
};
