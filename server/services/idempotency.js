import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes } from 'node:crypto';
import { RuleError } from '@curbloop/domain/errors.js';
import {
  insertIdempotencyRecord,
  lockIdempotencyKey,
  selectIdempotencyRecord,
} from '../db/idempotencyRecords.js';
import { runInTransaction } from './transaction.js';

const CIPHER = 'aes-256-gcm';
const IV_BYTES = 12;
const AUTH_TAG_BYTES = 16;

function hashValue(value) {
  return createHash('sha256').update(value).digest();
}

function encryptJson(value, secret) {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(CIPHER, secret, iv);
  return Buffer.concat([
    iv,
    cipher.update(JSON.stringify(value)),
    cipher.final(),
    cipher.getAuthTag(),
  ]);
}

function decryptJson(bytes, secret) {
  const decipher = createDecipheriv(CIPHER, secret, bytes.subarray(0, IV_BYTES));
  decipher.setAuthTag(bytes.subarray(-AUTH_TAG_BYTES));
  const ciphertext = bytes.subarray(IV_BYTES, -AUTH_TAG_BYTES);
  return JSON.parse(Buffer.concat([decipher.update(ciphertext), decipher.final()]));
}

function replayRecord(record, { key, secret, requestHash }) {
  const stored = decryptJson(record.encryptedResult, secret);
  if (stored.requestHash === requestHash) return stored.result;
  throw new RuleError(
    'idempotency_key_reused',
    `Idempotency-Key ${key} belongs to another request`,
  );
}

async function replayOrExecute(context, request, execute) {
  const { userId, secret, requestHash } = request;
  const keyHash = hashValue(secret);
  const record = await selectIdempotencyRecord(context.db, userId, keyHash);
  if (record) return replayRecord(record, request);

  const result = await execute(context);
  const isInserted = await insertIdempotencyRecord(context.db, {
    userId,
    keyHash,
    encryptedResult: encryptJson({ requestHash, result }, secret),
    createdAt: context.clock.now(),
  });
  if (isInserted) return result;
  // A request that is not atomic holds no lock, so a concurrent repeat can finish first.
  return replayRecord(await selectIdempotencyRecord(context.db, userId, keyHash), request);
}

/**
 * Calls `execute(context)` once per user and key, and returns its stored result to a repeat.
 *
 * @param {string} request.fingerprint Identifies the request, to detect a key that is used twice.
 * @param {boolean} request.isAtomic Commits the write and its result together, so that a crash
 *   cannot separate them. Otherwise no transaction is held while `execute` runs.
 */
export function runIdempotently(context, { userId, key, fingerprint, isAtomic }, execute) {
  // A result can hold another user's plate or address. It is encrypted with a secret derived from
  // the client's key, which is not stored, so that no readable copy outlives an account deletion.
  const secret = createHmac('sha256', context.config.signingKey)
    .update(`${userId}:${key}`)
    .digest();
  const request = { userId, key, secret, requestHash: hashValue(fingerprint).toString('hex') };
  if (!isAtomic) return replayOrExecute(context, request, execute);

  return runInTransaction(context, async (transaction) => {
    await lockIdempotencyKey(transaction.db, hashValue(secret));
    return replayOrExecute(transaction, request, execute);
  });
}
