import { MINUTE_MS } from '@curbloop/domain/time.js';
import { secureTokenStore } from '../../adapters/secureTokenStore.js';
import { createHttpClient } from '../../api/httpClient.js';
import { device } from '../native/device.js';
import {
  advanceClock,
  createTestUser,
  startTestServer,
  testServer,
} from '../support/testServer.js';

startTestServer();

const REPORT = { lat: 40, lng: -83, type: 'empty' };

async function createSignedInClient() {
  const httpClient = createHttpClient({ apiUrl: testServer.url, tokenStore: secureTokenStore });
  await httpClient.saveTokens((await createTestUser()).getSession());
  return httpClient;
}

describe('httpClient', () => {
  afterEach(() => jest.useRealTimers());

  it('refreshes once when five requests get a 401 at once', async () => {
    const httpClient = await createSignedInClient();
    await advanceClock(16 * MINUTE_MS);

    await Promise.all(Array.from({ length: 5 }, () => httpClient.get('/me')));

    expect(device.requests.filter(({ path }) => path === '/auth/refresh')).toHaveLength(1);
  });

  it('refreshes an expired token before it sends a request', async () => {
    const httpClient = await createSignedInClient();
    await advanceClock(16 * MINUTE_MS);
    await httpClient.sendPublicRequest('GET', '/config');

    await httpClient.get('/me');

    expect(device.requests.map(({ path }) => path)).toEqual(['/config', '/auth/refresh', '/me']);
  });

  it('stays signed in when a refresh fails for lack of a network', async () => {
    const httpClient = await createSignedInClient();
    await advanceClock(16 * MINUTE_MS);
    device.getNetworkFault = ({ path }) => path === '/auth/refresh' && 'unreachable';
    await expect(httpClient.get('/me')).rejects.toMatchObject({ code: 'server_unreachable' });

    device.getNetworkFault = () => null;

    await expect(httpClient.get('/me')).resolves.toMatchObject({ points: 0 });
  });

  it('applies a write once when it is repeated after a lost response and another write', async () => {
    const httpClient = await createSignedInClient();
    device.getNetworkFault = () => 'lostResponse';
    await expect(httpClient.post('/reports', REPORT)).rejects.toThrow();
    device.getNetworkFault = () => null;
    await httpClient.patch('/me', { tutorialDone: true });

    await httpClient.post('/reports', REPORT);

    expect((await httpClient.get('/me')).points).toBe(5);
  });

  it('applies a write once when it is repeated before its response', async () => {
    const httpClient = await createSignedInClient();

    await Promise.all([httpClient.post('/reports', REPORT), httpClient.post('/reports', REPORT)]);

    expect((await httpClient.get('/me')).points).toBe(5);
  });

  it('stays signed in when the response to a refresh is lost for minutes', async () => {
    const httpClient = await createSignedInClient();
    await advanceClock(16 * MINUTE_MS);
    device.getNetworkFault = ({ path }) => path === '/auth/refresh' && 'lostResponse';
    await expect(httpClient.get('/me')).rejects.toMatchObject({ code: 'server_unreachable' });
    await advanceClock(5 * MINUTE_MS);

    device.getNetworkFault = () => null;

    await expect(httpClient.get('/me')).resolves.toMatchObject({ points: 0 });
  });

  it('applies two identical writes that were each answered', async () => {
    const httpClient = await createSignedInClient();
    await httpClient.post('/reports', REPORT);

    await httpClient.post('/reports', REPORT);

    expect((await httpClient.get('/me')).points).toBe(10);
  });

  it('rejects a response that arrives after sign-out', async () => {
    const httpClient = await createSignedInClient();
    const pendingUser = httpClient.get('/me');

    await httpClient.clearTokens();

    await expect(pendingUser).rejects.toMatchObject({ code: 'signed_out' });
  });

  it('times out after 15 seconds', async () => {
    const httpClient = await createSignedInClient();
    device.getNetworkFault = () => 'stalled';
    jest.useFakeTimers();
    const pendingError = httpClient.get('/me').catch((error) => error);

    await jest.advanceTimersByTimeAsync(15_000);

    expect((await pendingError).code).toBe('timeout');
  });
});
