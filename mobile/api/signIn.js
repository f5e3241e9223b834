import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { AppError } from '../utils/AppError.js';

/** Opens the identity provider. Returns the new session, or null if the user closed its page. */
export async function requestSession(httpClient, { clientId, authorizationEndpoint }) {
  const redirectUri = makeRedirectUri({ scheme: 'app.curbloop', path: 'sign-in' });
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid'],
    prompt: Prompt.Login,
    extraParams: { nonce },
  });

  const result = await request.promptAsync(
    { authorizationEndpoint },
    { preferEphemeralSession: true },
  );
  if (result.type === 'error')
    throw new AppError({ code: 'sign_in_refused', message: result.error.message });
  if (result.type !== 'success') return null;

  const { codeVerifier } = request;
  return httpClient.sendPublicRequest('POST', '/auth/session', {
    code: result.params.code,
    codeVerifier,
    redirectUri,
    nonce,
  });
}
