import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createApiUser, requireSuccess, sendRequest } from '@curbloop/dev/apiClient.js';
import { findRoute } from '@curbloop/dev/server/findRoute.js';
import { startScratchServer } from '@curbloop/dev/server/scratchServer.js';
import { afterAll, inject } from 'vitest';

let server;

/** Fails the test when a response has a field that its route's schema lacks, or the reverse. */
function assertDocumentedResponse(method, url, { status, body }) {
  const schema = findRoute(method, url)?.response;
  if (schema && status < 300) assert.deepEqual(body, schema.parse(body));
}

/**
 * Starts the server that the other functions of this module use, and stops it after the file's
 * tests. Call it once, at the top level. The parameters are those of `startDevServer`.
 */
export async function startTestServer(settings, options) {
  server = await startScratchServer(settings, { ...options, templateUrl: inject('templateUrl') });
  afterAll(() => server.close());
  return server;
}

export function getTestServer() {
  return server;
}

/** @param {object} [testLogin] Fields of `POST /dev/sessions`, such as `role` or `initialPoints`. */
export function createTestUser(testLogin) {
  return createApiUser(server.url, { login: randomUUID(), ...testLogin }, assertDocumentedResponse);
}

export async function sendAnonymousRequest(method, path, body, headers) {
  const response = await sendRequest(server.url, method, path, { body, headers });
  assertDocumentedResponse(method, path, response);
  return response;
}

/** Resolves once the jobs that are due have finished. */
export async function advanceClock(advanceMs) {
  await requireSuccess(sendAnonymousRequest('POST', '/dev/clock', { advanceMs }));
}

export async function setClock(now) {
  await requireSuccess(sendAnonymousRequest('POST', '/dev/clock', { now }));
}

export async function drainJobs() {
  await advanceClock(0);
}
