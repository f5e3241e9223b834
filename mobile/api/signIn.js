import AsyncStorage from '@react-native-async-storage/async-storage';
import { AuthRequest, makeRedirectUri, Prompt } from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { parse as parseLink } from 'expo-linking';
import { AppError } from '../utils/AppError.js';

/** The request is stored because Android can end the app's process while the browser is open. */
export const SIGN_IN_REQUEST_KEY = 'signInRequest';

/** Opens the identity provider. Returns its redirect URL, or null if the browser reported none. */
export async function openSignInPage(httpClient) {
  const { signIn } = await httpClient.sendPublicRequest('GET', '/config');
  const discovery = { authorizationEndpoint: signIn.authorizationEndpoint };
  const nonce = randomUUID();
  const request = new AuthRequest({
    clientId: signIn.clientId,
    redirectUri: makeRedirectUri({ scheme: 'app.curbloop', path: 'sign-in' }),
    scopes: ['openid'],
    prompt: Prompt.Login,
    extraParams: { nonce },
  });
  const url = await request.makeAuthUrlAsync(discovery);
  const { state, codeVerifier, redirectUri } = request;
  await AsyncStorage.setItem(
    SIGN_IN_REQUEST_KEY,
    JSON.stringify({ state, codeVerifier, redirectUri, nonce }),
  );

  const result = await request.promptAsync(discovery, { url, preferEphemeralSession: true });
  return result.url ?? null;
}

/**
 * @returns The new session, or null if `redirectUrl` does not answer this phone's latest request.
 * @throws {AppError} `sign_in_refused`
 */
export async function requestSession(httpClient, redirectUrl) {
  const { state, code, error } = parseLink(redirectUrl).queryParams;
  const request = JSON.parse(await AsyncStorage.getItem(SIGN_IN_REQUEST_KEY));
  if (!request || request.state !== state) return null;

  await AsyncStorage.removeItem(SIGN_IN_REQUEST_KEY);
  if (!code) {
    throw new AppError({ code: 'sign_in_refused', message: `the redirect's error is ${error}` });
  }
  const { codeVerifier, redirectUri, nonce } = request;
  return httpClient.sendPublicRequest('POST', '/auth/session', {
    code,
    codeVerifier,
    redirectUri,
    nonce,
  });
}
