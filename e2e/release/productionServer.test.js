import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { requireSuccess, sendRequest } from '@curbloop/dev/apiClient.js';
import { createScratchDatabase } from '@curbloop/dev/server/databases.js';
import {
  createTestIdentityProvider,
  REALM_PATH,
} from '@curbloop/dev/server/testIdentityProvider.js';
import { authorizeLogin } from '@curbloop/server/tests/support/signIn.js';
import express from 'express';
import getPort from 'get-port';
import {
  createTemporaryDirectory,
  installProductionCopy,
  runCommand,
  startService,
} from '../support/processes.js';

const [apiPort, providerPort] = [await getPort(), await getPort()];
const apiUrl = `http://127.0.0.1:${apiPort}`;
const oidc = {
  issuer: `http://127.0.0.1:${providerPort}${REALM_PATH}`,
  clientId: 'curbloop',
  clientSecret: randomBytes(32).toString('hex'),
};
const providerServer = express()
  .use(createTestIdentityProvider(oidc).router)
  .listen(providerPort, '127.0.0.1')
  .unref();
const installDirectory = await installProductionCopy('server');
const database = await createScratchDatabase();
const env = {
  PORT: apiPort,
  PUBLIC_URL: apiUrl,
  DATABASE_URL: database.url,
  DATA_DIRECTORY: await createTemporaryDirectory(),
  JWT_SECRET: randomBytes(32).toString('hex'),
  OIDC_ISSUER: oidc.issuer,
  OIDC_CLIENT_ID: oidc.clientId,
  OIDC_CLIENT_SECRET: oidc.clientSecret,
  CURRENCY: 'EUR',
  SERVICE_TIME_ZONE: 'Europe/Amsterdam',
  MAP_CENTER: '52.09,5.12',
};
const api = await startService('npm', ['start'], {
  cwd: installDirectory,
  env,
  readyUrl: `${apiUrl}/health`,
});
after(async () => {
  providerServer.close();
  await database.drop();
});

async function signIn() {
  const config = await requireSuccess(sendRequest(apiUrl, 'GET', '/config'));
  const body = await authorizeLogin(config.signIn, randomUUID());
  const { accessToken } = await requireSuccess(
    sendRequest(apiUrl, 'POST', '/auth/session', { body }),
  );
  return { authorization: `Bearer ${accessToken}` };
}

describe('npm start in a production-only install', () => {
  it('signs in through a separate provider and rewards a report', async () => {
    const headers = await signIn();

    const { body } = await sendRequest(apiUrl, 'POST', '/reports', {
      headers,
      body: { lat: 52.09, lng: 5.12, type: 'empty' },
    });

    assert.equal(body.pointsEarned, 5);
  });

  it('logs a request without its token or position', async () => {
    const headers = await signIn();

    await sendRequest(apiUrl, 'GET', '/map?bbox=5.12345,52.08,5.13,52.09', { headers });

    while (!api.getOutput().includes('/map')) await sendRequest(apiUrl, 'GET', '/health');
    assert.doesNotMatch(api.getOutput(), /5\.12345|Bearer|eyJ/);
  });

  for (const [method, path] of [
    ['POST', '/dev/sessions'],
    ['POST', '/dev/clock'],
    ['GET', '/dev/payments'],
  ]) {
    it(`has no ${method} ${path}`, async () => {
      assert.equal((await sendRequest(apiUrl, method, path)).status, 404);
    });
  }

  it('reports that payments are disabled', async () => {
    assert.equal((await sendRequest(apiUrl, 'GET', '/config')).body.paymentsEnabled, false);
  });

  for (const [name, value] of [
    ['DATABASE_URL', ''],
    ['JWT_SECRET', 'secret'],
    ['JWT_SECRET', 'a'.repeat(64)],
    ['CURRENCY', 'EURO'],
  ]) {
    it(`stops and names ${name} when it is "${value}"`, async () => {
      const start = runCommand('npm', ['start'], {
        cwd: installDirectory,
        env: { ...env, [name]: value },
      });

      await assert.rejects(start, { stderr: new RegExp(`^${name}: `) });
    });
  }
});
