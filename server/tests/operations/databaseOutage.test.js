import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { it } from 'node:test';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { routes } from '../../routes/index.js';
import { startDatabaseProxy } from '../support/operations/databaseProxy.js';
import { listUnfinishedJobs, lockTable, startBlockedJobs } from '../support/operations/locks.js';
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

for (const [description, faultName] of [
  ['refuses connections', 'refuseConnections'],
  ['is silent', 'dropTraffic'],
]) {
  it(`survives a database that ${description}`, async (testContext) => {
    const proxy = await startDatabaseProxy(context.config.databaseUrl);
    const server = await startServerProcess({ DATABASE_URL: proxy.url, DATABASE_TIMEOUT_MS: 3000 });
    testContext.after(() => server.kill());
    const user = await createTestUser();
    const disconnection = once(await connectSocket(testContext, user, server.url), 'disconnect');

    // The outage interrupts a write and a full set of jobs.
    await finishAbandonedJobs();
    const jobLock = await startBlockedJobs(testContext);
    const reportLock = await lockTable(testContext, 'reports');
    const interruptedWrite = sendAsUser(server, user, 'POST', '/reports', {
      body: { ...createUniquePosition(), type: 'empty' },
      headers: { 'idempotency-key': 'key-1' },
    });
    await reportLock.waitForBlockedStatements(1);
    proxy[faultName]();
    await Promise.all([jobLock.release(), reportLock.release()]);
    const routesWithout503 = listRoutesWithout503(server, user);
    const metrics = scrapeMetrics(server);

    await testContext.test('answers the interrupted write with 503 and Retry-After', async () => {
      const { status, headers } = await interruptedWrite;

      assert.deepEqual([status, headers['retry-after']], [503, '2']);
    });

    await testContext.test('answers 503 on every route that needs the database', async () => {
      assert.deepEqual(await routesWithout503, []);
    });

    await testContext.test('reports the outage in its metrics', async () => {
      assert.match(await metrics, /^curbloop_database_up 0$/m);
    });

    await server.waitForOutput('Failed to fail jobs');
    await proxy.restoreService();
    await waitUntil(async () => (await sendAsUser(server, user, 'GET', '/health')).status === 200);

    await testContext.test("frees the interrupted write's locks and keeps none of it", async () => {
      const { body } = await user.patch('/me', { tutorialDone: true });

      assert.equal(body.points, 0);
    });

    await testContext.test(
      'makes phones reconnect, because they may have missed events',
      async () => {
        assert.equal((await disconnection)[0], 'transport close');
      },
    );

    await testContext.test('relays events from another process again', async () => {
      const change = waitForChange(await connectSocket(testContext, user, server.url), 'me');

      await user.patch('/me', { displayName: 'New Name' });

      assert.equal((await change).id, user.id);
    });

    await testContext.test('runs jobs again', async () => {
      await finishAbandonedJobs();

      await startBlockedJobs(testContext);

      assert.equal(new Set((await listUnfinishedJobs()).map((job) => job.lockedBy)).size, 2);
    });
  });
}
