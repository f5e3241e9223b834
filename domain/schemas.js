import * as z from 'zod';

// PostgreSQL cannot store NUL, and an unpaired surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;

/** Trimmed text whose length limits count code points, so that an emoji is one character. */
export function createTextSchema({ minLength = 0, maxLength }) {
  return z
    .string()
    .trim()
    .check(({ value: input, issues }) => {
      const length = [...input].length;
      if (UNSTORABLE_CHARACTER.test(input)) {
        issues.push({ code: 'custom', input, message: 'must not contain NUL or a lone surrogate' });
      } else if (length < minLength) {
        issues.push({
          code: 'too_small',
          origin: 'string',
          minimum: minLength,
          inclusive: true,
          input,
        });
      } else if (length > maxLength) {
        issues.push({
          code: 'too_big',
          origin: 'string',
          maximum: maxLength,
          inclusive: true,
          input,
        });
      }
    })
    .meta({ minLength, maxLength });
}

// PostgreSQL prints a uuid in lower case, and services compare ids as strings.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const timestampSchema = z.iso.datetime({ offset: true });

// Squaring a number as small as 1e-200 is an underflow error in PostgreSQL.
function flushToZero(degrees) {
  return Math.abs(degrees) < Number.EPSILON ? 0 : degrees;
}

const latitudeSchema = z.number().min(-90).max(90).overwrite(flushToZero);
const longitudeSchema = z.number().min(-180).max(180).overwrite(flushToZero);
export const coordinatesSchema = z.object({ lat: latitudeSchema, lng: longitudeSchema });
export const positionSchema = coordinatesSchema.extend({
  accuracyMeters: z.number().nonnegative().nullish(),
});

const numberListSchema = z
  .string()
  .transform((text) => text.split(',').map((part) => (part.trim() === '' ? NaN : Number(part))));

/** Parses the query value `lat,lng`. */
export const coordinatesQuerySchema = numberListSchema
  .pipe(z.tuple([latitudeSchema, longitudeSchema]))
  .transform(([lat, lng]) => ({ lat, lng }))
  .meta({ description: 'lat,lng', example: '39.9612,-82.9988' });

/** Parses the query value `west,south,east,north`. `west > east` crosses the antimeridian. */
export const bboxQuerySchema = numberListSchema
  .pipe(z.tuple([longitudeSchema, latitudeSchema, longitudeSchema, latitudeSchema]))
  .refine(([, south, , north]) => south <= north, 'south must not exceed north')
  .transform(([west, south, east, north]) => ({ west, south, east, north }))
  .meta({ description: 'west,south,east,north', example: '-83.01,39.95,-82.99,39.97' });

/** `cursor` is the `sequence` of the last row of the previous page. */
export const pageQuerySchema = z.object({
  cursor: z.coerce.number().int().positive().optional(),
  limit: z.coerce.number().int().min(1).max(100).default(50),
});

export function createListSchema(itemSchema) {
  return z.object({ items: z.array(itemSchema), nextCursor: z.string().nullable() });
}
