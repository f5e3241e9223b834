import assert from 'node:assert/strict';
import { once } from 'node:events';
import { blockAuthor, getOffer } from '@curbloop/dev/fixtures/offers.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { offsetPosition } from '@curbloop/domain/map/geometry.js';
import { describe, it } from 'vitest';
import { fanOutNotification } from '../../services/notifications/fanOut.js';
import { postReport, runConcurrently } from '../support/fixtures.js';
import {
  createUserAt,
  getInbox,
  listNotifiedRefIds,
  setEnabledTypes,
} from '../support/notifications.js';
import { createOpenOffer } from '../support/offers.js';
import { connectSocket, waitForChange } from '../support/sockets.js';
import { createTestUser, drainJobs, startTestServer } from '../support/testServer.js';

const { context } = await startTestServer();

async function postReportAt(position, fields) {
  return postReport(await createTestUser(), { ...position, ...fields });
}

async function blockUser(blocker, blocked) {
  const report = await postReport(blocked);
  await blockAuthor(blocker, 'report', report);
}

describe('report recipients', () => {
  for (const bearingDegrees of [0, 45, 90, 180, 270]) {
    it(`include a user 990 m away at bearing ${bearingDegrees}`, async () => {
      const user = await createUserAt();

      const report = await postReportAt(offsetPosition(user.position, 990, bearingDegrees));

      assert.deepEqual(await listNotifiedRefIds(user), [report.id]);
    });

    it(`exclude a user 1,010 m away at bearing ${bearingDegrees}`, async () => {
      const user = await createUserAt();

      await postReportAt(offsetPosition(user.position, 1010, bearingDegrees));

      assert.deepEqual(await listNotifiedRefIds(user), []);
    });
  }

  for (const [name, savedPosition, reportPosition] of [
    ['across the antimeridian', { lat: -16.8, lng: 179.996 }, { lat: -16.8, lng: -179.996 }],
    ['at a high latitude', { lat: 78.22, lng: 15.6 }, { lat: 78.22, lng: 15.643 }],
    ['across the pole', { lat: 89.997, lng: 10 }, { lat: 89.997, lng: -170 }],
  ]) {
    it(`include a user in range ${name}`, async () => {
      const user = await createUserAt(savedPosition);

      const report = await postReportAt(reportPosition);

      assert.deepEqual(await listNotifiedRefIds(user), [report.id]);
    });
  }

  it('include every user in range', async () => {
    const position = createUniquePosition();
    const users = await runConcurrently(3, () => createUserAt(position));

    const { id } = await postReportAt(position, { type: 'full' });

    assert.deepEqual(await Promise.all(users.map(listNotifiedRefIds)), [[id], [id], [id]]);
  });

  it('exclude the author', async () => {
    const author = await createUserAt();

    await postReport(author, author.position);

    assert.deepEqual(await listNotifiedRefIds(author), []);
  });

  it('exclude a user who turned reports off', async () => {
    const user = await createUserAt();
    await setEnabledTypes(user, { report: false });

    await postReportAt(user.position);

    assert.deepEqual(await listNotifiedRefIds(user), []);
  });

  it('exclude a user who came into range afterwards', async () => {
    const { position } = await createUserAt();
    await postReportAt(position);
    await drainJobs();

    const lateUser = await createUserAt(position);

    assert.deepEqual(await listNotifiedRefIds(lateUser), []);
  });

  it('are notified once when the job runs twice', async () => {
    const user = await createUserAt();
    const author = await createTestUser();
    const report = await postReport(author, user.position);

    await fanOutNotification(context, { type: 'report', authorId: author.id, pinId: report.id });

    assert.deepEqual(await listNotifiedRefIds(user), [report.id]);
  });
});

describe('offer recipients', () => {
  /** The approximate position is random, so the job runs again once the user is placed by it. */
  async function countNotificationsAt(distanceMeters) {
    const { offer, leaver } = await createOpenOffer();
    const publicOffer = await getOffer(await createTestUser(), offer);
    const user = await createUserAt(offsetPosition(publicOffer, distanceMeters, 45));
    await fanOutNotification(context, { type: 'offer', authorId: leaver.id, pinId: offer.id });
    return (await getInbox(user)).items.length;
  }

  it('include a user 1,990 m from the approximate position', async () => {
    assert.equal(await countNotificationsAt(1990), 1);
  });

  it('exclude a user 2,010 m from the approximate position', async () => {
    assert.equal(await countNotificationsAt(2010), 0);
  });

  it('receive the approximate position', async () => {
    const user = await createUserAt();

    const { offer } = await createOpenOffer(user.position);

    const { lat, lng } = await getOffer(user, offer);
    assert.deepEqual((await getInbox(user)).items[0].position, { lat, lng });
  });

  it('exclude the leaver', async () => {
    const leaver = await createUserAt();

    await createOpenOffer({ leaver, ...leaver.position });

    assert.deepEqual(await listNotifiedRefIds(leaver), []);
  });

  it('exclude a user who blocked the leaver', async () => {
    const [user, leaver] = [await createUserAt(), await createTestUser()];
    await blockUser(user, leaver);

    await createOpenOffer({ leaver, ...user.position });

    assert.deepEqual(await listNotifiedRefIds(user), []);
  });

  it('exclude a user whom the leaver blocked', async () => {
    const [user, leaver] = [await createUserAt(), await createTestUser()];
    await blockUser(leaver, user);

    await createOpenOffer({ leaver, ...user.position });

    assert.deepEqual(await listNotifiedRefIds(user), []);
  });
});

describe('push event', () => {
  it("carries only the notification's id", async () => {
    const user = await createUserAt();
    const pendingPush = once(await connectSocket(user), 'push');

    await postReportAt(user.position);

    assert.deepEqual(await pendingPush, [{ id: (await getInbox(user)).items[0].id }]);
  });

  it('does not reach a user out of range', async () => {
    const [recipient, distantUser] = [await createUserAt(), await createUserAt()];
    const socket = await connectSocket(distantUser);
    const events = [];
    socket.on('push', (event) => events.push(event));

    await postReportAt(recipient.position);
    await drainJobs();

    // Events arrive in order, so a push would precede this change.
    await Promise.all([
      waitForChange(socket, 'me'),
      distantUser.patch('/me', { tutorialDone: true }),
    ]);
    assert.deepEqual(events, []);
  });
});
