import { PARKING_INFO_CATEGORY_LABELS } from '@curbloop/domain/community/parkingInfo.js';
import { ParkingInfoDetails } from './ParkingInfoDetails.js';

export const parkingInfoLayer = {
  label: 'Parking Info',
  icon: 'information-circle-outline',
  getTitle: (item) => `Parking Info: ${PARKING_INFO_CATEGORY_LABELS[item.category]}`,
  getMarker: () => ({ kind: 'info' }),
  Details: ParkingInfoDetails,
};
