import { fileURLToPath } from 'node:url';
import { runner } from 'node-pg-migrate';

/** Applies pending migrations. Processes that start together wait on one advisory lock. */
export async function migrateDatabase(databaseUrl) {
  await runner({
    databaseUrl,
    dir: fileURLToPath(new URL('migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log() {},
  });
}
