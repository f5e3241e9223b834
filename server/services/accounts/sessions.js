import { createHash, createHmac, randomBytes, randomUUID } from 'node:crypto';
import { REFRESH_REUSE_GRACE_MS, REFRESH_TOKEN_LIFETIME_MS } from '@curbloop/domain/accounts.js';
import { AuthenticationError } from '@curbloop/domain/errors.js';
import { addMilliseconds } from '@curbloop/domain/time.js';
import {
  deleteSession,
  insertRefreshToken,
  insertSession,
  lockSessionByToken,
  markRefreshTokenUsed,
  selectSessionUser,
} from '../../db/accounts/sessions.js';
import { inheritSuspension } from '../../db/accounts/suspendedLogins.js';
import { upsertUser } from '../../db/accounts/users.js';
import { getSessionRoom } from '../events.js';
import { runInTransaction } from '../transaction.js';
import { signAccessToken } from './accessTokens.js';
import { generatePseudonym } from './pseudonyms.js';

function hashRefreshToken(refreshToken) {
  return createHash('sha256').update(refreshToken).digest();
}

function hashLoginName({ signingKey }, loginName) {
  return createHmac('sha256', signingKey).update(`login:${loginName}`).digest();
}

async function issueTokens(transaction, sessionId) {
  const user = await selectSessionUser(transaction.db, sessionId);
  const refreshToken = randomBytes(32).toString('base64url');
  await insertRefreshToken(transaction.db, {
    tokenHash: hashRefreshToken(refreshToken),
    sessionId,
    expiresAt: addMilliseconds(transaction.clock.now(), REFRESH_TOKEN_LIFETIME_MS),
  });
  return { accessToken: signAccessToken(transaction, user, sessionId), refreshToken, user };
}

export async function revokeSession(transaction, sessionId) {
  await deleteSession(transaction.db, sessionId);
  transaction.db.afterCommit(() =>
    transaction.io.in(getSessionRoom(sessionId)).disconnectSockets(),
  );
}

/** Signs in the owner of a verified `authSubject`, creating their account if it is new. */
export function createSession(context, { authSubject, loginName }) {
  return runInTransaction(context, async (transaction) => {
    const createdAt = context.clock.now();
    const user = await upsertUser(transaction.db, {
      authSubject,
      loginHash: hashLoginName(context.config, loginName),
      displayName: generatePseudonym(),
      createdAt,
    });
    await inheritSuspension(transaction.db, user, createdAt);
    const session = await insertSession(transaction.db, { userId: user.id, createdAt });
    return issueTokens(transaction, session.id);
  });
}

export async function signInWithCode(context, authorization) {
  return createSession(context, await context.identity.exchangeCode(authorization));
}

/**
 * Exchanges a refresh token for a new pair. Reuse is a retry if it comes within the grace period or
 * repeats the first use's `attemptId`. Any other reuse suggests theft, and revokes the sign-in.
 *
 * @throws {AuthenticationError} `refresh_token_invalid`
 */
export async function refreshSession(context, { refreshToken, attemptId = randomUUID() }) {
  const tokenHash = hashRefreshToken(refreshToken);
  const tokens = await runInTransaction(context, async (transaction) => {
    const now = context.clock.now();
    const session = await lockSessionByToken(transaction.db, tokenHash);
    const storedToken =
      session && (await markRefreshTokenUsed(transaction.db, tokenHash, { now, attemptId }));
    if (!storedToken || storedToken.expiresAt <= now) return null;
    const isInGracePeriod = now - storedToken.firstUsedAt <= REFRESH_REUSE_GRACE_MS;
    if (!isInGracePeriod && storedToken.firstAttemptId !== attemptId) {
      await revokeSession(transaction, session.id);
      return null;
    }
    return issueTokens(transaction, session.id);
  });
  // Thrown after the commit, so that a revocation is kept.
  if (!tokens) {
    throw new AuthenticationError(
      'refresh_token_invalid',
      'refreshToken is unknown, expired or reused',
    );
  }
  return tokens;
}

export async function endSession(context, refreshToken) {
  await runInTransaction(context, async (transaction) => {
    const session = await lockSessionByToken(transaction.db, hashRefreshToken(refreshToken));
    if (session) await revokeSession(transaction, session.id);
  });
}

/** @throws {AuthenticationError} `session_revoked` after sign-out or account deletion. */
export async function getSessionUser(context, sessionId) {
  const user = await selectSessionUser(context.db, sessionId);
  if (!user) throw new AuthenticationError('session_revoked', `session ${sessionId} has ended`);
  return user;
}
