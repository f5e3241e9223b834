import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import axe from 'axe-core';
import { openSection, SECTION_NAMES, submitAction } from '../support/adminSite.js';
import {
  admin,
  createUser,
  MARKUP,
  openOtherPage,
  openPath,
  page,
  seededUsers,
  server,
  siteUrl,
} from './site.js';

async function listAxeViolations(checkedPage) {
  if (!(await checkedPage.evaluate(() => 'axe' in window))) await checkedPage.evaluate(axe.source);
  return checkedPage.evaluate(async () => {
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ target }) => target)}`);
  });
}

describe('markup that users typed', () => {
  async function assertShownAsText(text) {
    await page.locator('section').getByText(text).first().waitFor();
    assert.equal(await page.locator('.typed').count(), 0);
  }

  for (const [description, sectionName, text] of [
    ['a name', 'Users', MARKUP.name],
    ['Parking Info', 'Flagged content', MARKUP.note],
    ["a listing's title", 'Verification', MARKUP.title],
    ["a dispute's note", 'Disputes', MARKUP.note],
    ['a staff note', 'Audit log', MARKUP.note],
  ]) {
    it(`shows as text in ${description}`, async () => {
      await openSection(page, sectionName);

      await assertShownAsText(text);
    });
  }

  it("shows as text in an offer's note", async () => {
    await openSection(page, 'Flagged content');

    await page.getByRole('link', { name: 'Switch Offer' }).click();

    await page.getByRole('heading', { name: 'Switch Offer' }).waitFor();
    await assertShownAsText(MARKUP.note);
  });

  it('shows as text in a map popup', async () => {
    await openSection(page, 'Live map');

    await page.getByRole('button', { name: MARKUP.title }).click();

    assert.equal(await page.locator('.leaflet-popup strong').innerText(), MARKUP.title);
  });
});

describe('axe-core', () => {
  for (const name of SECTION_NAMES) {
    it(`finds no violation on ${name}`, async () => {
      await openSection(page, name);

      assert.deepEqual(await listAxeViolations(page), []);
    });
  }

  it("finds no violation on a user's page", async () => {
    await openPath(`/users/${seededUsers.offender.id}`);

    assert.deepEqual(await listAxeViolations(page), []);
  });

  it('finds no violation in a form with errors', async () => {
    await openPath('/partners');
    await submitAction(page, 'Add partner');
    await page.getByText('Enter a whole number.').waitFor();

    assert.deepEqual(await listAxeViolations(page), []);
  });

  it('finds no violation on the not-found page', async () => {
    await openPath('/missing');
    await page.getByRole('heading', { name: 'Page not found' }).waitFor();

    assert.deepEqual(await listAxeViolations(page), []);
  });

  it('finds no violation on the sign-in page', async (testContext) => {
    const visitorPage = await openOtherPage(testContext, siteUrl);
    await visitorPage.getByRole('button', { name: 'Sign in' }).waitFor();

    assert.deepEqual(await listAxeViolations(visitorPage), []);
  });

  it('finds no violation on the page for a user who is not an admin', async (testContext) => {
    const userPage = await openOtherPage(testContext, siteUrl, await createUser());
    await userPage.getByText("that account doesn't have staff access").waitFor();

    assert.deepEqual(await listAxeViolations(userPage), []);
  });
});

describe('live map', () => {
  it('shows a new report without a reload', async () => {
    await openSection(page, 'Live map');
    await page.getByRole('button', { name: 'Reports · 1' }).waitFor();

    await admin.post('/reports', { ...server.context.config.mapCenter, type: 'busy' });

    await page.getByRole('button', { name: 'Reports · 2' }).waitFor();
    assert.ok(await page.getByRole('button', { name: 'Busy report' }).isVisible());
  });
});
