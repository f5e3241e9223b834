export const offerLayer = {
  label: 'Switch Offers',
  icon: 'swap-horizontal-outline',
  getTitle: () => 'Switch Offer',
  getMarker: () => ({ kind: 'offer' }),
  Details: () => null,
};
