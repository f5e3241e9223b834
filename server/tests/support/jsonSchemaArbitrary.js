import fc from 'fast-check';

const MALFORMED_VALUES = [
  null,
  '',
  ' ',
  '\0',
  '\ud800',
  '%',
  "'; --",
  '🚗'.repeat(600),
  -1,
  0.5,
  2 ** 31,
  1e308,
  true,
  [],
  {},
  '0000-00-00',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:55:00Z',
];

function createStringArbitrary(schema, knownIds) {
  const dates = fc.date({ noInvalidDate: true, min: new Date(0), max: new Date('2100-01-01') });
  if (schema.example) return fc.constant(schema.example);
  if (schema.format === 'uuid') return fc.constantFrom(...knownIds);
  if (schema.format === 'date-time') return dates.map((date) => date.toISOString());
  if (schema.format === 'date') return dates.map((date) => date.toISOString().slice(0, 10));
  if (schema.pattern) return fc.stringMatching(new RegExp(schema.pattern));
  return fc.string({ unit: 'grapheme', minLength: schema.minLength, maxLength: schema.maxLength });
}

function createValidArbitrary(schema, knownIds) {
  function createChild(childSchema) {
    return createJsonArbitrary(childSchema, knownIds);
  }

  if (schema.enum) return fc.constantFrom(...schema.enum);
  if (schema.anyOf ?? schema.oneOf) {
    return fc.oneof(...(schema.anyOf ?? schema.oneOf).map(createChild));
  }
  if (schema.prefixItems) return fc.tuple(...schema.prefixItems.map(createChild));

  const range = { min: schema.minimum, max: schema.maximum };
  const properties = Object.entries(schema.properties ?? {}).map(([name, child]) => [
    name,
    createChild(child),
  ]);
  switch ([schema.type].flat()[0]) {
    case 'object':
      return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
    case 'array':
      return fc.array(createChild(schema.items), { minLength: schema.minItems, maxLength: 2 });
    case 'integer':
      return fc.integer({ min: range.min ?? 0, max: range.max ?? Number.MAX_SAFE_INTEGER });
    case 'number':
      return fc.double({ ...range, noNaN: true });
    case 'boolean':
      return fc.boolean();
    default:
      return createStringArbitrary(schema, knownIds);
  }
}

/** Values of a JSON Schema, in which about one part in twelve is replaced by a malformed value. */
export function createJsonArbitrary(schema, knownIds) {
  return fc.oneof(
    { arbitrary: createValidArbitrary(schema, knownIds), weight: 11 },
    { arbitrary: fc.constantFrom(...MALFORMED_VALUES), weight: 1 },
  );
}
