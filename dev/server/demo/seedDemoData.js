import { createApiUser } from '../../apiClient.js';
import { DEMO_LOGINS } from '../testLogins.js';
import { seedCommunity } from './community.js';
import { seedFlags } from './flags.js';
import { seedListings } from './listings.js';
import { seedMapData } from './mapData.js';
import { seedVehicles } from './vehicles.js';

/** Creates the demo records through the real API. Each step skips what an earlier start created. */
export async function seedDemoData(server, environment) {
  await seedMapData(server, environment);
  const [, seeker, leaver, host, moderator] = await Promise.all(
    DEMO_LOGINS.map((testLogin) => createApiUser(server.url, testLogin)),
  );
  const users = { seeker, leaver, host, moderator };
  await seedVehicles(users);
  await seedListings(server, users);
  await seedCommunity(server, users);
  await seedFlags(users);
}
