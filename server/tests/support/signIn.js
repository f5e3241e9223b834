import { submitSignInPage } from '@curbloop/dev/signInPage.js';
import * as oidc from 'openid-client';
import { sendAnonymousRequest } from './testServer.js';

/** Signs in at the provider and returns the body for `POST /auth/session`. */
export async function authorizeLogin({ authorizationEndpoint, clientId }, login) {
  const redirectUri = 'app.curbloop://sign-in';
  const codeVerifier = oidc.randomPKCECodeVerifier();
  const nonce = oidc.randomNonce();
  const query = new URLSearchParams({
    client_id: clientId,
    response_type: 'code',
    scope: 'openid',
    redirect_uri: redirectUri,
    code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
    nonce,
  });
  const callbackUrl = new URL(await submitSignInPage(`${authorizationEndpoint}?${query}`, login));
  return { code: callbackUrl.searchParams.get('code'), codeVerifier, redirectUri, nonce };
}

export function signOut({ refreshToken }) {
  return sendAnonymousRequest('DELETE', '/auth/session', { refreshToken });
}
