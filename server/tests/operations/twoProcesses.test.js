import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { uploadTestPhoto } from '@curbloop/dev/fixtures/listings.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { afterAll, describe, it } from 'vitest';
import {
  recordWorkerHeartbeat,
  recoverAbandonedJobs,
  WORKER_TIMEOUT_MS,
} from '../../services/jobQueue.js';
import { getPointsBalance, postReport, runConcurrently } from '../support/fixtures.js';
import { createUserAt, getInbox } from '../support/notifications.js';
import {
  listUnfinishedJobs,
  lockTable,
  startBlockedJobs,
  TEST_TASK,
} from '../support/operations/locks.js';
import { sendAsUser, startServerProcess } from '../support/operations/serverProcess.js';
import { signOut } from '../support/signIn.js';
import { connectSocket, waitForChange } from '../support/sockets.js';
import { createTestUser, drainJobs, startTestServer } from '../support/testServer.js';

const firstServer = await startTestServer();
const secondServer = await startServerProcess();
afterAll(() => secondServer.kill());
const servers = [firstServer, secondServer];
const { context } = firstServer;

/** Heartbeats and locks are on the database's clock, which a test cannot advance. */
async function ageHeartbeatsAndLocks() {
  const age = `interval '${WORKER_TIMEOUT_MS} milliseconds'`;
  await context.db.execute(
    `UPDATE job_workers SET heartbeat_at = heartbeat_at - ${age};
     UPDATE graphile_worker._private_jobs SET locked_at = locked_at - ${age}
     WHERE locked_at IS NOT NULL`,
  );
}

/** A job in a named queue, as a worker with `workerId` leaves it while running it. */
async function insertLockedJob(workerId) {
  await context.db.runTransaction(async (db) => {
    const job = await db.queryRow(
      'SELECT * FROM graphile_worker.add_job($1, $2, queue_name => $3)',
      [TEST_TASK, { photoId: randomUUID() }, randomUUID()],
    );
    const lock = 'SET locked_at = now(), locked_by = $1 WHERE id = $2';
    await db.execute(`UPDATE graphile_worker._private_jobs ${lock}`, [workerId, job.id]);
    await db.execute(`UPDATE graphile_worker._private_job_queues ${lock}`, [
      workerId,
      job.jobQueueId,
    ]);
  });
}

describe('sockets', () => {
  it('sends a change to a phone that is connected to the other process', async () => {
    const user = await createTestUser();
    const change = waitForChange(await connectSocket(user, secondServer.url), 'me');

    await user.patch('/me', { displayName: 'New Name' });

    assert.equal((await change).id, user.id);
  });

  it('pushes a nearby report to phones on both processes', async () => {
    const user = await createUserAt();
    await user.put('/me/push-token', { pushToken: 'token' });
    const sockets = await Promise.all(servers.map(({ url }) => connectSocket(user, url)));
    const pushes = Promise.all(sockets.map((socket) => once(socket, 'push')));

    await postReport(await createTestUser(), user.position);

    const [{ id }] = (await getInbox(user)).items;
    assert.deepEqual(
      (await pushes).map(([push]) => push.id),
      [id, id],
    );
  });
});

describe('sign-out', () => {
  it('disconnects a socket on the other process', async () => {
    const user = await createTestUser();
    const socket = await connectSocket(user, secondServer.url);
    const disconnection = once(socket, 'disconnect');

    await signOut(user.getSession());

    assert.equal((await disconnection)[0], 'io server disconnect');
  });

  it('makes the other process refuse the access token', async () => {
    const user = await createTestUser();

    await signOut(user.getSession());

    assert.equal((await sendAsUser(secondServer, user, 'GET', '/me')).status, 401);
  });
});

describe('Idempotency-Key', () => {
  const keyHeader = { 'idempotency-key': 'key-1' };

  it('applies concurrent repeats to both processes once', async () => {
    const user = await createTestUser();
    const request = { body: { ...createUniquePosition(), type: 'empty' }, headers: keyHeader };

    await runConcurrently(10, (index) =>
      sendAsUser(servers[index % 2], user, 'POST', '/reports', request),
    );

    assert.equal(await getPointsBalance(user), 5);
  });

  it('gives one answer to an upload that both processes are running', async () => {
    const user = await createTestUser();
    const lock = await lockTable('idempotency_records');
    const uploads = servers.map((server) =>
      uploadTestPhoto({
        post: (path, body, headers) =>
          sendAsUser(server, user, 'POST', path, { body, headers: { ...headers, ...keyHeader } }),
      }),
    );
    await lock.waitForBlockedStatements(2);

    await lock.release();

    assert.equal(await uploads[0], await uploads[1]);
  });
});

describe('jobs', () => {
  it('shares one queue between the processes', async () => {
    await startBlockedJobs();

    const workerIds = (await listUnfinishedJobs()).map((job) => job.lockedBy);

    assert.equal(new Set(workerIds).size, 2);
  });

  it('runs the jobs of a killed process again', async () => {
    const lock = await startBlockedJobs();
    await secondServer.kill();

    await ageHeartbeatsAndLocks();
    await lock.release();
    await drainJobs();

    assert.deepEqual(await listUnfinishedJobs(), []);
  });

  it("frees a dead worker's named queue", async () => {
    await insertLockedJob('dead-worker');
    await ageHeartbeatsAndLocks();

    await recoverAbandonedJobs(context);
    await drainJobs();

    assert.deepEqual(await listUnfinishedJobs(), []);
  });

  it('leaves a long job with a worker that still sends heartbeats', async () => {
    await insertLockedJob('live-worker');
    await recordWorkerHeartbeat(context, 'live-worker');
    await context.db.execute(
      `UPDATE graphile_worker._private_jobs SET locked_at = now() - interval '1 hour'
       WHERE locked_by = 'live-worker'`,
    );

    await recoverAbandonedJobs(context);

    assert.deepEqual(await listUnfinishedJobs(), [{ lockedBy: 'live-worker' }]);
  });
});
