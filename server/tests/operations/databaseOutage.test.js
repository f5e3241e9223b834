import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { openSocket } from '@curbloop/dev/socketClient.js';
import { afterAll, beforeAll, describe, it } from 'vitest';
import { routes } from '../../routes/index.js';
import { startDatabaseProxy } from '../support/operations/databaseProxy.js';
import {
  beginTransaction,
  fillJobSlots,
  listUnfinishedJobs,
  startBlockedJobs,
} from '../support/operations/locks.js';
import {
  scrapeMetrics,
  sendAsUser,
  startServerProcess,
  waitUntil,
} from '../support/operations/serverProcess.js';
import { connectSocket, waitForChange } from '../support/sockets.js';
import { createTestUser, drainJobs, startTestServer } from '../support/testServer.js';

const { context } = await startTestServer();

/** These need no database, or ask the identity provider or the processor first. */
const EXCLUDED_PATHS = [
  '/config',
  '/host/terms',
  '/openapi.json',
  '/media/:id',
  '/auth/session',
  '/payments/return',
  '/payments/webhook',
];

// A route that loads no user validates its input before it queries. This input suits all of them.
const QUERY = new URLSearchParams({
  bbox: '-83.01,39.95,-83,39.96',
  origin: '39.95,-83.01',
  destination: '39.96,-83',
  position: '39.96,-83',
  query: 'Main Street',
  durationMinutes: 60,
});
const BODY = { refreshToken: 'a'.repeat(43) };

async function listRoutesWithout503(server, user) {
  const databaseRoutes = routes.filter((route) => !EXCLUDED_PATHS.includes(route.path));
  const results = await Promise.all(
    databaseRoutes.map(async ({ method, path }) => {
      const url = `${path.replace(/:\w+/g, randomUUID())}?${QUERY}`;
      const body = method === 'get' ? undefined : BODY;
      const { status } = await sendAsUser(server, user, method.toUpperCase(), url, { body });
      return { method, path, status };
    }),
  );
  return results.filter(({ status }) => status !== 503);
}

/** Does at once what `recoverAbandonedJobs` does after `WORKER_TIMEOUT_MS`. */
async function finishAbandonedJobs() {
  const workerIds = (await listUnfinishedJobs()).map((job) => job.lockedBy);
  await context.db.execute('SELECT graphile_worker.force_unlock_workers($1)', [workerIds]);
  await drainJobs();
}

/** Interrupts a write and a full set of jobs with `startFault`, and returns what the server answers. */
async function runOutage(server, user, startFault) {
  await finishAbandonedJobs();
  const jobLock = await beginTransaction('LOCK photos IN EXCLUSIVE MODE');
  await fillJobSlots(jobLock);
  const reportLock = await beginTransaction('LOCK reports IN EXCLUSIVE MODE');
  const interruptedWrite = sendAsUser(server, user, 'POST', '/reports', {
    body: { ...createUniquePosition(), type: 'empty' },
    headers: { 'idempotency-key': 'key-1' },
  });
  await reportLock.waitForBlockedStatements(1);
  startFault();
  await Promise.all([jobLock.release(), reportLock.release()]);
  const [writeResponse, routesWithout503, metrics] = await Promise.all([
    interruptedWrite,
    listRoutesWithout503(server, user),
    scrapeMetrics(server),
    server.waitForOutput('Failed to fail jobs'),
  ]);
  return { writeResponse, routesWithout503, metrics };
}

for (const [description, faultName] of [
  ['refuses connections', 'refuseConnections'],
  ['is silent', 'dropTraffic'],
]) {
  describe(`a server whose database ${description} for a while`, () => {
    let server, user, disconnection, outageResults;

    beforeAll(async () => {
      const proxy = await startDatabaseProxy(context.config.databaseUrl);
      server = await startServerProcess({ DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: 3000 });
      user = await createTestUser();
      const socket = await openSocket(server.url, user.getSession().accessToken);
      disconnection = once(socket, 'disconnect');
      outageResults = await runOutage(server, user, proxy[faultName]);
      await proxy.restoreService();
      await waitUntil(
        async () => (await sendAsUser(server, user, 'GET', '/health')).status === 200,
      );
    });

    afterAll(() => server.kill());

    it('answers the interrupted write with 503 and Retry-After', () => {
      const { status, headers } = outageResults.writeResponse;

      assert.deepEqual([status, headers['retry-after']], [503, '2']);
    });

    it('answers 503 on every route that needs the database', () => {
      assert.deepEqual(outageResults.routesWithout503, []);
    });

    it('reports the outage in its metrics', () => {
      assert.match(outageResults.metrics, /^curbloop_database_up 0$/m);
    });

    it("frees the interrupted write's locks and keeps none of it", async () => {
      const { body } = await user.patch('/me', { tutorialDone: true });

      assert.equal(body.points, 0);
    });

    it('makes phones reconnect, because they may have missed events', async () => {
      assert.equal((await disconnection)[0], 'transport close');
    });

    it('relays events from another process again', async () => {
      const change = waitForChange(await connectSocket(user, server.url), 'me');

      await user.patch('/me', { displayName: 'New Name' });

      assert.equal((await change).id, user.id);
    });

    it('runs jobs again', async () => {
      await finishAbandonedJobs();

      await startBlockedJobs();

      assert.equal(new Set((await listUnfinishedJobs()).map((job) => job.lockedBy)).size, 2);
    });
  });
}
