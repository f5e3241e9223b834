import { ValidationError } from '@curbloop/domain/errors.js';

const MAX_REPORTED_ISSUES = 5;
const MAX_REPORTED_VALUE_LENGTH = 60;

function describeValue(value) {
  if (Array.isArray(value)) return `an array of length ${value.length}`;
  if (typeof value === 'object' && value !== null) return 'an object';
  if (typeof value === 'string') return JSON.stringify(value.slice(0, MAX_REPORTED_VALUE_LENGTH));
  return String(value);
}

// zod's own message for this issue also describes the value, which would then appear twice.
function describeTypeIssue({ code, expected }) {
  return code === 'invalid_type' ? `expected ${expected}` : undefined;
}

/**
 * Parses one part of a request. A part that has no schema is not passed to the handler.
 *
 * @throws {ValidationError} Names each invalid field and its value.
 */
export function parseInput(schema, value, partName) {
  if (!schema) return undefined;
  const result = schema.safeParse(value, { reportInput: true, error: describeTypeIssue });
  if (result.success) return result.data;

  const descriptions = result.error.issues
    .slice(0, MAX_REPORTED_ISSUES)
    .map(
      ({ path, message, input }) =>
        `${path.join('.') || partName}: ${message}; received ${describeValue(input)}`,
    );
  throw new ValidationError(descriptions.join('. '));
}
