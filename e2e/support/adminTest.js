import { after } from 'node:test';
import { createApiUser } from '@curbloop/dev/apiClient.js';
import { startScratchServer } from '@curbloop/dev/server/scratchServer.js';
import { buildAdminSite } from './adminSite.js';
import { launchBrowser } from './browser.js';

/** Starts the staff site and a browser for one test file. Call it once, at the top level. */
export async function startAdminTest(serverOptions) {
  const [server, browser] = await Promise.all([
    startScratchServer({}, serverOptions),
    launchBrowser(),
    buildAdminSite(),
  ]);
  after(async () => {
    await browser.close();
    await server.close();
  });
  const admin = await createApiUser(server.url, { login: 'admin', role: 'admin' });
  return { server, browser, admin, siteUrl: `${server.url}/admin` };
}
