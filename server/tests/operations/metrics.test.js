import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { sendRequest } from '@curbloop/dev/apiClient.js';
import { afterAll, describe, it } from 'vitest';
import { enqueueJob } from '../../services/jobQueue.js';
import { postReport } from '../support/fixtures.js';
import { startBlockedJobs, TEST_TASK } from '../support/operations/locks.js';
import {
  scrapeMetrics,
  sendAsUser,
  startServerProcess,
} from '../support/operations/serverProcess.js';
import { connectSocket } from '../support/sockets.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

const { context } = await startTestServer();
const server = await startServerProcess();
afterAll(() => server.kill());

async function getMetricValue(series) {
  const lines = (await scrapeMetrics(server)).split('\n');
  return Number(lines.find((line) => line.startsWith(`${series} `))?.slice(series.length));
}

describe('metrics', () => {
  it('are not served on the public port', async () => {
    assert.equal((await sendRequest(server.url, 'GET', '/metrics')).status, 404);
  });

  it('time a request under its route pattern', async () => {
    const user = await createTestUser();
    const report = await postReport(user);

    await sendAsUser(server, user, 'GET', `/reports/${report.id}`);

    const labels = 'method="GET",route="/reports/:id",status="200"';
    assert.equal(
      await getMetricValue(`curbloop_http_request_duration_seconds_count{${labels}}`),
      1,
    );
  });

  it('time the map read', async () => {
    await sendAsUser(server, await createTestUser(), 'GET', '/map?bbox=-83.01,39.95,-83,39.96');

    const labels = 'method="GET",route="/map",status="200"';
    assert.equal(
      await getMetricValue(`curbloop_http_request_duration_seconds_count{${labels}}`),
      1,
    );
  });

  it('make no series for an unknown path', async () => {
    await sendRequest(server.url, 'GET', '/unknown-path');

    assert.doesNotMatch(await scrapeMetrics(server), /unknown-path/);
  });

  it('count the connected sockets', async () => {
    await connectSocket(await createTestUser(), server.url);

    assert.equal(await getMetricValue('curbloop_sockets'), 1);
  });

  it('count the connections that are in use', async () => {
    await startBlockedJobs();

    assert.ok((await getMetricValue('curbloop_pool_connections{state="busy"}')) >= 4);
  });

  it('count the jobs that wait for a worker', async () => {
    await startBlockedJobs();

    await enqueueJob(context, TEST_TASK, { photoId: randomUUID() });

    assert.equal(await getMetricValue(`curbloop_jobs{task="${TEST_TASK}",state="due"}`), 1);
  });
});
