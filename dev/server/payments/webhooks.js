import { createHmac, timingSafeEqual } from 'node:crypto';
import { ValidationError } from '@curbloop/domain/errors.js';
import { sendRequest } from '../../apiClient.js';

const SIGNATURE_HEADER = 'fake-processor-signature';
const SIGNING_SECRET = 'development-only-webhook-secret';

function calculateSignature(rawBody) {
  return createHmac('sha256', SIGNING_SECRET).update(rawBody).digest();
}

export function verifySignature(rawBody, headers) {
  const expected = calculateSignature(rawBody);
  const received = Buffer.from(headers[SIGNATURE_HEADER] ?? '', 'hex');
  if (received.length !== expected.length || !timingSafeEqual(received, expected)) {
    throw new ValidationError(`${SIGNATURE_HEADER} does not match the request body`);
  }
}

export function createSignedWebhook(event) {
  const rawBody = Buffer.from(JSON.stringify({ events: [event] }));
  return { rawBody, headers: { [SIGNATURE_HEADER]: calculateSignature(rawBody).toString('hex') } };
}

export function sendWebhook(serverUrl, { rawBody, headers }) {
  return sendRequest(serverUrl, 'POST', '/payments/webhook', { body: rawBody, headers });
}

/** Sends `webhookCount` copies of `event` at once, and resolves when all are answered. */
export async function deliverEvent(serverUrl, event, webhookCount) {
  const webhook = createSignedWebhook(event);
  await Promise.all(Array.from({ length: webhookCount }, () => sendWebhook(serverUrl, webhook)));
}
