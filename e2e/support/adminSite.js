import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const DESKTOP_SIZE = { width: 1360, height: 900 };

export const SECTION_NAMES = [
  'Overview',
  'Live map',
  'Verification',
  'Flagged content',
  'Disputes',
  'Payments',
  'Users',
  'Suspensions',
  'Partners',
  'Audit log',
];

/** Writes the build that the server serves at /admin/. */
export async function buildAdminSite() {
  await promisify(execFile)('npm', ['run', 'build'], {
    cwd: path.join(import.meta.dirname, '../../admin'),
  });
}

export function createDesktopContext(browser) {
  return browser.newContext({
    viewport: DESKTOP_SIZE,
    locale: 'en-US',
    timezoneId: 'America/New_York',
  });
}

/**
 * Opens `pageUrl` in a new tab, which has a sign-in of its own.
 *
 * @param {object} [user] A result of `createApiUser`, who is then signed in.
 */
export async function openAdminSite(browserContext, pageUrl, user) {
  const page = await browserContext.newPage();
  if (user) {
    await page.addInitScript((session) => {
      sessionStorage.tokens ??= JSON.stringify(session);
    }, user.getSession());
  }
  await page.goto(pageUrl);
  return page;
}

export async function signInAs(page, login) {
  await page.getByRole('button', { name: 'Sign in' }).click();
  await page.getByLabel('Another test login').fill(login);
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Sign out' }).waitFor();
}

export async function waitUntilLoaded(page) {
  await page.getByRole('progressbar').first().waitFor({ state: 'detached' });
}

export async function openSection(page, name) {
  await page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }).click();
  await page.getByRole('heading', { level: 1, name }).waitFor();
  await waitUntilLoaded(page);
}

/**
 * Presses the button `name` inside `scope`, fills its dialog's `fields` by label, and confirms.
 *
 * @param {import('playwright-core').Page | import('playwright-core').Locator} scope
 */
export async function submitAction(scope, name, fields = {}) {
  await scope.getByRole('button', { name, exact: true }).click();
  const dialog = scope.getByRole('dialog');
  for (const [label, value] of Object.entries(fields)) await dialog.getByLabel(label).fill(value);
  await dialog.locator('[type=submit]').click();
}
