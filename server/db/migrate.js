import { fileURLToPath } from 'node:url';
import { runMigrations as migrateJobQueue } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { ConfigError } from '../config.js';
import { CONNECTION_TIMEOUT_MS } from './database.js';

async function connectClient(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    return await client.connect();
  } catch (error) {
    throw new ConfigError(
      `DATABASE_URL: cannot connect to PostgreSQL at ${client.host}:${client.port} (${error.message || error.code})`,
    );
  }
}

/**
 * Applies pending migrations. Processes that start together wait on one advisory lock.
 *
 * @throws {ConfigError} One line that names the host, if the database is unreachable.
 */
export async function migrateDatabase(databaseUrl) {
  const client = await connectClient(databaseUrl);
  try {
    await client.query(`SELECT pg_advisory_lock(hashtext('migrations'))`);
    await migrateJobQueue({ connectionString: databaseUrl });
    await runner({
      dbClient: client,
      dir: fileURLToPath(new URL('migrations', import.meta.url)),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      noLock: true,
      log() {},
    });
  } finally {
    await client.end();
  }
}
