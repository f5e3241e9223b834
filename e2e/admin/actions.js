import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import { addPartner, postParkingInfo } from '@curbloop/dev/fixtures/community.js';
import { submitListing } from '@curbloop/dev/fixtures/listings.js';
import { findOpenCase, postFlag } from '@curbloop/dev/fixtures/moderation.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { submitAction } from '../support/adminSite.js';
import { postDevRoute } from '../support/staffQueues.js';
import { admin, createUser, openPath, page, seededUsers, server } from './site.js';

/** Resolves to the text of the toast that confirms the action. */
async function completeAction(scope, name, fields) {
  await submitAction(scope, name, fields);
  return page.getByRole('status').getByRole('paragraph').innerText();
}

async function openNewListing() {
  const host = await createUser();
  const listing = await submitListing(host, createUniquePosition());
  await openPath(`/verification/${listing.id}`);
  return { host, listingPath: `/listings/${listing.id}` };
}

async function openHiddenParkingInfo() {
  const author = await createUser();
  const item = await postParkingInfo(author, createUniquePosition());
  for (const user of [admin, seededUsers.host, seededUsers.driver]) {
    await postFlag(user, 'parking_info', item);
  }
  await openPath(`/flags/${(await findOpenCase(admin, item)).id}`);
  return { author, item };
}

async function openNewPartnerRow() {
  const { name } = await addPartner(admin, { name: randomUUID(), codes: [] });
  await openPath('/partners');
  return page.getByRole('row', { name });
}

describe('verification', () => {
  it('acceptance check 8: publishes the listing and gives its host 30 points', async () => {
    const { host, listingPath } = await openNewListing();

    await completeAction(page, 'Verify');

    assert.equal((await seededUsers.driver.get(listingPath)).body.status, 'verified');
    assert.equal((await host.get('/me')).body.points, 30);
  });

  it('gives the host the reason for a rejection', async () => {
    const { host, listingPath } = await openNewListing();

    await completeAction(page, 'Reject', { Reason: 'The photo is too dark.' });

    assert.equal((await host.get(listingPath)).body.rejectionReason, 'The photo is too dark.');
  });

  it('refuses a listing that changed after it was shown', async () => {
    const { host, listingPath } = await openNewListing();
    await host.patch(listingPath, { title: 'Changed title' });

    await submitAction(page, 'Verify');

    assert.match(await page.getByRole('alert').innerText(), /The host changed this listing/);
  });

  it('warns of a nearby listing, on a map of the imported streets', async () => {
    await openPath('/verification');

    await page.locator('.street-label').getByText('Main Street').waitFor();

    assert.ok(await page.getByText('Possible duplicate: 1 other listing within 50 m.').isVisible());
  });
});

describe('flagged content', () => {
  it('restores a hidden item', async () => {
    const { author, item } = await openHiddenParkingInfo();

    await completeAction(page, 'Restore');

    assert.equal((await author.get(`/parking-info/${item.id}`)).body.hidden, false);
  });

  it('removes an item and takes back its points', async () => {
    const { author } = await openHiddenParkingInfo();

    await completeAction(page, 'Remove');

    assert.equal((await author.get('/me')).body.points, 0);
  });

  it('suspends the author', async () => {
    const { author } = await openHiddenParkingInfo();

    await completeAction(page, 'Suspend', { Reason: 'Repeated abuse' });

    assert.equal((await author.get('/me')).body.isSuspended, true);
  });
});

describe('vouchers', () => {
  it('offers a new partner to users', async () => {
    await openPath('/partners');

    await completeAction(page, 'Add partner', {
      Name: 'Station Garage',
      'What a voucher gives': '1 hour free',
      'Cost in points': '80',
    });

    const { items } = (await seededUsers.driver.get('/partners')).body;
    assert.equal(items.find(({ name }) => name === 'Station Garage').pointsCost, 80);
  });

  it('skips blank lines, spaces and duplicates in pasted codes', async () => {
    const row = await openNewPartnerRow();

    const toastText = await completeAction(row, 'Add codes', {
      'Voucher codes': ' A-1 \n\nB-2\na-1\n',
    });

    assert.equal(toastText, '2 codes added, 1 duplicate skipped');
  });

  it('names a pasted line that holds two codes', async () => {
    await submitAction(await openNewPartnerRow(), 'Add codes', {
      'Voucher codes': 'A-1\nB-2, C-3',
    });

    assert.match(await page.getByRole('alert').innerText(), /line 2 must hold one code/);
  });
});

describe('disputes and payments', () => {
  it('cancels the booking of an approved dispute', async () => {
    const [{ bookingId }] = (await admin.get('/moderation/disputes')).body.items;
    await openPath('/disputes');

    await completeAction(page, 'Refund driver');

    assert.equal((await seededUsers.driver.get(`/bookings/${bookingId}`)).body.status, 'cancelled');
  });

  it('sends a failing refund on retry', async () => {
    await postDevRoute(server, '/payments/faults', { fault: 'none' });
    await openPath('/payments');

    await completeAction(page, 'Retry now');

    await postDevRoute(server, '/clock', { advanceMs: 0 });
    assert.deepEqual((await admin.get('/moderation/payments?state=failing')).body.items, []);
  });

  it('pays a held payout once it is approved', async () => {
    await openPath('/payments');

    await completeAction(page, 'Approve');

    await postDevRoute(server, '/clock', { advanceMs: 0 });
    assert.equal((await seededUsers.host.get('/host/earnings')).body.paidCents, 12_000);
  });
});
