import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { createUniquePosition } from '@curbloop/dev/fixtures/positions.js';
import { describe, it } from 'vitest';
import { getPointsBalance } from '../support/fixtures.js';
import { lockTable } from '../support/operations/locks.js';
import { createTestUser, startTestServer } from '../support/testServer.js';

const { db } = (await startTestServer({ LOG_LEVEL: 'silent' })).context;

describe('a terminated connection', () => {
  const report = { ...createUniquePosition(), type: 'empty' };
  const headers = { 'idempotency-key': 'key-1' };

  /** Terminates the connection after the report and its points are written, before the commit. */
  async function postInterruptedReport(user) {
    const lock = await lockTable('idempotency_records');
    const response = user.post('/reports', report, headers);
    const processIds = await lock.waitForBlockedStatements(1);
    await db.execute('SELECT pg_terminate_backend(unnest($1::integer[]))', [processIds]);
    await response;
    await lock.release();
    return response;
  }

  it('gives its request a 503', async () => {
    const { status } = await postInterruptedReport(await createTestUser());

    assert.equal(status, 503);
  });

  it('lets a retry with the same key apply the write once', async () => {
    const user = await createTestUser();
    await postInterruptedReport(user);

    await user.post('/reports', report, headers);

    assert.equal(await getPointsBalance(user), 5);
  });
});

describe('runTransaction', () => {
  it('commits both sides of a deadlock', async () => {
    const lockEvents = new EventEmitter();
    const firstLocks = Promise.all([once(lockEvents, '1'), once(lockEvents, '2')]);
    function lockInOrder(firstKey, secondKey) {
      return db.runTransaction(async (transactionDb) => {
        await transactionDb.execute('SELECT pg_advisory_xact_lock($1)', [firstKey]);
        lockEvents.emit(firstKey);
        await firstLocks;
        await transactionDb.execute('SELECT pg_advisory_xact_lock($1)', [secondKey]);
        return 'committed';
      });
    }

    const results = await Promise.all([lockInOrder('1', '2'), lockInOrder('2', '1')]);

    assert.deepEqual(results, ['committed', 'committed']);
  });

  it('does not report a faulty statement as an outage', async () => {
    const transaction = db.runTransaction((transactionDb) => transactionDb.execute('SELECT 1 / 0'));

    await assert.rejects(transaction, { message: 'division by zero' });
  });

  it('continues after afterCommit callbacks that throw or reject', async () => {
    let hasLastCallbackRun = false;

    await db.runTransaction(({ afterCommit }) => {
      afterCommit(() => assert.fail('synchronous failure'));
      afterCommit(() => Promise.reject(new Error('asynchronous failure')));
      afterCommit(() => (hasLastCallbackRun = true));
    });

    assert.equal(hasLastCallbackRun, true);
  });
});
