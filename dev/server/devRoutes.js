import { displayNameSchema, roleSchema } from '@curbloop/domain/accounts.js';
import { createTextSchema, timestampSchema } from '@curbloop/domain/schemas.js';
import { handleError } from '@curbloop/server/middleware/errorHandler.js';
import { parseInput } from '@curbloop/server/routes/validation.js';
import { serializeSession } from '@curbloop/server/serializers/users.js';
import express from 'express';
import * as z from 'zod';
import { advanceClockAndJobs } from './jobControl.js';
import { signInTestLogin } from './testLogins.js';

const testLoginSchema = z.object({
  login: createTextSchema({ minLength: 1, maxLength: 200 }),
  role: roleSchema.optional(),
  initialPoints: z.int().min(0).max(1_000_000).optional(),
  displayName: displayNameSchema.optional(),
  tutorialDone: z.boolean().optional(),
});

const clockChangeSchema = z.union([
  z.object({ advanceMs: z.number() }),
  z.object({ now: timestampSchema }),
]);

export function createDevRouter(context, pool) {
  const router = express.Router();
  router.use(express.json());

  router.post('/sessions', async (request, response) => {
    const testLogin = parseInput(testLoginSchema, request.body, 'body');
    response.json(serializeSession(await signInTestLogin(context, testLogin)));
  });

  router.post('/clock', async (request, response) => {
    const { advanceMs, now } = parseInput(clockChangeSchema, request.body, 'body');
    await advanceClockAndJobs(context, pool, advanceMs ?? new Date(now) - context.clock.now());
    response.json({ now: context.clock.now() });
  });

  router.use(handleError);
  return router;
}
