import { vehicleRoutes } from './vehicles.js';

export const offerRoutes = [...vehicleRoutes];
