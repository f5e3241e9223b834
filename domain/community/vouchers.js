import * as z from 'zod';
import { ValidationError } from '../errors.js';
import { createTextSchema, idSchema, timestampSchema } from '../schemas.js';

const MAX_VOUCHER_POINTS_COST = 100_000;
const MAX_VOUCHER_CODE_LENGTH = 40;
const MAX_VOUCHER_CODES_PER_PASTE = 2000;

const LINE_BREAK = /\r\n|[\n\r\u2028\u2029]/;
// Byte order marks, zero-width spaces and direction marks.
const FORMAT_CHARACTERS = /[\u200B-\u200F\u2060\uFEFF]/g;
const COLUMN_SEPARATOR = /[\t,;]/;

const codeSchema = createTextSchema({ maxLength: MAX_VOUCHER_CODE_LENGTH });
const pointsCostSchema = z.int().min(1).max(MAX_VOUCHER_POINTS_COST);

function createCodesError(problem) {
  return new ValidationError(`codes: ${problem}`);
}

function parseCodeLine(line, lineNumber) {
  const text = line.replace(FORMAT_CHARACTERS, '').trim();
  if (COLUMN_SEPARATOR.test(text)) {
    throw createCodesError(
      `line ${lineNumber} must hold one code, with no tab, comma or semicolon`,
    );
  }
  const code = text.replace(/\s+/g, ' ');
  if (!codeSchema.safeParse(code).success) {
    throw createCodesError(
      `line ${lineNumber} must be at most ${MAX_VOUCHER_CODE_LENGTH} printable characters`,
    );
  }
  return code;
}

/**
 * Reads pasted codes, one per line. Duplicates are kept, for the database to count and skip.
 *
 * @throws {ValidationError} Names the first line that is not a single code.
 */
export function parseVoucherCodes(text) {
  const codes = text
    .split(LINE_BREAK)
    .map((line, index) => parseCodeLine(line, index + 1))
    .filter((code) => code !== '');
  if (codes.length === 0 || codes.length > MAX_VOUCHER_CODES_PER_PASTE) {
    throw createCodesError(
      `must hold 1 to ${MAX_VOUCHER_CODES_PER_PASTE} codes; received ${codes.length}`,
    );
  }
  return codes;
}

const partnerFields = {
  name: createTextSchema({ minLength: 2, maxLength: 60 }),
  description: createTextSchema({ minLength: 2, maxLength: 140 }),
  address: createTextSchema({ maxLength: 200 }),
  pointsCost: pointsCostSchema,
  isActive: z.boolean(),
};

export const createPartnerSchema = z.object({
  ...partnerFields,
  address: partnerFields.address.default(''),
  isActive: partnerFields.isActive.default(true),
});

export const updatePartnerSchema = z.object(partnerFields).partial();

const partnerTermsSchema = z.object({
  id: idSchema,
  name: z.string(),
  description: z.string().describe('What one voucher gives, such as "2 hours free"'),
  address: z.string(),
  pointsCost: z.int(),
});

export const partnerSchema = partnerTermsSchema.extend({ isSoldOut: z.boolean() });

export const staffPartnerSchema = partnerTermsSchema.extend({
  isActive: z.boolean(),
  availableCodeCount: z.int(),
  redeemedCodeCount: z.int(),
});

export const addCodesSchema = z.object({ codes: z.string().describe('One code per line') });
export const addedCodesSchema = z.object({ addedCount: z.int(), duplicateCount: z.int() });
export const removedCodesSchema = z.object({ removedCount: z.int() });

export const redeemVoucherSchema = z.object({
  partnerId: idSchema,
  expectedPointsCost: pointsCostSchema.optional(),
});

export const voucherSchema = partnerTermsSchema.omit({ name: true }).extend({
  userId: idSchema,
  partnerName: z.string(),
  code: z.string(),
  redeemedAt: timestampSchema,
});
