import { createServer, IncomingMessage, ServerResponse } from 'node:http';

/**
 * An HTTP server for `expressApp`.
 *
 * Express sets the prototype of each request and response, and V8 accesses an object whose prototype
 * has changed much more slowly. Here they are created with that prototype, so nothing changes.
 */
export function createHttpServer(expressApp) {
  class AppRequest extends IncomingMessage {}
  class AppResponse extends ServerResponse {}
  expressApp.request = Object.setPrototypeOf(AppRequest.prototype, expressApp.request);
  expressApp.response = Object.setPrototypeOf(AppResponse.prototype, expressApp.response);
  return createServer({ IncomingMessage: AppRequest, ServerResponse: AppResponse }, expressApp);
}
