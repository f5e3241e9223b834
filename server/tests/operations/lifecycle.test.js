import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { connect } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { sendRequest } from '@curbloop/dev/apiClient.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { startDevServer } from '@curbloop/dev/server/devServer.js';
import { DAY_MS } from '@curbloop/domain/time.js';
import { describe, it, onTestFinished } from 'vitest';
import { JOB_CONCURRENCY } from '../../jobs/worker.js';
import { startDatabaseProxy } from '../support/operations/databaseProxy.js';
import { lockTable, startBlockedJobs, TEST_TASK } from '../support/operations/locks.js';
import {
  sendAsUser,
  spawnServerProcess,
  startServerProcess,
} from '../support/operations/serverProcess.js';
import { advanceClock, createTestUser, startTestServer } from '../support/testServer.js';

const COMPLETED_JOB_PATTERN = new RegExp(`Completed task .*${TEST_TASK}`, 'g');

const { context } = await startTestServer();

async function startServerForTest(settings) {
  const server = await startServerProcess(settings);
  onTestFinished(() => server.kill());
  return server;
}

async function startShutdown(server) {
  server.sendSignal('SIGTERM');
  await server.waitForOutput('shutting down');
}

async function startBlockedRequest(server) {
  const lock = await lockTable('reports');
  const response = sendAsUser(server, await createTestUser(), 'POST', '/reports', {
    body: { ...createUniquePosition(), type: 'empty' },
  });
  await lock.waitForBlockedStatements(1);
  return { lock, response };
}

/** Sends a request without its final empty line, and waits until the server has read it. */
async function sendPartialRequest(server) {
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  await once(socket, 'connect');
  socket.write('GET /health HTTP/1.1\r\nHost: localhost\r\n');
  await sendRequest(server.url, 'GET', '/health');
  return socket;
}

/** A WebSocket that, like a phone without a signal, does not answer a close frame. */
async function openUnresponsiveSocket(server) {
  const headers = {
    connection: 'Upgrade',
    upgrade: 'websocket',
    'sec-websocket-version': 13,
    'sec-websocket-key': Buffer.alloc(16).toString('base64'),
  };
  const upgrade = request(`${server.url}/socket.io/?EIO=4&transport=websocket`, { headers }).end();
  const [, socket] = await once(upgrade, 'upgrade');
  onTestFinished(() => socket.destroy());
}

describe('startup', () => {
  it('reports an unreachable database in one line', async () => {
    const proxy = await startDatabaseProxy(context.config.databaseUrl);
    proxy.refuseConnections();
    const { host } = new URL(proxy.url);

    const server = spawnServerProcess({ DATABASE_URL: proxy.url });

    assert.equal(await server.waitForExitCode(), 1);
    assert.equal(
      server.getOutput(),
      `DATABASE_URL: cannot connect to PostgreSQL at ${host} (connect ECONNREFUSED ${host})\n`,
    );
  });

  it("restores the dev clock's offset", async () => {
    await advanceClock(DAY_MS);
    onTestFinished(() => advanceClock(-DAY_MS));
    const timeBeforeStartup = context.clock.now();

    const server = await startDevServer({
      PORT: '0',
      LOG_LEVEL: 'error',
      DATABASE_URL: context.config.databaseUrl,
      DATA_DIRECTORY: context.config.dataDirectory,
    });
    onTestFinished(() => server.close());

    const restoredTime = server.context.clock.now();
    assert.ok(restoredTime >= timeBeforeStartup && restoredTime <= context.clock.now());
  });
});

describe('SIGTERM', () => {
  it('answers a running request', async () => {
    const server = await startServerForTest();
    const { lock, response } = await startBlockedRequest(server);

    await startShutdown(server);
    await lock.release();

    assert.equal((await response).status, 201);
    assert.equal(await server.waitForExitCode(), 0);
  });

  it('finishes the running jobs', async () => {
    const server = await startServerForTest({ LOG_LEVEL: 'debug' });
    const lock = await startBlockedJobs();

    await startShutdown(server);
    await lock.release();

    assert.equal(await server.waitForExitCode(), 0);
    assert.equal(server.getOutput().match(COMPLETED_JOB_PATTERN)?.length, JOB_CONCURRENCY);
  });

  it('tells a proxy not to reuse its connection', async () => {
    const server = await startServerForTest();
    const socket = await sendPartialRequest(server);

    await startShutdown(server);
    socket.write('\r\n');

    assert.match(await readText(socket), /^HTTP\/1.1 200 .*Connection: close/s);
  });

  it('waits for neither an idle connection nor an unresponsive phone', async () => {
    const server = await startServerForTest({ SHUTDOWN_TIMEOUT_MS: 20_000 });
    await sendRequest(server.url, 'GET', '/health');
    await openUnresponsiveSocket(server);

    await startShutdown(server);

    assert.equal(await server.waitForExitCode(), 0);
  });

  it('abandons a request at SHUTDOWN_TIMEOUT_MS and exits with 1', async () => {
    const server = await startServerForTest({ SHUTDOWN_TIMEOUT_MS: 1 });
    const { response } = await startBlockedRequest(server);

    server.sendSignal('SIGTERM');

    await assert.rejects(response);
    assert.equal(await server.waitForExitCode(), 1);
  });
});
