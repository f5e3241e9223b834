import { accountTasks } from './accounts.js';
import { bookingTasks } from './bookings.js';
import { communityTasks } from './community.js';
import { listingTasks } from './listings.js';
import { notificationTasks } from './notifications.js';
import { offerTasks } from './offers.js';
import { purgeTasks } from './purge.js';

/** Job name to `async (context, payload)`. A task that throws is retried with backoff. */
export const tasks = {
  ...accountTasks,
  ...bookingTasks,
  ...communityTasks,
  ...listingTasks,
  ...notificationTasks,
  ...offerTasks,
  ...purgeTasks,
};
