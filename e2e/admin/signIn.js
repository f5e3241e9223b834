import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { ACCESS_TOKEN_LIFETIME_MS } from '@curbloop/domain/accounts.js';
import { signInAs } from '../support/adminSite.js';
import { postDevRoute } from '../support/staffQueues.js';
import {
  admin,
  createUser,
  LAN_HOSTNAME,
  openOtherPage,
  openPath,
  page,
  server,
  siteUrl,
} from './site.js';

describe('sign-in', () => {
  it('returns an admin to the page that they asked for, outside a secure context', async (testContext) => {
    const pageUrl = `${siteUrl.replace('127.0.0.1', LAN_HOSTNAME)}/users?query=Demo`;
    const adminPage = await openOtherPage(testContext, pageUrl);

    await signInAs(adminPage, admin.login);

    assert.equal(adminPage.url(), pageUrl);
  });

  it('shows a user who is not an admin the id that grant-admin takes', async (testContext) => {
    const user = await createUser({ login: 'new-colleague' });

    const userPage = await openOtherPage(testContext, siteUrl, user);

    assert.equal(await userPage.getByRole('code').innerText(), 'test-login:new-colleague');
  });

  it('refuses a callback that this tab did not start', async () => {
    await page.goto(`${siteUrl}/sign-in?code=old&state=old`);

    assert.match(await page.getByRole('alert').innerText(), /Sign-in didn't finish/);
  });

  it('lasts after the access token expires', async () => {
    await postDevRoute(server, '/clock', { advanceMs: ACCESS_TOKEN_LIFETIME_MS });

    await openPath('/users');

    assert.ok(await page.getByRole('table').isVisible());
  });

  it('ends once the session is revoked', async (testContext) => {
    const otherAdmin = await createUser({ role: 'admin' });
    await otherAdmin.delete('/me');

    const adminPage = await openOtherPage(testContext, siteUrl, otherAdmin);

    assert.equal(await adminPage.getByRole('button').innerText(), 'Sign in');
  });

  it('ends on the server at sign-out', async (testContext) => {
    const user = await createUser();
    const userPage = await openOtherPage(testContext, siteUrl, user);
    const response = userPage.waitForResponse('**/auth/session');

    await userPage.getByRole('button', { name: 'Sign out' }).click();

    await response;
    assert.equal((await user.get('/me')).status, 401);
  });
});
