const ALREADY_HANDLED = 'Someone else has already dealt with this.';
const OWN_RECORD = 'This involves your own account, so another admin has to decide.';

const ERROR_MESSAGES = {
  account_suspended: 'Your account is suspended.',
  already_suspended: ALREADY_HANDLED,
  approval_not_required: ALREADY_HANDLED,
  case_closed: ALREADY_HANDLED,
  dispute_closed: ALREADY_HANDLED,
  forbidden: 'Your account no longer has staff access.',
  host_suspended: "The host is suspended. Lift the host's suspension first.",
  invalid_listing_status: ALREADY_HANDLED,
  not_found: 'This no longer exists.',
  not_suspended: ALREADY_HANDLED,
  own_account: OWN_RECORD,
  own_booking: OWN_RECORD,
  own_content: OWN_RECORD,
  own_listing: OWN_RECORD,
  payload_too_large: 'That is too much text. Send it in smaller parts.',
  payment_not_failing: 'This payment is no longer failing.',
  rate_limited: 'Too many requests. Wait a minute and try again.',
  server_unreachable: "The server can't be reached. Check your connection and try again.",
  service_unavailable: 'The service is briefly unavailable. Try again in a moment.',
  sign_in_refused: "Sign-in didn't finish. Please try again.",
  stale_revision:
    'The host changed this listing while you were looking. Cancel to see the new version.',
};

export function getErrorMessage(error) {
  // The message names the field and the value, and staff can act on that.
  if (error.code === 'validation_failed') return `Check ${error.message}.`;
  return ERROR_MESSAGES[error.code] ?? 'Something went wrong. Please try again.';
}
