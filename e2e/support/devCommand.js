import { after } from 'node:test';
import { requireSuccess, sendRequest } from '@curbloop/dev/apiClient.js';
import { createScratchDatabase } from '@curbloop/dev/server/databases.js';
import getPort from 'get-port';
import { createTemporaryDirectory, startService } from './processes.js';

export async function findFreeDevPorts() {
  return { PORT: await getPort(), METRO_PORT: await getPort(), PREVIEW_PORT: await getPort() };
}

/** Metro builds the bundle on its first request, which can outlast a page's navigation timeout. */
async function buildPreviewBundle(previewUrl) {
  const html = await requireSuccess(
    sendRequest(previewUrl, 'GET', '/', { headers: { accept: 'text/html' } }),
  );
  const [, bundlePath] = String(html).match(/<script src="([^"]+)"/);
  await requireSuccess(sendRequest(previewUrl, 'GET', bundlePath));
}

/** Runs `npm run dev` on free ports and a scratch database until the current test ends. */
export async function startDevCommand() {
  const ports = await findFreeDevPorts();
  const previewUrl = `http://localhost:${ports.PREVIEW_PORT}`;
  const database = await createScratchDatabase();
  try {
    const service = await startService('npm', ['run', 'dev'], {
      readyUrl: `${previewUrl}/status`,
      env: {
        ...ports,
        DATABASE_URL: database.url,
        DATA_DIRECTORY: await createTemporaryDirectory(),
      },
    });
    await Promise.all([
      buildPreviewBundle(previewUrl),
      service.waitForOutput('Curbloop is running'),
    ]);
  } finally {
    // Hooks run in order of registration, so the servers stop before their database is dropped.
    after(() => database.drop());
  }
  return { apiUrl: `http://localhost:${ports.PORT}`, previewUrl };
}
