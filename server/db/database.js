import pg from 'pg';
import { DatabaseUnavailableError, isDeadlock, rethrowQueryError } from './errors.js';

export const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const MAX_TRANSACTION_ATTEMPTS = 3;

const TRANSACTION_STATEMENTS = { begin: 'BEGIN', commit: 'COMMIT', rollback: 'ROLLBACK' };
const SAVEPOINT_STATEMENTS = {
  begin: 'SAVEPOINT nested',
  commit: 'RELEASE nested',
  rollback: 'ROLLBACK TO nested; RELEASE nested',
};

const types = new pg.TypeOverrides();
// Counts and sequences stay far below 2^53.
types.setTypeParser(pg.types.builtins.INT8, Number);
// The default parser reads a calendar date as midnight in the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, String);

/**
 * @param {number} [timeoutMs] Limits the wait for a connection, each statement, and each pause
 *   inside a transaction. Without it, statements and transactions can take any time.
 */
export function createPool(databaseUrl, size, logger, timeoutMs) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: size,
    connectionTimeoutMillis: timeoutMs ?? CONNECTION_TIMEOUT_MS,
    // The client enforces this one, for a database that does not answer.
    query_timeout: timeoutMs,
    // The database enforces these two, so that an unreachable process does not keep its locks.
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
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

function sendQuery(connection, query, values) {
  return connection.query(query, values).catch(rethrowQueryError);
}

function createQueryMethods(connection) {
  /** @param {string | { name: string, text: string }} statement A name makes it prepared. */
  async function queryRows(statement, values) {
    const query = typeof statement === 'string' ? { text: statement } : statement;
    const result = await sendQuery(connection, { ...query, values, rowMode: 'array' });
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
    execute: async (statement, values) => (await sendQuery(connection, statement, values)).rowCount,
  };
}

/** @returns The result of `callback`, and the callbacks that it passed to `afterCommit`. */
async function runAtomically(client, statements, callback) {
  const commitCallbacks = [];
  await sendQuery(client, statements.begin);
  try {
    const result = await callback(createTransactionDatabase(client, commitCallbacks));
    await sendQuery(client, statements.commit);
    return { result, commitCallbacks };
  } catch (error) {
    // An unavailable connection is closed instead, which rolls back without waiting for a reply.
    if (!(error instanceof DatabaseUnavailableError)) await sendQuery(client, statements.rollback);
    throw error;
  }
}

/** Inside a transaction, `runTransaction` nests as a savepoint. */
function createTransactionDatabase(client, commitCallbacks) {
  return {
    ...createQueryMethods(client),
    afterCommit: (callback) => commitCallbacks.push(callback),
    async runTransaction(callback) {
      const savepoint = await runAtomically(client, SAVEPOINT_STATEMENTS, callback);
      commitCallbacks.push(...savepoint.commitCallbacks);
      return savepoint.result;
    },
  };
}

/** Calls `callback` again if PostgreSQL aborts its transaction to resolve a deadlock. */
async function commitTransaction(pool, callback) {
  for (let attemptCount = 1; ; attemptCount += 1) {
    const client = await pool.connect().catch(rethrowQueryError);
    let isConnectionUnusable = false;
    try {
      return await runAtomically(client, TRANSACTION_STATEMENTS, callback);
    } catch (error) {
      isConnectionUnusable = error instanceof DatabaseUnavailableError;
      if (!isDeadlock(error) || attemptCount === MAX_TRANSACTION_ATTEMPTS) throw error;
    } finally {
      client.release(isConnectionUnusable);
    }
  }
}

/** The `db` that query functions take. Rows have camelCase keys. */
export function createDatabase(pool, logger = console) {
  // The write is committed, so a failure here must not reach its caller.
  async function runCommitCallback(callback) {
    try {
      await callback();
    } catch (error) {
      logger.error({ err: error }, 'afterCommit callback failed');
    }
  }

  return {
    ...createQueryMethods(pool),
    afterCommit: runCommitCallback,
    async runTransaction(callback) {
      const { result, commitCallbacks } = await commitTransaction(pool, callback);
      commitCallbacks.forEach(runCommitCallback);
      return result;
    },
  };
}

export async function checkConnection(db) {
  await db.execute('SELECT 1');
}
