import { randomBytes } from 'node:crypto';
import { ConfigError } from '@curbloop/server/config.js';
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

/** @throws {ConfigError} One line that names the host and `DATABASE_URL`. */
export async function createDatabaseIfMissing(databaseUrl) {
  try {
    await executeStatement(databaseUrl, 'SELECT 1').catch((error) => {
      if (error.code !== UNDEFINED_DATABASE) throw error;
      return executeStatement(
        replaceDatabaseName(databaseUrl, 'postgres'),
        `CREATE DATABASE ${getQuotedName(databaseUrl)} TEMPLATE template0 ENCODING 'UTF8'`,
      );
    });
  } catch (error) {
    const { host } = new URL(databaseUrl);
    throw new ConfigError(
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}); start it or set DATABASE_URL`,
    );
  }
}

/** An empty database on the server of `DATABASE_URL`, for one test file or benchmark. */
export async function createScratchDatabase() {
  const url = replaceDatabaseName(
    getDatabaseUrl(),
    `curbloop_scratch_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(url);
  return {
    url,
    drop: () =>
      executeStatement(
        replaceDatabaseName(url, 'postgres'),
        `DROP DATABASE ${getQuotedName(url)} WITH (FORCE)`,
      ),
  };
}
