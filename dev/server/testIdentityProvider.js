import { generateKeyPairSync, randomUUID } from 'node:crypto';
import express from 'express';
import Provider from 'oidc-provider';
import { renderHtmlPage } from './htmlPage.js';
import { DEMO_LOGINS, getTestLogin, getTestSubject } from './testLogins.js';

// The paths follow Keycloak's, so that the production identity adapter runs unchanged.
export const REALM_PATH = '/identity/realms/curbloop';
export const AUTHORIZATION_PATH = '/protocol/openid-connect/auth';
const RECORD_TTL_SECONDS = 600;

const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** A development build, Expo Go, the preview and the staff site each return to `/sign-in`. */
export function isDevRedirectUri(redirectUri) {
  return /^(app\.curbloop|exp|https?):\/\/(.+\/)?sign-in$/.test(redirectUri);
}

function renderSignInPage() {
  const buttons = DEMO_LOGINS.map(
    ({ login, displayName, description }) =>
      `<button class="card" name="login" value="${login}">${displayName}<small>${description}</small></button>`,
  );
  return renderHtmlPage(
    'Test sign-in',
    `<p>These demo accounts exist only in development.</p>
     <form method="post">${buttons.join('')}</form>
     <form method="post">
       <label>Another test login<input name="login" required maxlength="60" autocapitalize="none"></label>
       <button>Continue</button>
     </form>`,
  );
}

/** The storage interface of oidc-provider, for one record type. */
function createMemoryStore() {
  const records = new Map();
  return {
    upsert: async (id, record) => records.set(id, record),
    find: async (id) => records.get(id),
    findByUid: async (uid) => [...records.values()].find((record) => record.uid === uid),
    consume: async (id) => (records.get(id).consumed = true),
    destroy: async (id) => records.delete(id),
    async revokeByGrantId() {},
  };
}

function createProvider({ issuer, clientId, clientSecret }) {
  const recordTypes = [
    'AccessToken',
    'ClientCredentials',
    'Grant',
    'IdToken',
    'Interaction',
    'Session',
  ];
  const provider = new Provider(issuer, {
    adapter: () => createMemoryStore(),
    clients: [
      {
        client_id: clientId,
        client_secret: clientSecret,
        application_type: 'native',
        grant_types: ['authorization_code', 'client_credentials'],
        redirect_uris: ['app.curbloop://sign-in'],
        token_endpoint_auth_method: 'client_secret_post',
      },
    ],
    claims: { openid: ['sub', 'preferred_username'] },
    cookies: { keys: [randomUUID()] },
    expiresWithSession: () => false,
    features: { devInteractions: { enabled: false }, clientCredentials: { enabled: true } },
    findAccount: (koaContext, accountId) => ({
      accountId,
      claims: () => ({ sub: accountId, preferred_username: getTestLogin(accountId) }),
    }),
    interactions: { url: (koaContext, interaction) => `/identity/interactions/${interaction.uid}` },
    jwks: { keys: [privateKey.export({ format: 'jwk' })] },
    pkce: { required: () => true },
    routes: { authorization: AUTHORIZATION_PATH },
    ttl: Object.fromEntries(recordTypes.map((type) => [type, RECORD_TTL_SECONDS])),
  });
  provider.Client.prototype.redirectUriAllowed = isDevRedirectUri;
  return provider;
}

/** An OpenID provider whose page lists the test logins. `options.issuer` ends in `REALM_PATH`. */
export function createTestIdentityProvider(options) {
  const provider = createProvider(options);
  const deletedSubjects = [];
  const router = express.Router();

  router.get('/identity/interactions/:uid', (request, response) =>
    response.send(renderSignInPage()),
  );

  router.post('/identity/interactions/:uid', express.urlencoded(), async (request, response) => {
    const accountId = getTestSubject(request.body.login.trim());
    const grant = new provider.Grant({ accountId, clientId: options.clientId });
    grant.addOIDCScope('openid');
    const result = { login: { accountId }, consent: { grantId: await grant.save() } };
    const resumeUrl = await provider.interactionResult(request, response, result);
    response.redirect(303, new URL(resumeUrl).pathname);
  });

  router.delete('/identity/admin/realms/curbloop/users/:subject', async (request, response) => {
    const accessToken = request.headers.authorization?.split(' ')[1];
    if (!(await provider.ClientCredentials.find(accessToken))) return response.sendStatus(401);
    deletedSubjects.push(request.params.subject);
    response.sendStatus(204);
  });

  router.use(REALM_PATH, provider.callback());
  return { router, deletedSubjects };
}
