import { randomBytes } from 'node:crypto';
import { ConfigError } from '@curbloop/server/config.js';
import { migrateDatabase } from '@curbloop/server/db/migrate.js';
import pg from 'pg';
import { getDatabaseUrl } from './environment.js';

const UNDEFINED_DATABASE = '3D000';

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function getQuotedName(databaseUrl) {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function executeStatement(databaseUrl, statement) {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

/**
 * @param {string} [templateUrl] A database to copy, on the same server and with no connections.
 * @throws {ConfigError} One line that names the host and `DATABASE_URL`.
 */
export async function createDatabaseIfMissing(databaseUrl, templateUrl) {
  const template = templateUrl ? getQuotedName(templateUrl) : 'template0';
  try {
    await executeStatement(databaseUrl, 'SELECT 1').catch((error) => {
      if (error.code !== UNDEFINED_DATABASE) throw error;
      return executeStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE ${template} ENCODING 'UTF8'`,
      );
    });
  } catch (error) {
    const { host } = new URL(databaseUrl);
    throw new ConfigError(
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}); start it or set DATABASE_URL`,
    );
  }
}

/**
 * A database on the server of `DATABASE_URL`, for one test file or benchmark.
 *
 * @param {string} [templateUrl] The `url` of `createTemplateDatabase`. Without it, it is empty.
 */
export async function createScratchDatabase(templateUrl) {
  const url = replaceDatabaseName(
    getDatabaseUrl(),
    `curbloop_scratch_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(url, templateUrl);
  return {
    url,
    drop: () =>
      executeStatement(
        replaceDatabaseName(url, 'postgres'),
        `DROP DATABASE ${getQuotedName(url)} WITH (FORCE)`,
      ),
  };
}

/** A migrated scratch database. Copying it is much faster than migrating another. */
export async function createTemplateDatabase() {
  const database = await createScratchDatabase();
  await migrateDatabase(database.url);
  return database;
}
