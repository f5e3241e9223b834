import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { requireSuccess } from '@curbloop/dev/apiClient.js';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { startDevServer } from '@curbloop/dev/server/devServer.js';
import { createBboxAround, formatBbox } from '@curbloop/domain/map/geometry.js';
import { afterAll, afterEach, describe, it } from 'vitest';
import { removeMapPin, saveMapPin } from '../../services/map/mapPins.js';
import { runInTransaction } from '../../services/transaction.js';
import { postReport } from '../support/fixtures.js';
import { startListenerProxy } from '../support/operations/listenerProxy.js';
import { sendAsUser, waitUntil } from '../support/operations/serverProcess.js';
import { connectSocket, waitForChange } from '../support/sockets.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

const { context } = await startTestServer();
const proxy = await startListenerProxy(context.config.databaseUrl);
const secondServer = await startDevServer({
  PORT: '0',
  LOG_LEVEL: 'error',
  DATABASE_URL: proxy.url,
  DATA_DIRECTORY: context.config.dataDirectory,
});
const user = await createTestUser();

function sendToSecondServer(method, path, body) {
  return requireSuccess(sendAsUser(secondServer, user, method, path, { body }));
}

/** A phone on the second server that has read a new area, and so cached it, and watches it. */
async function openMap() {
  const position = createUniquePosition();
  const bbox = formatBbox(createBboxAround(position, 1000));
  const socket = await connectSocket(user, secondServer.url);
  await socket.emitWithAck('watchViewport', bbox);

  async function readPinIds() {
    const { reports, parkingInfo } = await sendToSecondServer('GET', `/map?bbox=${bbox}`);
    return [...reports, ...parkingInfo].map(({ id }) => id);
  }
  function waitForPinIds() {
    return waitUntil(async () => {
      const pinIds = await readPinIds();
      return pinIds.length > 0 && pinIds;
    });
  }
  await readPinIds();
  return { position, socket, readPinIds, waitForPinIds };
}

/** Commits, and runs none of the callbacks that follow a commit. */
function commitWithoutCallbacks(write) {
  return runInTransaction(context, ({ db }) =>
    write({ ...context, db: { ...db, afterCommit() {} } }),
  );
}

describe('a second server on the same database', () => {
  afterEach(() => proxy.restoreListener());
  afterAll(() => secondServer.close());

  it("has evicted a cell by the time it tells a phone of the first server's write", async () => {
    const { position, socket, readPinIds } = await openMap();
    const refetchedIds = waitForChange(socket, 'map').then(readPinIds);

    const report = await postReport(user, position);

    assert.deepEqual(await refetchedIds, [report.id]);
  });

  it('shows a pin whose writer died right after the commit', async () => {
    const { position, socket, readPinIds } = await openMap();
    const refetchedIds = waitForChange(socket, 'map').then(readPinIds);
    const pin = { id: randomUUID(), ...position };

    await commitWithoutCallbacks((transaction) => saveMapPin(transaction, 'parkingInfo', pin));

    assert.deepEqual(await refetchedIds, [pin.id]);
  });

  it('drops a pin whose remover died right after the commit', async () => {
    const { position, socket, readPinIds } = await openMap();
    const [report] = await Promise.all([
      postReport(user, position),
      waitForChange(socket, 'map').then(readPinIds),
    ]);
    const refetchedIds = waitForChange(socket, 'map').then(readPinIds);

    await commitWithoutCallbacks((transaction) => removeMapPin(transaction, report.id));

    assert.deepEqual(await refetchedIds, []);
  });

  it('shows its own write on the next read, without the notification', async () => {
    const { position, readPinIds } = await openMap();
    proxy.stallListener();

    const report = await sendToSecondServer('POST', '/reports', { ...position, type: 'full' });

    assert.deepEqual(await readPinIds(), [report.id]);
  });

  it('shows a write while its listener is stalled', async () => {
    const { position, waitForPinIds } = await openMap();
    proxy.stallListener();

    const report = await postReport(user, position);

    assert.deepEqual(await waitForPinIds(), [report.id]);
  });

  it('tells its phones to refetch what they missed once its listener reconnects', async () => {
    const { position, socket, readPinIds } = await openMap();
    proxy.blockListener();
    const report = await postReport(user, position);
    const refetchedIds = waitForChange(socket, 'map').then(readPinIds);

    proxy.restoreListener();

    assert.deepEqual(await refetchedIds, [report.id]);
  });

  it('shows a write while its listener cannot reconnect', async () => {
    const { position, waitForPinIds } = await openMap();
    proxy.blockListener();

    const report = await postReport(user, position);

    assert.deepEqual(await waitForPinIds(), [report.id]);
  });
});
