import { readFile } from 'node:fs/promises';
import { idSchema } from '@curbloop/domain/schemas.js';
import { createDatabase } from '@curbloop/server/db/database.js';
import { handleError } from '@curbloop/server/middleware/errorHandler.js';
import { parseInput } from '@curbloop/server/routes/validation.js';
import express from 'express';
import { createFakeProcessor, PAGES_PATH } from './fakeProcessor.js';
import { faultSchema, injectFaults, setFault } from './faults.js';
import { createHostedPagesRouter } from './hostedPages.js';

/** Dev routes that read the fake processor's own records and set its faults. */
function createInspectionRouter(db) {
  const router = express.Router();

  router.get('/', async (request, response) => {
    const totals = await db.queryRow(
      `SELECT
         (SELECT coalesce(sum(paid_cents), 0)::bigint
          FROM fake_processor.checkouts
          WHERE booking_id = $1) AS charged_cents,
         (SELECT coalesce(sum(refunds.amount_cents), 0)::bigint
          FROM fake_processor.refunds JOIN fake_processor.checkouts USING (payment_id)
          WHERE booking_id = $1) AS refunded_cents`,
      [parseInput(idSchema, request.query.bookingId, 'bookingId')],
    );
    response.json(totals);
  });

  router.get('/transfers', async (request, response) => {
    const totals = await db.queryRow(
      `SELECT coalesce(sum(amount_cents), 0)::bigint AS transferred_cents
       FROM fake_processor.transfers JOIN fake_processor.accounts ON accounts.id = account_id
       WHERE accounts.reference = $1`,
      [parseInput(idSchema, request.query.hostId, 'hostId')],
    );
    response.json(totals);
  });

  router.post('/faults', express.json(), async (request, response) => {
    await setFault(db, parseInput(faultSchema, request.body, 'body'));
    response.sendStatus(204);
  });

  return router;
}

/**
 * The fake keeps its records in a PostgreSQL schema of its own, so that they survive a restart and
 * every dev server on that database shares them.
 *
 * @returns The `PaymentProcessor` adapter, and a router with its hosted pages and dev routes.
 */
export async function createFakePayments({ config, clock, pool }) {
  const db = createDatabase(pool);
  await db.execute(await readFile(new URL('schema.sql', import.meta.url), 'utf8'));

  const router = express.Router();
  const hostedPages = createHostedPagesRouter({ db, clock, serverUrl: config.publicUrl });
  router.use(PAGES_PATH, hostedPages, handleError);
  router.use('/dev/payments', createInspectionRouter(db), handleError);
  return { processor: injectFaults(createFakeProcessor({ db, clock }), db), router };
}
