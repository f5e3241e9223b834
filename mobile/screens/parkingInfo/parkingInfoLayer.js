export const parkingInfoLayer = {
  label: 'Parking Info',
  icon: 'information-circle-outline',
  getTitle: () => 'Parking Info',
  getMarker: () => ({ kind: 'info' }),
  Details: () => null,
};
