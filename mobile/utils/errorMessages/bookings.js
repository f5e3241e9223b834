export const bookingErrorMessages = {
  booking_closed: 'This booking has already ended or been cancelled.',
  booking_overlap: 'That time overlaps another booking. Choose a different time or a shorter stay.',
  dispute_exists: "You've already reported a problem with this booking.",
  dispute_not_allowed: 'You can report a problem only while the booking is running.',
  duration_limit_reached: 'A booking can last 24 hours at most.',
  extension_pending: 'Pay for the extra time you already asked for, or release it first.',
  no_payment_due: 'There is nothing left to pay for this booking.',
  outside_availability: "The spot isn't open for all of that time. Choose a different time.",
  own_listing: "You can't book your own driveway.",
  payments_disabled: "Payments aren't switched on yet, so driveways can't be booked.",
  pending_booking_limit_reached:
    'You already have two unpaid bookings. Pay for one or release it in Bookings.',
  price_changed: 'The total has just changed. Check it and try again.',
  refund_deadline_passed: "Free cancellation has just ended, so we haven't cancelled your booking.",
};
