import { pinoHttp } from 'pino-http';
import { serializeError } from '../logger.js';

/** Logs one line per request, without headers (tokens) or the query string (positions). */
export function createRequestLogger(logger) {
  return pinoHttp({
    logger,
    wrapSerializers: false,
    customLogLevel: (request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      req: (request) => ({ method: request.method, path: request.originalUrl.split('?')[0] }),
      res: (response) => ({ status: response.statusCode }),
      err: serializeError,
    },
  });
}
