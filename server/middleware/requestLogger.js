/** Logs one line per request, without headers (tokens) or the query string (positions). */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startMs = performance.now();
    const { method, path } = request;
    response.on('close', () => {
      const { statusCode: status, err } = response;
      const durationMs = Math.round(performance.now() - startMs);
      const message = response.writableEnded ? 'request completed' : 'request aborted';
      logger[status >= 500 ? 'error' : 'info']({ method, path, status, durationMs, err }, message);
    });
    next();
  };
}
