import * as z from 'zod';
import { createTextSchema, idSchema, timestampSchema } from './schemas.js';
import { DAY_MS, MINUTE_MS, SECOND_MS } from './time.js';

export const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;
export const REFRESH_TOKEN_LIFETIME_MS = 180 * DAY_MS;
export const REFRESH_REUSE_GRACE_MS = 30 * SECOND_MS;

export const roleSchema = z.enum(['user', 'admin']);
export const displayNameSchema = createTextSchema({ minLength: 2, maxLength: 30 });

const credentialSchema = z.string().min(1).max(2048);

export const createSessionSchema = z.object({
  code: credentialSchema,
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/),
  redirectUri: z.url().max(2048),
  nonce: credentialSchema,
});

export const refreshTokenSchema = z.object({ refreshToken: credentialSchema });

export const refreshSessionSchema = refreshTokenSchema.extend({
  attemptId: idSchema.optional().describe('Random. Repeat it to retry after a lost response'),
});

export const updateUserSchema = z.object({
  displayName: displayNameSchema.optional(),
  tutorialDone: z.boolean().optional(),
});

export const userSchema = z.object({
  id: idSchema,
  authSubject: z.string(),
  displayName: z.string(),
  xp: z.int(),
  level: z.int(),
  points: z.int(),
  spendablePoints: z.int(),
  tutorialDone: z.boolean(),
  pushToken: z.string().nullable().describe('The token stored for this sign-in'),
  hostPayoutAccountId: z.string().nullable(),
  role: roleSchema,
  isSuspended: z.boolean(),
  createdAt: timestampSchema,
});

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
