import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { requireSuccess, sendRequest } from '@curbloop/dev/apiClient.js';
import { createScratchDatabase } from '@curbloop/dev/server/databases.js';
import getPort from 'get-port';

const READY_TEXT = 'Curbloop is running';

function waitUntilReady(devProcess) {
  return new Promise((resolve, reject) => {
    let output = '';
    function appendOutput(chunk) {
      output += chunk;
      if (output.includes(READY_TEXT)) resolve();
    }
    devProcess.stdout.on('data', appendOutput);
    devProcess.stderr.on('data', appendOutput);
    devProcess.on('close', (code) =>
      reject(new Error(`npm run dev exited with ${code}:\n${output}`)),
    );
  });
}

/** Metro builds the bundle on its first request, which can outlast a page's navigation timeout. */
async function buildPreviewBundle(previewUrl) {
  const html = await requireSuccess(
    sendRequest(previewUrl, 'GET', '/', { headers: { accept: 'text/html' } }),
  );
  const [, bundlePath] = String(html).match(/<script src="([^"]+)"/);
  await requireSuccess(sendRequest(previewUrl, 'GET', bundlePath));
}

/** Runs `npm run dev` on free ports and a scratch database until the test ends. */
export async function startDevCommand(testContext) {
  const database = await createScratchDatabase();
  const settings = {
    DATABASE_URL: database.url,
    DATA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'curbloop-')),
    PORT: await getPort(),
    METRO_PORT: await getPort(),
    PREVIEW_PORT: await getPort(),
    // Without this, `expo start` downloads React Native DevTools, even with EXPO_OFFLINE.
    EXPO_UNSTABLE_HEADLESS: '1',
  };
  const devProcess = spawn('npm', ['run', 'dev'], {
    cwd: path.join(import.meta.dirname, '../..'),
    env: { ...process.env, ...settings },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const closeEvent = once(devProcess, 'close');

  testContext.after(async () => {
    // A negative id signals the whole process group, as Ctrl-C does.
    if (devProcess.exitCode === null) process.kill(-devProcess.pid, 'SIGINT');
    await closeEvent;
    await database.drop();
    await rm(settings.DATA_DIRECTORY, { recursive: true });
  });

  await waitUntilReady(devProcess);
  const previewUrl = `http://localhost:${settings.PREVIEW_PORT}`;
  await buildPreviewBundle(previewUrl);
  return { apiUrl: `http://localhost:${settings.PORT}`, previewUrl };
}
