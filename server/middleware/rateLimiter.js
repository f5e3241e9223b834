import { ApiError } from '@curbloop/domain/errors.js';
import { MINUTE_MS, SECOND_MS } from '@curbloop/domain/time.js';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

/** Counts requests per user, or per client address on a public route. */
export function createRateLimiter(requestsPerMinute) {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    keyGenerator: (request) => request.claims?.userId ?? ipKeyGenerator(request.ip),
    // No client reads the quota headers. Turning them off also turns off the library's Retry-After.
    legacyHeaders: false,
    handler(request, response, next) {
      const waitMs = request.rateLimit.resetTime - Date.now();
      response.setHeader('Retry-After', Math.max(1, Math.ceil(waitMs / SECOND_MS)));
      next(
        new ApiError(429, 'rate_limited', `the limit is ${requestsPerMinute} requests per minute`),
      );
    },
  });
}
