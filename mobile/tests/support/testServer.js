import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import { createApiUser, requireSuccess, sendRequest } from '@curbloop/dev/apiClient.js';

/** Has `url` and `mapCenter` once the file's tests run. */
export const testServer = {};

let serverProcess;

function forkServerProcess() {
  const child = fork(path.join(__dirname, 'serverProcess.mjs'));
  // The error rejects a pending `once`, which would otherwise wait for the hook's timeout.
  return child.once('exit', (exitCode) => {
    if (exitCode !== 0) {
      child.emit('error', new Error(`the server process exited with ${exitCode}`));
    }
  });
}

/**
 * Runs the real server on a scratch database for this file. Call it once, at the top level.
 *
 * @param {{ settings?: object, hasDemoTown?: boolean, pinCount?: number }} [options]
 */
export function startTestServer(options = {}) {
  beforeAll(async () => {
    serverProcess ??= forkServerProcess();
    serverProcess.send(options);
    const [address] = await once(serverProcess, 'message');
    Object.assign(testServer, address);
  });
}

export async function stopServerProcess() {
  if (!serverProcess?.connected) return;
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
