import { RuleError } from '@curbloop/domain/errors.js';
import express from 'express';
import * as z from 'zod';
import { getAccessRule, requireToken, requireUser } from '../middleware/access.js';
import { createRateLimiter } from '../middleware/rateLimiter.js';
import { runIdempotently } from '../services/idempotency.js';
import { parseInput } from './validation.js';

/**
 * @typedef {object} Route
 * @property {'get' | 'post' | 'put' | 'patch' | 'delete'} method
 * @property {string} path
 * @property {string} summary One line for the OpenAPI document.
 * @property {'public' | 'token' | 'user' | 'admin'} access `token` checks the JWT alone and suits
 *   reads of public data. `user` and `admin` also load the user from the database.
 * @property {z.ZodType} [params]
 * @property {z.ZodType} [query]
 * @property {z.ZodType} [body]
 * @property {z.ZodType} [response] Documents the result. The test client checks responses with it.
 * @property {number} [status] The default is 200.
 * @property {boolean} [allowsSuspended] Lets a suspended user make this write.
 * @property {boolean} [skipsRateLimit] For a caller that acts for all users from a few addresses.
 * @property {boolean} [isLongRunning] The handler waits on something other than the database, so
 *   no transaction is held around it. Its service must tolerate a repeated call.
 * @property {express.RequestHandler} [parseBody] Replaces the JSON body parser.
 * @property {(context: object, input: object) => Promise<unknown>} handle `input` has `params`,
 *   `query`, `body`, `claims`, `user` and `request`.
 * @property {(response: express.Response, result: unknown) => unknown} [sendResult] Replaces
 *   `response.json(result)`.
 */

const parseJsonBody = express.json({ limit: '100kb' });
const idempotencyKeySchema = z.string().min(1).max(200).optional();

async function callHandler(context, route, input) {
  const { request, user } = input;
  const key = parseInput(
    idempotencyKeySchema,
    request.headers['idempotency-key'],
    'Idempotency-Key',
  );
  if (!key || !user || route.method === 'get') return route.handle(context, input);

  const idempotentRequest = {
    userId: user.id,
    key,
    fingerprint: JSON.stringify([route.method, request.path, input.body]),
    isAtomic: !route.isLongRunning,
  };
  const { result, refusal } = await runIdempotently(
    context,
    idempotentRequest,
    async (writeContext) => {
      try {
        return { result: await route.handle(writeContext, input) };
      } catch (error) {
        // A refusal is stored too, so that a delayed repeat cannot succeed after the user saw it fail.
        if (!(error instanceof RuleError)) throw error;
        return { refusal: { code: error.code, message: error.message, details: error.details } };
      }
    },
  );
  if (refusal) throw new RuleError(refusal.code, refusal.message, refusal.details);
  return result;
}

function createRequestHandler(context, route) {
  return async function handleRequest(request, response) {
    // `lockRequestingUser` applies the rule again, because the user can change during the request.
    const requestContext = { ...context, accessRule: getAccessRule(route) };
    const result = await callHandler(requestContext, route, {
      params: parseInput(route.params, request.params, 'path'),
      query: parseInput(route.query, request.query, 'query'),
      body: parseInput(route.body, request.body ?? {}, 'body'),
      claims: request.claims,
      user: request.user,
      request,
    });
    response.status(route.status ?? 200);
    response.setHeader('Cache-Control', 'no-store');
    response.setHeader('Server-Time', context.clock.now().getTime());
    if (route.sendResult) await route.sendResult(response, result);
    else response.json(result);
  };
}

/** @param {Route[]} routes */
export function createRouter(context, routes) {
  const router = express.Router();
  const checkToken = requireToken(context);
  const limitReads = createRateLimiter(context.config.readsPerMinute);
  const limitWrites = createRateLimiter(context.config.writesPerMinute);

  for (const route of routes) {
    const isRead = route.method === 'get';
    const middleware = [];
    if (route.access !== 'public') middleware.push(checkToken);
    if (!route.skipsRateLimit) middleware.push(isRead ? limitReads : limitWrites);
    if (route.access !== 'public' && route.access !== 'token') {
      middleware.push(requireUser(context, route));
    }
    if (!isRead) middleware.push(route.parseBody ?? parseJsonBody);
    router[route.method](route.path, ...middleware, createRequestHandler(context, route));
  }
  return router;
}
