import { ACCESS_TOKEN_LIFETIME_MS } from '@curbloop/domain/accounts.js';
import { AuthenticationError } from '@curbloop/domain/errors.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import jwt from 'jsonwebtoken';

const ALGORITHM = 'HS256';
const ISSUER = 'curbloop';
const AUDIENCE = 'curbloop-api';

function getEpochSeconds(clock) {
  return Math.floor(clock.now() / SECOND_MS);
}

export function signAccessToken({ config, clock }, user, sessionId) {
  return jwt.sign(
    { uid: user.id, sid: sessionId, iat: getEpochSeconds(clock) },
    config.signingKey,
    {
      algorithm: ALGORITHM,
      issuer: ISSUER,
      audience: AUDIENCE,
      subject: user.authSubject,
      expiresIn: ACCESS_TOKEN_LIFETIME_MS / SECOND_MS,
    },
  );
}

/**
 * Checks the signature and expiry, without reading the database.
 *
 * @returns {{ userId: string, sessionId: string, expiresAtMs: number }}
 * @throws {AuthenticationError} `token_expired` or `token_invalid`
 */
export function verifyAccessToken({ config, clock }, accessToken) {
  try {
    const claims = jwt.verify(accessToken, config.signingKey, {
      algorithms: [ALGORITHM],
      issuer: ISSUER,
      audience: AUDIENCE,
      clockTimestamp: getEpochSeconds(clock),
    });
    return { userId: claims.uid, sessionId: claims.sid, expiresAtMs: claims.exp * SECOND_MS };
  } catch (error) {
    const code = error instanceof jwt.TokenExpiredError ? 'token_expired' : 'token_invalid';
    throw new AuthenticationError(code, `Authorization bearer token was refused: ${error.message}`);
  }
}
