import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { sendRequest } from '@curbloop/dev/apiClient.js';
import { DEFAULT_ENVIRONMENT } from '@curbloop/dev/server/environment.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { getTestServer } from '../testServer.js';

const ENTRY_POINT = fileURLToPath(new URL('../../../index.js', import.meta.url));
const POLL_INTERVAL_MS = 25;

/** Polls for a state of another process, and returns the first truthy result of `getResult`. */
export async function waitUntil(getResult) {
  const signal = AbortSignal.timeout(MINUTE_MS);
  for (;;) {
    const result = await getResult();
    if (result) return result;
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

/** Runs the production entry point with the test server's database and secrets. */
export function spawnServerProcess(settings) {
  const { config } = getTestServer().context;
  const child = spawn(process.execPath, [ENTRY_POINT], {
    env: {
      ...process.env,
      ...DEFAULT_ENVIRONMENT,
      PORT: '0',
      LOG_LEVEL: 'info',
      PUBLIC_URL: config.publicUrl,
      OIDC_ISSUER: config.oidc.issuer,
      DATABASE_URL: config.databaseUrl,
      DATABASE_TIMEOUT_MS: config.databaseTimeoutMs,
      DATA_DIRECTORY: config.dataDirectory,
      ...settings,
    },
  });
  const closeEvent = once(child, 'close');
  let output = '';
  child.stdout.on('data', (chunk) => (output += chunk));
  child.stderr.on('data', (chunk) => (output += chunk));

  return {
    getOutput: () => output,
    waitForOutput: (pattern) => waitUntil(() => output.match(pattern)),
    waitForExitCode: async () => (await closeEvent)[0],
    sendSignal: (signal) => child.kill(signal),
    async kill() {
      child.kill('SIGKILL');
      await closeEvent;
    },
  };
}

/** `spawnServerProcess`, with its `url` and `metricsUrl` once it listens. */
export async function startServerProcess(settings) {
  const serverProcess = spawnServerProcess({ METRICS_PORT: '0', ...settings });
  async function waitForUrl(logMessage) {
    const [, port] = await serverProcess.waitForOutput(`"port":(\\d+),"msg":"${logMessage}"`);
    return `http://127.0.0.1:${port}`;
  }
  return {
    ...serverProcess,
    url: await waitForUrl('listening'),
    metricsUrl: await waitForUrl('serving metrics'),
  };
}

/** Sends a request to `server`, with the token that `user` has from the test server. */
export function sendAsUser(server, user, method, path, { body, headers } = {}) {
  const authorization = `Bearer ${user.getSession().accessToken}`;
  return sendRequest(server.url, method, path, { body, headers: { authorization, ...headers } });
}

export async function scrapeMetrics({ metricsUrl }) {
  return String((await sendRequest(metricsUrl, 'GET', '/metrics')).body);
}
