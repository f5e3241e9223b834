import { blockRoutes } from './blocks.js';
import { handoffRoutes } from './handoff.js';
import { lifecycleRoutes } from './lifecycle.js';
import { ratingRoutes } from './ratings.js';
import { vehicleRoutes } from './vehicles.js';

export const offerRoutes = [
  ...lifecycleRoutes,
  ...handoffRoutes,
  ...ratingRoutes,
  ...vehicleRoutes,
  ...blockRoutes,
];
