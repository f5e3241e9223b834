import { UnavailableError } from '@curbloop/domain/errors.js';
import pg from 'pg';

const DEADLOCK_DETECTED = '40P01';

// The SQLSTATE classes and codes that describe the database's condition and not the statement.
const TRANSIENT_CODE_PREFIXES = [
  '25006', // read_only_sql_transaction: a standby, during a failover
  '25P03', // idle_in_transaction_session_timeout
  '28', // invalid authorization
  '3D', // invalid catalog name
  '40', // transaction rollback
  '53', // insufficient resources
  '55', // object not in prerequisite state: connections are not allowed, or a lock timed out
  '57', // operator intervention: shutdown, termination or statement_timeout
  '58', // system error
];

/** The same statement can succeed later. If it was a COMMIT, it may have taken effect. */
export class DatabaseUnavailableError extends UnavailableError {
  constructor(cause) {
    super('database', cause);
  }
}

function isTransient(error) {
  if (error instanceof pg.DatabaseError) {
    return TRANSIENT_CODE_PREFIXES.some((prefix) => error.code.startsWith(prefix));
  }
  // pg gives its timeouts and connection failures no code. An invalid argument is a TypeError.
  return !(error instanceof TypeError);
}

export function rethrowQueryError(error) {
  throw isTransient(error) ? new DatabaseUnavailableError(error) : error;
}

export function isDeadlock(error) {
  return error.cause?.code === DEADLOCK_DETECTED;
}
