import { request } from 'undici';

/**
 * Does what a person does in the browser: opens `authorizationUrl` and picks `login`.
 *
 * @returns {Promise<string>} The redirect URL, with its `code` and `state`.
 */
export async function submitSignInPage(authorizationUrl, login) {
  const cookies = [];

  async function getRedirectUrl(url, { method = 'GET', headers, body } = {}) {
    const response = await request(url, {
      method,
      body,
      headers: { ...headers, cookie: cookies.join('; ') },
    });
    await response.body.dump();
    cookies.push(
      ...[response.headers['set-cookie'] ?? []].flat().map((cookie) => cookie.split(';')[0]),
    );
    return new URL(response.headers.location, url).href;
  }

  const pageUrl = await getRedirectUrl(authorizationUrl);
  const resumeUrl = await getRedirectUrl(pageUrl, {
    method: 'POST',
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: `login=${encodeURIComponent(login)}`,
  });
  return getRedirectUrl(resumeUrl);
}
