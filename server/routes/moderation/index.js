import { flagRoutes } from './flags.js';
import { overviewRoutes } from './overview.js';
import { suspensionRoutes } from './suspensions.js';
import { moderatedUserRoutes } from './users.js';

export const moderationRoutes = [
  ...flagRoutes,
  ...moderatedUserRoutes,
  ...suspensionRoutes,
  ...overviewRoutes,
];
