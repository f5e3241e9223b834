import { once } from 'node:events';
import { createServer } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import concurrently from 'concurrently';
import qrcode from 'qrcode-terminal';
import { isUrlReady } from './apiClient.js';
import { createDatabaseIfMissing } from './server/databases.js';
import { DEFAULT_ENVIRONMENT, getDatabaseUrl } from './server/environment.js';
import { DEMO_LOGINS } from './server/testLogins.js';

const HEALTH_POLL_INTERVAL_MS = 500;
const { PORT = DEFAULT_ENVIRONMENT.PORT, METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;
const rootDirectory = path.join(import.meta.dirname, '..');
const lanInterface = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal);
const lanAddress = lanInterface?.address ?? 'localhost';

function createExpoCommand(name, directory, port) {
  return {
    name,
    command: `expo start --port ${port}`,
    cwd: path.join(rootDirectory, directory),
    env: {
      EXPO_PUBLIC_API_PORT: PORT,
      EXPO_PUBLIC_LAN_ADDRESS: lanAddress,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      // Without this, `expo start` downloads the React Native DevTools app, even with EXPO_OFFLINE.
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  };
}

async function assertPortIsFree(variableName, port) {
  const server = createServer();
  try {
    await once(server.listen(Number(port)), 'listening');
  } catch (error) {
    throw new Error(
      `Cannot listen on port ${port} (${error.code}); free it or set ${variableName}`,
      { cause: error },
    );
  }
  await once(server.close(), 'close');
}

async function waitUntilAvailable(url) {
  while (!(await isUrlReady(url))) {
    await setTimeout(HEALTH_POLL_INTERVAL_MS, undefined, { ref: false });
  }
}

async function printAddresses() {
  await waitUntilAvailable(`http://localhost:${PORT}/health`);
  await waitUntilAvailable(`http://localhost:${METRO_PORT}/status`);
  await waitUntilAvailable(`http://localhost:${PREVIEW_PORT}/status`);
  const phoneUrl = `exp://${lanAddress}:${METRO_PORT}`;
  const logins = DEMO_LOGINS.map(({ login, description }) => `  ${login.padEnd(17)}${description}`);

  qrcode.generate(phoneUrl, { small: true });
  console.log(`Curbloop is running. Ctrl-C stops it.

  Phone (QR code)  ${phoneUrl}
  Browser preview  http://localhost:${PREVIEW_PORT}
  Staff site       http://localhost:${PORT}/admin/
  API              http://localhost:${PORT}

Test logins, listed on the sign-in page:
${logins.join('\n')}
`);
}

try {
  for (const [variableName, port] of Object.entries({ PORT, METRO_PORT, PREVIEW_PORT })) {
    await assertPortIsFree(variableName, port);
  }
  await createDatabaseIfMissing(getDatabaseUrl());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}

const { result } = concurrently(
  [
    { name: 'api', command: 'node dev/server/index.js' },
    {
      name: 'admin',
      command: 'vite build --watch --logLevel warn',
      cwd: path.join(rootDirectory, 'admin'),
    },
    { name: 'simulator', command: 'node dev/simulator/index.js' },
    createExpoCommand('phone', 'dev/mobile', METRO_PORT),
    createExpoCommand('preview', 'dev/preview', PREVIEW_PORT),
  ],
  { cwd: rootDirectory, killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
printAddresses();
// The command that failed has printed its own error.
await result.catch(() => (process.exitCode = 1));
