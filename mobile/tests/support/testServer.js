import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createApiUser, requireSuccess, sendRequest } from '@curbloop/dev/apiClient.js';

/** Has `url` and `mapCenter` once the file's tests run. */
export const testServer = {};

let serverProcess;

async function sendCommand(name, options) {
  serverProcess ??= fork(path.join(__dirname, 'serverProcess.mjs'));
  serverProcess.send({ name, options });
  const [{ result }] = await once(serverProcess, 'message');
  return result;
}

/**
 * Runs the real server on a scratch database for this file. Call it once, at the top level.
 *
 * @param {{ settings?: object, hasDemoTown?: boolean, pinCount?: number }} [options]
 */
export function startTestServer(options = {}) {
  beforeAll(async () => {
    Object.assign(testServer, await sendCommand('startServer', options));
  });
  afterAll(() => sendCommand('stopServer'));
}

export async function stopServerProcess() {
  if (!serverProcess) return;
  serverProcess.disconnect();
  await once(serverProcess, 'exit');
}

/** A user who has done the tutorial, with an API client for arranging and checking state. */
export function createTestUser(testLogin) {
  return createApiUser(testServer.url, { login: randomUUID(), tutorialDone: true, ...testLogin });
}

/** Moves the server's clock. The app adopts it with its next response. */
export async function advanceClock(advanceMs) {
  await requireSuccess(sendRequest(testServer.url, 'POST', '/dev/clock', { body: { advanceMs } }));
}
