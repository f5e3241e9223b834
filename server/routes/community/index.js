import { achievementRoutes } from './achievements.js';
import { parkingInfoRoutes } from './parkingInfo.js';
import { partnerRoutes } from './partners.js';
import { walletRoutes } from './wallet.js';

export const communityRoutes = [
  ...achievementRoutes,
  ...parkingInfoRoutes,
  ...partnerRoutes,
  ...walletRoutes,
];
