import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { createApiUser, sendRequest } from '@curbloop/dev/apiClient.js';
import { startScratchServer } from '@curbloop/dev/server/scratchServer.js';
import { openSocket } from '@curbloop/dev/socketClient.js';
import getPort from 'get-port';
import { parse as parseYaml } from 'yaml';
import {
  createTemporaryDirectory,
  rootDirectory,
  runCommand,
  startService,
} from '../support/processes.js';

const api = await startScratchServer({ TRUSTED_PROXY_COUNT: '1' });
const keycloakStub = createServer((request, response) => {
  response.setHeader('Content-Type', 'application/json').end(JSON.stringify(request.headers));
});
await once(keycloakStub.listen(0, '127.0.0.1'), 'listening');
const proxyUrl = `http://127.0.0.1:${await getPort()}`;
const stateDirectory = await createTemporaryDirectory();
await startService('caddy', ['run', '--config', 'deploy/Caddyfile'], {
  readyUrl: `${proxyUrl}/health`,
  env: {
    SITE_ADDRESS: proxyUrl,
    API_HOST: '127.0.0.1',
    API_PORT: new URL(api.url).port,
    KEYCLOAK_ADDRESS: `127.0.0.1:${keycloakStub.address().port}`,
    XDG_CONFIG_HOME: stateDirectory,
    XDG_DATA_HOME: stateDirectory,
  },
});
after(async () => {
  keycloakStub.close();
  await api.close();
});

describe('Caddyfile', () => {
  it('compresses API responses', async () => {
    const { headers } = await fetch(`${proxyUrl}/openapi.json`, {
      headers: { 'Accept-Encoding': 'gzip' },
    });

    assert.equal(headers.get('Content-Encoding'), 'gzip');
  });

  it('proxies WebSockets', async (testContext) => {
    const user = await createApiUser(proxyUrl, { login: 'socket-user' });

    const socket = await openSocket(proxyUrl, user.getSession().accessToken);
    testContext.after(() => socket.close());

    assert.equal(socket.connected, true);
  });

  it("removes a client's forwarding headers before Keycloak", async () => {
    const headers = {
      forwarded: 'host=example.com',
      'x-forwarded-port': '1',
      'x-forwarded-prefix': '/a',
      'x-kept': '1',
    };

    const { body: receivedHeaders } = await sendRequest(
      proxyUrl,
      'GET',
      '/realms/curbloop/account',
      { headers },
    );

    assert.deepEqual(
      Object.keys(headers).filter((name) => name in receivedHeaders),
      ['x-kept'],
    );
  });

  for (const privatePath of ['/realms/master/account', '/metrics']) {
    it(`does not expose ${privatePath}`, async () => {
      assert.equal((await sendRequest(proxyUrl, 'GET', privatePath)).status, 404);
    });
  }
});

describe('compose.yaml', () => {
  function readComposeConfig(environmentFile) {
    return runCommand('docker-compose', [
      '--file',
      'deploy/compose.yaml',
      '--env-file',
      environmentFile,
      'config',
    ]);
  }
  const examplePath = path.join(rootDirectory, 'deploy/.env.example');

  it("publishes only Caddy's ports", async () => {
    const environmentFile = path.join(stateDirectory, '.env');
    await writeFile(
      environmentFile,
      (await readFile(examplePath, 'utf8')).replace(/=$/gm, '=secret'),
    );

    const { services } = parseYaml((await readComposeConfig(environmentFile)).stdout);

    assert.deepEqual(
      Object.keys(services).filter((name) => services[name].ports),
      ['caddy'],
    );
  });

  it('refuses the example environment until its secrets are set', async () => {
    await assert.rejects(readComposeConfig(examplePath), { stderr: /is not set/ });
  });
});
