import { checkoutRoutes } from '../payments/checkout.js';
import { paymentQueueRoutes } from '../payments/paymentQueue.js';
import { payoutRoutes } from '../payments/payouts.js';
import { disputeRoutes } from './disputes.js';
import { extensionRoutes } from './extensions.js';
import { reservationRoutes } from './reservations.js';
import { rentalSearchRoutes } from './search.js';

export const bookingRoutes = [
  ...rentalSearchRoutes,
  ...reservationRoutes,
  ...extensionRoutes,
  ...disputeRoutes,
  ...checkoutRoutes,
  ...payoutRoutes,
  ...paymentQueueRoutes,
];
