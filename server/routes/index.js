import { accountDeletionRoutes } from './accounts/deletion.js';
import { sessionRoutes } from './accounts/sessions.js';
import { userRoutes } from './accounts/users.js';
import { bookingRoutes } from './bookings/index.js';
import { communityRoutes } from './community/index.js';
import { listingRoutes } from './listings/index.js';
import { reportRoutes } from './map/reports.js';
import { viewportRoutes } from './map/viewport.js';
import { mapDataRoutes } from './mapData.js';
import { moderationRoutes } from './moderation/index.js';
import { notificationRoutes } from './notifications.js';
import { offerRoutes } from './offers/index.js';
import { createOpenApiRoute } from './openApi.js';
import { parkingOptionRoutes } from './parkingOptions.js';
import { pointsRoutes } from './points.js';
import { systemRoutes } from './system.js';

// Express matches in order, so the map read, the most frequent request, comes first.
const productRoutes = [
  ...viewportRoutes,
  ...systemRoutes,
  ...sessionRoutes,
  ...userRoutes,
  ...accountDeletionRoutes,
  ...reportRoutes,
  ...pointsRoutes,
  ...offerRoutes,
  ...mapDataRoutes,
  ...parkingOptionRoutes,
  ...notificationRoutes,
  ...listingRoutes,
  ...bookingRoutes,
  ...communityRoutes,
  ...moderationRoutes,
];

export const routes = [...productRoutes, createOpenApiRoute(productRoutes)];
