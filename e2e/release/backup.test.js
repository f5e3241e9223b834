import assert from 'node:assert/strict';
import path from 'node:path';
import { after, describe, it } from 'node:test';
import { createApiUser } from '@curbloop/dev/apiClient.js';
import { uploadTestPhoto } from '@curbloop/dev/fixtures/listings.js';
import { createScratchDatabase } from '@curbloop/dev/server/databases.js';
import { seedDemoData } from '@curbloop/dev/server/demo/seedDemoData.js';
import { startDevServer } from '@curbloop/dev/server/devServer.js';
import { startScratchServer } from '@curbloop/dev/server/scratchServer.js';
import { formatCoordinates, offsetPosition } from '@curbloop/domain/map/geometry.js';
import { createTemporaryDirectory, runCommand } from '../support/processes.js';

const original = await startScratchServer({}, { seedData: (server) => seedDemoData(server, {}) });
const { databaseUrl, dataDirectory, mapCenter } = original.context.config;
const photoId = await uploadTestPhoto(await createApiUser(original.url, { login: 'demo-seeker' }));
const databases = await Promise.all([1, 2, 3].map(() => createScratchDatabase()));
const [originalKeycloakDatabase, restoredDatabase, restoredKeycloakDatabase] = databases;

const backupDirectory = path.join(await createTemporaryDirectory(), 'backup');
await runCommand('bash', ['deploy/backup.sh', backupDirectory], {
  env: {
    DATABASE_URL: databaseUrl,
    KEYCLOAK_DATABASE_URL: originalKeycloakDatabase.url,
    DATA_DIRECTORY: dataDirectory,
  },
});
await original.close();

const restoredSettings = {
  PORT: '0',
  DATABASE_URL: restoredDatabase.url,
  KEYCLOAK_DATABASE_URL: restoredKeycloakDatabase.url,
  DATA_DIRECTORY: await createTemporaryDirectory(),
};

function restoreBackup() {
  return runCommand('bash', ['deploy/restore.sh', backupDirectory], { env: restoredSettings });
}

await restoreBackup();
const restored = await startDevServer(restoredSettings);
const seeker = await createApiUser(restored.url, { login: 'demo-seeker' });
after(async () => {
  await restored.close();
  await Promise.all(databases.map((database) => database.drop()));
});

describe('a server restored from a backup', () => {
  it("has a user's points", async () => {
    assert.equal((await seeker.get('/me')).body.points, 250);
  });

  it('serves an uploaded photo', async () => {
    assert.equal((await seeker.get(`/media/${photoId}`)).status, 200);
  });

  it('routes on the imported streets', async () => {
    const destination = formatCoordinates(offsetPosition(mapCenter, 600, 45));

    const { body } = await seeker.get(
      `/routes?origin=${formatCoordinates(mapCenter)}&destination=${destination}`,
    );

    assert.equal(body.isEstimate, false);
  });

  it('is not overwritten by a second restore', async () => {
    await assert.rejects(restoreBackup(), { stderr: /already exists/ });
  });
});
