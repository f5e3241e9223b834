import assert from 'node:assert/strict';
import { it } from 'node:test';
import { createApiUser } from '@curbloop/dev/apiClient.js';
import { ACCESS_TOKEN_LIFETIME_MS } from '@curbloop/domain/accounts.js';
import { openAdminSite, openSection, signInAs } from './support/adminSite.js';
import { startAdminTest } from './support/adminTest.js';
import { launchBrowser } from './support/browser.js';
import { postDevRoute } from './support/staffQueues.js';

const { server, browser, siteUrl, admin } = await startAdminTest();

async function openSignedIn(login, path = '') {
  const page = await openAdminSite(browser, `${siteUrl}${path}`);
  await signInAs(page, login);
  return page;
}

it('returns an admin to the page that they asked for', async () => {
  const page = await openSignedIn(admin.login, '/users?query=Demo');

  assert.equal(page.url(), `${siteUrl}/users?query=Demo`);
});

it('signs in over plain HTTP on a host that is not a secure context', async (testContext) => {
  const lanBrowser = await launchBrowser({
    args: ['--host-resolver-rules=MAP staff.test 127.0.0.1', '--no-proxy-server'],
  });
  testContext.after(() => lanBrowser.close());
  const page = await openAdminSite(lanBrowser, siteUrl.replace('127.0.0.1', 'staff.test'));

  await signInAs(page, admin.login);

  assert.equal(await page.getByRole('heading', { level: 1 }).innerText(), 'Overview');
});

it('tells a user who is not an admin that the site is for staff', async () => {
  const page = await openSignedIn('driver');

  assert.ok(await page.getByText("that account doesn't have staff access").isVisible());
});

it('refuses a callback that this tab did not start', async () => {
  const page = await openAdminSite(browser, `${siteUrl}/sign-in?code=old&state=old`);

  assert.match(await page.getByRole('alert').innerText(), /Sign-in didn't finish/);
});

it('stays signed in after the access token expires', async () => {
  const page = await openSignedIn(admin.login);
  await postDevRoute(server, '/clock', { advanceMs: ACCESS_TOKEN_LIFETIME_MS });

  await openSection(page, 'Disputes');

  assert.ok(await page.getByText('Nothing to review').isVisible());
});

it('returns to the sign-in page once the session is revoked', async () => {
  const otherAdmin = await createApiUser(server.url, { login: 'other-admin', role: 'admin' });
  const page = await openSignedIn(otherAdmin.login);
  await otherAdmin.delete('/me');

  await page.reload();

  assert.equal(await page.getByRole('button').innerText(), 'Sign in');
});

it('ends the session on the server at sign-out', async () => {
  const page = await openSignedIn('signing-out');
  const response = page.waitForResponse('**/auth/session');

  await page.getByRole('button', { name: 'Sign out' }).click();

  await response;
  const sessions = await server.context.db.queryRows(
    `SELECT FROM sessions JOIN users ON users.id = user_id WHERE auth_subject LIKE '%signing-out'`,
  );
  assert.deepEqual(sessions, []);
});
