import { UnavailableError } from '@curbloop/domain/errors.js';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

const types = new pg.TypeOverrides();
// Counts and sequences stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);
// The default parser reads a calendar date as midnight in the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);

export function createPool(databaseUrl, size, logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // Without listeners, a dropped connection is an uncaught exception.
  function logConnectionError(error) {
    logger.warn({ err: error }, 'database connection failed');
  }
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
  return pool;
}

function toCamelCase(columnName) {
  return columnName.replace(/_(.)/g, (match, letter) => letter.toUpperCase());
}

function createQueryMethods(connection) {
  /** @param {string | { name: string, text: string }} statement A name makes it prepared. */
  async function queryRows(statement, values) {
    const query = typeof statement === 'string' ? { text: statement } : statement;
    const result = await connection.query({ ...query, values, rowMode: 'array' });
    const keys = result.fields.map((field) => toCamelCase(field.name));
    return result.rows.map((columns) => {
      const row = {};
      keys.forEach((key, index) => (row[key] = columns[index]));
      return row;
    });
  }

  return {
    queryRows,
    /** The first row, or undefined. */
    queryRow: async (statement, values) => (await queryRows(statement, values))[0],
    /** The number of affected rows. */
    execute: async (statement, values) => (await connection.query(statement, values)).rowCount,
  };
}

/** Inside a transaction, `runTransaction` nests as a savepoint. */
function createTransactionDatabase(client, commitCallbacks) {
  return {
    ...createQueryMethods(client),
    afterCommit: (callback) => commitCallbacks.push(callback),
    async runTransaction(callback) {
      const nestedCallbacks = [];
      await client.query('SAVEPOINT nested');
      try {
        const result = await callback(createTransactionDatabase(client, nestedCallbacks));
        await client.query('RELEASE nested');
        commitCallbacks.push(...nestedCallbacks);
        return result;
      } catch (error) {
        await client.query('ROLLBACK TO nested; RELEASE nested');
        throw error;
      }
    },
  };
}

/** The `db` that query functions take. Rows have camelCase keys. */
export function createDatabase(pool) {
  return {
    ...createQueryMethods(pool),
    afterCommit: (callback) => callback(),
    async runTransaction(callback) {
      const client = await pool.connect().catch((error) => {
        throw new UnavailableError('database', error);
      });
      const commitCallbacks = [];
      let result;
      try {
        await client.query('BEGIN');
        result = await callback(createTransactionDatabase(client, commitCallbacks));
        await client.query('COMMIT');
      } catch (error) {
        await client.query('ROLLBACK');
        throw error;
      } finally {
        client.release();
      }
      commitCallbacks.forEach((commitCallback) => commitCallback());
      return result;
    },
  };
}

export async function checkConnection(db) {
  await db.execute('SELECT 1');
}
