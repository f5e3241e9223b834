import { SECOND_MS } from '@curbloop/domain/time.js';
import { AppError } from '../utils/AppError.js';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/**
 * Sends one HTTP request and parses its JSON response.
 *
 * @returns {Promise<{ status: number, body: any, serverTimeMs: number }>}
 * @throws {AppError} `timeout`, or `server_unreachable` when no response came from the API.
 */
export async function fetchJson(url, { method, headers, body }) {
  const controller = new AbortController();
  const timeoutId = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const isForm = body instanceof FormData;
  try {
    const response = await fetch(url, {
      method,
      headers: isForm ? headers : { ...headers, 'Content-Type': 'application/json' },
      body: isForm ? body : JSON.stringify(body),
      credentials: 'omit',
      signal: controller.signal,
    });
    const text = await response.text();
    return {
      status: response.status,
      body: response.status === 204 ? null : JSON.parse(text),
      serverTimeMs: Number(response.headers.get('Server-Time')),
    };
  } catch (error) {
    // expo/fetch does not reject with an AbortError, so the signal identifies a timeout.
    const code = controller.signal.aborted ? 'timeout' : 'server_unreachable';
    throw new AppError({ code, message: `${method} request failed: ${error.message}` });
  } finally {
    clearTimeout(timeoutId);
  }
}
