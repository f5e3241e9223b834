import { ApiError, NotFoundError, ValidationError } from '@curbloop/domain/errors.js';

const RETRY_AFTER_SECONDS = 2;

function toApiError(error) {
  if (error instanceof ApiError) return error;
  // Express and its body parsers set `status` on the errors that a request causes.
  if (error.status === 413) {
    return new ApiError(413, 'payload_too_large', `body must be at most ${error.limit} bytes`);
  }
  if (error.status >= 400 && error.status < 500) {
    return new ValidationError(`${error instanceof URIError ? 'path' : 'body'}: ${error.message}`);
  }
  return new ApiError(500, 'internal_error', 'the server failed to handle the request');
}

export function rejectUnknownRoute(request) {
  throw new NotFoundError('route', `${request.method} ${request.path}`);
}

export function handleError(error, request, response, next) {
  if (response.headersSent) return next(error);
  const { status, code, message, details } = toApiError(error);
  // The request logger writes `response.err`.
  if (status >= 500) response.err = error;
  if (status === 503) response.setHeader('Retry-After', RETRY_AFTER_SECONDS);
  response.status(status).json({ error: { code, message, details } });
}
