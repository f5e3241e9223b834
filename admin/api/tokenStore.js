// sessionStorage ends a staff sign-in with its tab, which suits a shared computer.
const STORAGE_KEY = 'tokens';
const listeners = new Set();

export function getTokens() {
  return JSON.parse(sessionStorage.getItem(STORAGE_KEY));
}

/** @param {{ accessToken: string, refreshToken: string } | null} tokens */
export function setTokens(tokens) {
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(tokens, ['accessToken', 'refreshToken']));
  listeners.forEach((listener) => listener());
}

export function subscribeToTokens(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
