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
import { LONG_DISPLAY_NAME, LONG_NOTE, LONG_PLACE_NAME } from '../../support/longNames.js';
import { pressControl, scrollToEnd } from '../../support/phone.js';
import { seedStaffQueues } from '../../support/staffQueues.js';

const MAP_DRAWING_DELAY_MS = 700;
const TEXTS = {
  name: LONG_DISPLAY_NAME,
  title: `Demo: behind the ${LONG_PLACE_NAME}`,
  note: LONG_NOTE,
};
const DIALOG_BUTTONS = {
  Verification: 'Reject',
  'Flagged content': 'Remove',
  Disputes: 'Refund driver',
  Partners: 'Add codes',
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
  await page.goto(`${server.url}/admin/sign-in?error=access_denied`);
  await saveState('sign in refused');
  await signInAs(page, 'demo-seeker');
  await saveState('not staff');
  await pressControl(page, 'Sign out');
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

  for (const name of ['Verification', 'Flagged content']) {
    await openSection(page, name);
    await page.getByRole('navigation', { name: 'Queue' }).getByRole('link').last().click();
    await saveState(`${name} newest`);
    await scrollToEnd(page);
    await saveState(`${name} end`);
  }

  for (const [sectionName, buttonName] of Object.entries(DIALOG_BUTTONS)) {
    await openSection(page, sectionName);
    await pressControl(page, buttonName);
    await saveState(`${sectionName} dialog`);
    await pressControl(page, 'Cancel');
  }
  await submitAction(page, 'Add partner', { Name: 'Demo Garage' });
  await saveState('form errors');
  await pressControl(page, 'Cancel');

  await page.context().setOffline(true);
  await openSection(page, 'Verification');
  await saveState('offline');
  await page.context().setOffline(false);

  await page.route('**/moderation/audit-log*', () => {});
  await page.goto(`${server.url}/admin/audit-log`);
  await saveState('loading');
  await page.route('**/moderation/audit-log*', (route) => route.abort());
  await page.reload();
  await saveState('error');
  await page.unrouteAll();
  await page.goto(`${server.url}/admin/users?query=unknown`);
  await saveState('no match');
  await page.goto(`${server.url}/admin/missing`);
  await saveState('not found');

  await page.setViewportSize({ width: 390, height: 844 });
  for (const name of SECTION_NAMES) {
    await openSection(page, name);
    await saveState(`narrow ${name}`);
  }
}
