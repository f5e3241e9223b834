export const commonErrorMessages = {
  account_suspended: 'Your account is suspended, so you can look but not post or book.',
  insufficient_points: "You don't have enough points for this.",
  location_inaccurate: 'Your GPS signal is too weak. Move into the open and try again.',
  location_unavailable: "We couldn't find your location. Check that location is on and try again.",
  not_found: 'This is no longer available.',
  passenger_confirmation_required: 'You seem to be moving. Stop somewhere safe and try again.',
  rate_limited: "You're doing that too often. Wait a minute and try again.",
  server_unreachable: "We can't reach Curbloop. Check your connection and try again.",
  service_unavailable: 'Curbloop is briefly unavailable. Try again in a moment.',
  sign_in_refused: "Sign-in didn't finish. Please try again.",
  timeout: 'That took too long. Check your connection and try again.',
};
