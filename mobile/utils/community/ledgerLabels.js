const REASON_LABELS = {
  report: { icon: 'megaphone-outline', title: 'Reported an empty spot' },
  parking_info: { icon: 'information-circle-outline', title: 'Added Parking Info' },
  listing_verified: { icon: 'home-outline', title: 'Driveway verified' },
  offer_completed: { icon: 'swap-horizontal-outline', title: 'Handed over your spot' },
  escrow_release: { icon: 'person-outline', title: 'From the driver who took your spot' },
  escrow_forfeit: { icon: 'person-remove-outline', title: 'From the driver who cancelled' },
  accept_escrow: { icon: 'swap-horizontal-outline', title: 'Accepted a Switch Offer' },
  escrow_refund: { icon: 'arrow-undo-outline', title: 'Switch Offer refund' },
  rental_discount: { icon: 'pricetag-outline', title: 'Discount on a booking' },
  rental_refund: { icon: 'arrow-undo-outline', title: 'Booking refund' },
  voucher: { icon: 'ticket-outline', title: 'Redeemed a voucher' },
  adjustment: { icon: 'gift-outline', title: 'Points from Curbloop' },
};

const REVERSAL_LABEL = { icon: 'trash-outline', title: 'Post deleted or removed' };

export function getLedgerLabel({ reason, delta }) {
  return reason === 'adjustment' && delta < 0 ? REVERSAL_LABEL : REASON_LABELS[reason];
}
