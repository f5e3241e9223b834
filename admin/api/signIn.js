import { ApiError } from '@curbloop/domain/errors.js';
// crypto.subtle exists only in a secure context, which plain HTTP on a LAN address is not.
import { sha256 } from '@noble/hashes/sha2.js';
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { base64urlnopad } from '@scure/base';
import { sendPublicRequest } from './httpClient.js';
import { queryClient } from './queryClient.js';
import { getTokens, setTokens } from './tokenStore.js';

const ATTEMPT_STORAGE_KEY = 'signInAttempt';
const REDIRECT_URI = `${location.origin}${import.meta.env.BASE_URL}sign-in`;

function generateSecret() {
  return base64urlnopad.encode(randomBytes(32));
}

/** Leaves for the identity provider: the authorization code flow with PKCE. */
export async function startSignIn(returnPath) {
  const { signIn } = await sendPublicRequest('GET', '/config');
  const attempt = {
    state: generateSecret(),
    nonce: generateSecret(),
    codeVerifier: generateSecret(),
    returnPath,
  };
  sessionStorage.setItem(ATTEMPT_STORAGE_KEY, JSON.stringify(attempt));
  const query = new URLSearchParams({
    client_id: signIn.clientId,
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    scope: 'openid',
    prompt: 'login',
    state: attempt.state,
    nonce: attempt.nonce,
    code_challenge: base64urlnopad.encode(sha256(utf8ToBytes(attempt.codeVerifier))),
    code_challenge_method: 'S256',
  });
  location.assign(`${signIn.authorizationEndpoint}?${query}`);
}

/**
 * @param {URLSearchParams} callbackQuery The query with which the provider returned.
 * @returns {Promise<string>} The path from which the sign-in started.
 */
export async function finishSignIn(callbackQuery) {
  const attempt = JSON.parse(sessionStorage.getItem(ATTEMPT_STORAGE_KEY));
  sessionStorage.removeItem(ATTEMPT_STORAGE_KEY);
  const code = callbackQuery.get('code');
  if (!code || !attempt || attempt.state !== callbackQuery.get('state')) {
    throw new ApiError(401, 'sign_in_refused', 'code is missing, or state is not from this tab');
  }
  const { codeVerifier, nonce, returnPath } = attempt;
  const authorization = { code, codeVerifier, nonce, redirectUri: REDIRECT_URI };
  setTokens(await sendPublicRequest('POST', '/auth/session', authorization));
  return returnPath;
}

export async function signOut() {
  const { refreshToken } = getTokens();
  setTokens(null);
  queryClient.clear();
  // The only copy of the token is gone, so a failed request leaves nothing that can be used.
  await sendPublicRequest('DELETE', '/auth/session', { refreshToken }).catch(() => {});
}
