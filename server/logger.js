import pino from 'pino';

// A pg error carries the failing row in `detail`, and an OAuth error carries the token response.
// Listing the fields keeps positions and tokens out of the log.
function serializeError(error) {
  return {
    type: error.constructor.name,
    code: error.code,
    stack: error.stack,
    cause: error.cause?.message,
  };
}

export function createLogger(level) {
  return pino({ level, serializers: { err: serializeError } });
}
