import { MINUTE_MS, SECOND_MS } from '@curbloop/domain/time.js';
import { randomUUID } from 'expo-crypto';
import { jwtDecode } from 'jwt-decode';
import { AppError } from '../utils/AppError.js';
import { fetchJson } from './transport.js';

const REFRESH_MARGIN_MS = 30 * SECOND_MS;
const RETRY_WINDOW_MS = 10 * MINUTE_MS;

function appendQuery(path, query = {}) {
  const entries = Object.entries(query).filter(([, value]) => value != null);
  return entries.length > 0 ? `${path}?${new URLSearchParams(entries)}` : path;
}

/** The app's one HTTP client. It holds the tokens, refreshes them, and tracks the server's clock. */
export function createHttpClient({ apiUrl, tokenStore }) {
  let tokens = null;
  let pendingRefresh = null;
  // Never stored, so only this process can repeat a refresh whose response was lost.
  const attemptId = randomUUID();
  let signOutCount = 0;
  let clockOffsetMs = 0;
  let handleSessionRefused;
  // Repeating a POST that got no answer reuses its key, so that the server applies it once.
  const unansweredPosts = new Map();

  function getServerTimeMs() {
    return Date.now() + clockOffsetMs;
  }

  async function sendPublicRequest(method, path, body, headers) {
    const response = await fetchJson(`${apiUrl}${path}`, { method, body, headers });
    if (response.serverTimeMs) clockOffsetMs = response.serverTimeMs - Date.now();
    if (response.status >= 400) {
      throw new AppError({ ...response.body.error, status: response.status });
    }
    return response.body;
  }

  async function saveTokens({ accessToken, refreshToken }) {
    tokens = { accessToken, refreshToken };
    await tokenStore.saveTokens(tokens);
  }

  async function requestNewTokens() {
    const { refreshToken } = tokens;
    try {
      const session = await sendPublicRequest('POST', '/auth/refresh', { refreshToken, attemptId });
      // The user can sign out while the request is in flight.
      if (tokens?.refreshToken === refreshToken) await saveTokens(session);
      return session.accessToken;
    } catch (error) {
      if (error.status === 401 && tokens?.refreshToken === refreshToken) handleSessionRefused();
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** A usable access token other than `refusedToken`. Concurrent callers share one refresh. */
  async function getAccessToken(refusedToken) {
    if (!tokens) {
      throw new AppError({ code: 'signed_out', message: 'no tokens are stored', status: 401 });
    }
    const { accessToken } = tokens;
    const remainingMs = jwtDecode(accessToken).exp * SECOND_MS - getServerTimeMs();
    if (accessToken !== refusedToken && remainingMs > REFRESH_MARGIN_MS) return accessToken;
    pendingRefresh ??= requestNewTokens();
    return pendingRefresh;
  }

  async function sendRequest(method, path, body, headers) {
    const initialSignOutCount = signOutCount;

    // A late response must not be cached for the next user, nor be retried with their token.
    function assertSameSession() {
      if (signOutCount === initialSignOutCount) return;
      throw new AppError({
        code: 'signed_out',
        message: `the session ended during ${method} ${path}`,
        status: 401,
      });
    }

    function sendWithToken(accessToken) {
      return sendPublicRequest(method, path, body, {
        ...headers,
        Authorization: `Bearer ${accessToken}`,
      }).finally(assertSameSession);
    }

    const accessToken = await getAccessToken();
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.status !== 401 || error.code === 'signed_out') throw error;
      return sendWithToken(await getAccessToken(accessToken));
    }
  }

  function sendWrite(method, path, body = {}, key = randomUUID()) {
    return sendRequest(method, path, body, { 'Idempotency-Key': key });
  }

  /** @param {object} [intent] Identifies a repeat when `body` differs between tries, as a GPS fix does. */
  async function sendPost(path, body, intent = body) {
    if (intent instanceof FormData) return sendWrite('POST', path, body);

    const signature = JSON.stringify([path, intent]);
    const earlierPost = unansweredPosts.get(signature);
    const isRetry = earlierPost && Date.now() - earlierPost.sentAtMs < RETRY_WINDOW_MS;
    const post = isRetry ? earlierPost : { key: randomUUID(), sentAtMs: Date.now() };
    // Stored before sending, so that the second tap of a double tap is a repeat too.
    unansweredPosts.set(signature, post);
    try {
      const result = await sendWrite('POST', path, body, post.key);
      unansweredPosts.delete(signature);
      return result;
    } catch (error) {
      if (!error.isTransient) unansweredPosts.delete(signature);
      throw error;
    }
  }

  return {
    apiUrl,
    get: (path, query) => sendRequest('GET', appendQuery(path, query)),
    post: sendPost,
    put: (path, body) => sendWrite('PUT', path, body),
    patch: (path, body) => sendWrite('PATCH', path, body),
    delete: (path, body) => sendWrite('DELETE', path, body),
    sendPublicRequest,
    getAccessToken,
    getServerTimeMs,
    saveTokens,
    /** @returns {Promise<boolean>} Whether tokens were stored. */
    async restoreTokens() {
      tokens = await tokenStore.loadTokens();
      return tokens !== null;
    },
    /** @returns The tokens that were in use, if any. */
    async clearTokens() {
      const previousTokens = tokens;
      tokens = null;
      signOutCount += 1;
      await tokenStore.clearTokens();
      return previousTokens;
    },
    onSessionRefused(handler) {
      handleSessionRefused = handler;
    },
  };
}
