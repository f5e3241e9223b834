import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createScratchDatabase } from './databases.js';
import { startDevServer } from './devServer.js';

/**
 * Starts a dev server on a free port, with a database and a data directory that `close` removes.
 * The parameters are those of `startDevServer`, and `templateUrl` of `createScratchDatabase`.
 */
export async function startScratchServer(settings, { templateUrl, ...options } = {}) {
  const database = await createScratchDatabase(templateUrl);
  const dataDirectory = await mkdtemp(path.join(tmpdir(), 'curbloop-'));
  const server = await startDevServer(
    {
      PORT: '0',
      LOG_LEVEL: 'error',
      DATABASE_URL: database.url,
      // Tests and benchmarks load their data through the server's pool, often on a busy machine.
      DATABASE_TIMEOUT_MS: '600000',
      DATA_DIRECTORY: dataDirectory,
      ...settings,
    },
    options,
  );
  return {
    ...server,
    async close() {
      await server.close();
      await database.drop();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
