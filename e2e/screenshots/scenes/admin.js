import {
  buildAdminSite,
  createDesktopContext,
  openAdminSite,
  openSection,
  SECTION_NAMES,
  signInAs,
  submitAction,
  waitUntilLoaded,
} from '../../support/adminSite.js';
import { seedStaffQueues } from '../../support/staffQueues.js';

const MAP_DRAWING_DELAY_MS = 700;
const TEXTS = {
  name: 'Demo Author With A Long Name',
  title: 'Demo: gated space behind the old bakery by the station',
  note: 'Demo text. The gate is locked after 6 pm, and the sign beside it says residents only.',
};

export async function captureScene({ server, browser, createUser, savePage }) {
  await buildAdminSite();
  const admin = await createUser({ login: 'demo-moderator' });
  const page = await openAdminSite(await createDesktopContext(browser), `${server.url}/admin/`);

  async function saveState(name) {
    await page.waitForTimeout(MAP_DRAWING_DELAY_MS);
    await savePage(page, name.toLowerCase().replaceAll(' ', '-'));
  }

  await saveState('sign in');
  await signInAs(page, 'demo-seeker');
  await saveState('not staff');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await signInAs(page, admin.login);
  await openSection(page, 'Disputes');
  await saveState('empty');

  await seedStaffQueues(server, admin, TEXTS);
  for (const name of SECTION_NAMES) {
    await openSection(page, name);
    await saveState(name);
  }

  await page.getByRole('link', { name: 'Demo Suspended Host' }).click();
  await waitUntilLoaded(page);
  await saveState('user');

  await openSection(page, 'Partners');
  await submitAction(page, 'Add partner', { Name: 'Demo Garage' });
  await saveState('form errors');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.context().setOffline(true);
  await openSection(page, 'Verification');
  await saveState('offline');
  await page.context().setOffline(false);

  await page.route('**/moderation/audit-log*', () => {});
  await page.goto(`${server.url}/admin/audit-log`);
  await saveState('loading');
  await page.goto(`${server.url}/admin/users?query=unknown`);
  await saveState('no match');
  await page.goto(`${server.url}/admin/missing`);
  await saveState('not found');

  await page.setViewportSize({ width: 390, height: 844 });
  await openSection(page, 'Flagged content');
  await saveState('narrow');
}
