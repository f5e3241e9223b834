// One build, server, browser and signed-in page for every test of the staff site.
import { randomUUID } from 'node:crypto';
import { after } from 'node:test';
import { createApiUser } from '@curbloop/dev/apiClient.js';
import { seedMapData } from '@curbloop/dev/server/demo/mapData.js';
import { startScratchServer } from '@curbloop/dev/server/scratchServer.js';
import {
  buildAdminSite,
  createDesktopContext,
  openAdminSite,
  waitUntilLoaded,
} from '../support/adminSite.js';
import { launchBrowser } from '../support/browser.js';
import { seedStaffQueues } from '../support/staffQueues.js';

/** Resolves to the test server, but is not a secure context as 127.0.0.1 is. */
export const LAN_HOSTNAME = 'staff.test';

export const MARKUP = {
  name: '<b class="typed">Name</b>',
  title: '<i class="typed">Title</i>',
  note: '<img class="typed" src="/missing.png"> &amp; note',
};

async function startSeededServer() {
  const server = await startScratchServer({}, { seedData: seedMapData });
  const admin = await createApiUser(server.url, { login: 'admin', role: 'admin' });
  return { server, admin, seededUsers: await seedStaffQueues(server, admin, MARKUP) };
}

const [{ server, admin, seededUsers }, browser] = await Promise.all([
  startSeededServer(),
  launchBrowser([`--host-resolver-rules=MAP ${LAN_HOSTNAME} 127.0.0.1`, '--no-proxy-server']),
  buildAdminSite(),
]);
after(async () => {
  await browser.close();
  await server.close();
});

export { admin, seededUsers, server };
export const siteUrl = `${server.url}/admin`;

export function createUser(testLogin) {
  return createApiUser(server.url, { login: randomUUID(), ...testLogin });
}

const browserContext = await createDesktopContext(browser);
export const page = await openAdminSite(
  browserContext,
  siteUrl,
  await createUser({ role: 'admin' }),
);

export async function openPath(path) {
  await page.goto(`${siteUrl}${path}`);
  await page.getByRole('navigation', { name: 'Sections' }).waitFor();
  await waitUntilLoaded(page);
}

/** `openAdminSite` for one test. The page closes with it, so that it stops polling. */
export async function openOtherPage(testContext, pageUrl, user) {
  const otherPage = await openAdminSite(browserContext, pageUrl, user);
  testContext.after(() => otherPage.close());
  return otherPage;
}
