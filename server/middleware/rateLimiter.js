import { ApiError } from '@curbloop/domain/errors.js';
import { MINUTE_MS } from '@curbloop/domain/time.js';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';

/** Counts requests per user, or per client address on a public route. */
export function createRateLimiter(requestsPerMinute) {
  return rateLimit({
    windowMs: MINUTE_MS,
    limit: requestsPerMinute,
    keyGenerator: (request) => request.claims?.userId ?? ipKeyGenerator(request.ip),
    handler(request, response, next) {
      next(
        new ApiError(429, 'rate_limited', `the limit is ${requestsPerMinute} requests per minute`),
      );
    },
  });
}
