export const listingLayer = {
  label: 'Rentals',
  icon: 'home-outline',
  getTitle: (pin) => pin.title,
  getMarker: () => ({ kind: 'driveway' }),
  Details: () => null,
};
