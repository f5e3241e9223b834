import { AuthenticationError, UnavailableError, ValidationError } from '@curbloop/domain/errors.js';
import { SECOND_MS } from '@curbloop/domain/time.js';
import * as oidc from 'openid-client';

const REQUEST_TIMEOUT_SECONDS = 10;

function isRefusedGrant(error) {
  return error.error === 'invalid_grant' || error.code === 'OAUTH_JWT_CLAIM_COMPARISON_FAILED';
}

/**
 * The identity adapter: an OpenID Connect client, plus user deletion through Keycloak's admin API.
 *
 * @param {string} options.issuer A Keycloak realm URL, ending in `/realms/<name>`.
 * @param {string} options.adminUrl That realm in the admin API, ending in `/admin/realms/<name>`.
 * @param {(redirectUri: string) => boolean} options.isRedirectUriAllowed
 */
export function createOidcIdentity({
  issuer,
  adminUrl,
  clientId,
  clientSecret,
  isRedirectUriAllowed,
}) {
  let client;

  // Discovery waits for the first sign-in, so that the API starts while the provider is down.
  async function discoverClient() {
    const metadata = { client_secret: clientSecret, id_token_signed_response_alg: 'RS256' };
    const execute = [oidc.enableNonRepudiationChecks];
    if (issuer.startsWith('http:')) execute.push(oidc.allowInsecureRequests);
    try {
      client ??= await oidc.discovery(new URL(issuer), clientId, metadata, undefined, {
        execute,
        timeout: REQUEST_TIMEOUT_SECONDS,
      });
    } catch (error) {
      throw new UnavailableError('identity provider', error);
    }
    return client;
  }

  return {
    /** What a client needs to start the authorization code flow. */
    getSignInSettings() {
      return { clientId, authorizationEndpoint: `${issuer}/protocol/openid-connect/auth` };
    },

    /**
     * @returns {Promise<{ authSubject: string, loginName: string }>} The user who signed in.
     * @throws {AuthenticationError} The code, its verifier or the nonce is wrong.
     */
    async exchangeCode({ code, codeVerifier, redirectUri, nonce }) {
      if (!isRedirectUriAllowed(redirectUri)) {
        throw new ValidationError(`redirectUri is not registered; received ${redirectUri}`);
      }
      const configuration = await discoverClient();
      const callbackUrl = new URL(`${redirectUri}?${new URLSearchParams({ code, iss: issuer })}`);
      try {
        const tokens = await oidc.authorizationCodeGrant(configuration, callbackUrl, {
          pkceCodeVerifier: codeVerifier,
          expectedNonce: nonce,
        });
        // OpenID Connect makes preferred_username optional.
        const { sub: authSubject, preferred_username: loginName = authSubject } = tokens.claims();
        return { authSubject, loginName };
      } catch (error) {
        if (!isRefusedGrant(error)) throw new UnavailableError('identity provider', error);
        throw new AuthenticationError('sign_in_refused', 'code, codeVerifier or nonce is invalid');
      }
    },

    /** Idempotent: a subject that the provider does not know counts as deleted. */
    async deleteUser(subject) {
      const configuration = await discoverClient();
      const tokens = await oidc.clientCredentialsGrant(configuration);
      const response = await fetch(`${adminUrl}/users/${encodeURIComponent(subject)}`, {
        method: 'DELETE',
        headers: { Authorization: `Bearer ${tokens.access_token}` },
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_SECONDS * SECOND_MS),
      });
      if (!response.ok && response.status !== 404) {
        throw new Error(
          `identity provider answered a user deletion with status ${response.status}`,
        );
      }
    },
  };
}
