import { hostListingRoutes } from './listings.js';
import { photoRoutes } from './photos.js';
import { verificationRoutes } from './verification.js';

export const listingRoutes = [...photoRoutes, ...hostListingRoutes, ...verificationRoutes];
