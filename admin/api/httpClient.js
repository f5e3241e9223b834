import { ApiError } from '@curbloop/domain/errors.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import { getTokens, setTokens } from './tokenStore.js';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

let pendingRefresh = null;

/** @throws {ApiError} `server_unreachable` when no answer comes from the API itself. */
export async function sendPublicRequest(method, path, body, headers) {
  let response;
  let result;
  try {
    response = await fetch(path, {
      method,
      headers: { 'Content-Type': 'application/json', ...headers },
      body: JSON.stringify(body),
      signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    });
    result = response.status === 204 ? null : await response.json();
  } catch (error) {
    throw new ApiError(0, 'server_unreachable', `${method} ${path} failed: ${error.message}`);
  }
  if (!response.ok) throw new ApiError(response.status, result.error.code, result.error.message);
  return result;
}

async function refreshTokens({ refreshToken }) {
  const tokens = await sendPublicRequest('POST', '/auth/refresh', { refreshToken }).catch(
    (error) => {
      if (error.status !== 401) throw error;
      return null;
    },
  );
  const hasSignedOut = getTokens() === null;
  if (!hasSignedOut) setTokens(tokens);
}

function sendWithTokens(tokens, method, path, body) {
  return sendPublicRequest(method, path, body, { Authorization: `Bearer ${tokens?.accessToken}` });
}

/** Sends a request as the signed-in user. Requests that are refused together share one refresh. */
export async function sendRequest(method, path, body) {
  const tokens = getTokens();
  try {
    return await sendWithTokens(tokens, method, path, body);
  } catch (error) {
    if (error.status !== 401 || !tokens) throw error;
    if (getTokens()?.accessToken === tokens.accessToken) {
      pendingRefresh ??= refreshTokens(tokens).finally(() => (pendingRefresh = null));
      await pendingRefresh;
    }
    return sendWithTokens(getTokens(), method, path, body);
  }
}
