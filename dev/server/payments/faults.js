import * as z from 'zod';

const NETWORK_METHODS = [
  'createCheckout',
  'getCheckout',
  'closeCheckout',
  'refundPayment',
  'findRefund',
  'startOnboarding',
  'syncPayoutAccount',
  'createTransfer',
  'findTransfer',
];

/**
 * `fail_once` rejects the next call without effect. `lost_reply` lets the next call take effect and
 * then rejects. `down` rejects every call until the fault is set to `none`. Without `method`, the
 * fault applies to every method.
 */
export const faultSchema = z.object({
  fault: z.enum(['fail_once', 'lost_reply', 'down', 'none']),
  method: z.enum(NETWORK_METHODS).optional(),
});

export async function setFault(db, { fault, method }) {
  await db.execute(
    `INSERT INTO fake_processor.faults (method, fault) SELECT unnest($1::text[]), $2
     ON CONFLICT (method) DO UPDATE SET fault = $2`,
    [method ? [method] : NETWORK_METHODS, fault],
  );
}

async function takeFault(db, method) {
  const row = await db.queryRow(
    `WITH consumed AS (
       DELETE FROM fake_processor.faults WHERE method = $1 AND fault <> 'down' RETURNING fault
     )
     SELECT fault FROM consumed
     UNION ALL
     SELECT fault FROM fake_processor.faults WHERE method = $1 AND fault = 'down'`,
    [method],
  );
  return row?.fault;
}

export function injectFaults(processor, db) {
  async function callWithFault(method, request) {
    const fault = await takeFault(db, method);
    if (fault === 'down' || fault === 'fail_once') throw new Error(`${method}: connection refused`);
    const result = await processor[method](request);
    if (fault === 'lost_reply') throw new Error(`${method}: no reply within the timeout`);
    return result;
  }

  const methodEntries = NETWORK_METHODS.map((method) => [
    method,
    (request) => callWithFault(method, request),
  ]);
  return { ...processor, ...Object.fromEntries(methodEntries) };
}
