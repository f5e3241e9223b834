import { bookingErrorMessages } from './bookings.js';
import { commonErrorMessages } from './common.js';
import { communityErrorMessages } from './community.js';
import { hostingErrorMessages } from './hosting.js';
import { moderationErrorMessages } from './moderation.js';
import { offerErrorMessages } from './offers.js';
import { parkingErrorMessages } from './parking.js';

/** Error code to text, or to a function of the error's `details`. */
const errorMessages = {
  ...commonErrorMessages,
  ...bookingErrorMessages,
  ...communityErrorMessages,
  ...hostingErrorMessages,
  ...moderationErrorMessages,
  ...offerErrorMessages,
  ...parkingErrorMessages,
};

export function getErrorMessage(error) {
  const message = errorMessages[error.code] ?? 'Something went wrong. Please try again.';
  return typeof message === 'function' ? message(error.details) : message;
}
