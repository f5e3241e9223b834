import { checkoutRoutes } from '../payments/checkout.js';
import { paymentQueueRoutes } from '../payments/paymentQueue.js';
import { payoutRoutes } from '../payments/payouts.js';
import { disputeRoutes } from './disputes.js';
import { extensionRoutes } from './extensions.js';
import { lifecycleRoutes } from './lifecycle.js';
import { rentalSearchRoutes } from './search.js';

export const bookingRoutes = [
  ...rentalSearchRoutes,
  ...lifecycleRoutes,
  ...extensionRoutes,
  ...disputeRoutes,
  ...checkoutRoutes,
  ...payoutRoutes,
  ...paymentQueueRoutes,
];
