/** The icon of each notification type, and the words beside its switch. */
export const TYPE_LABELS = {
  report: { icon: 'megaphone-outline', title: 'Parking reports' },
  offer: { icon: 'swap-horizontal-outline', title: 'Switch Offers' },
  handoff: { icon: 'car-outline', title: 'Handoffs', subtitle: 'News from the other driver' },
  booking: { icon: 'calendar-outline', title: 'Bookings', subtitle: 'Confirmations and refunds' },
  hosting: { icon: 'home-outline', title: 'Hosting', subtitle: 'Your spots and their bookings' },
  account: { icon: 'shield-outline', title: 'Account', subtitle: 'Decisions about your posts' },
};
