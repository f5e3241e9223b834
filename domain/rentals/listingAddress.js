// Digits with their suffix, as in 12, 12B, 12bis and 12-14. The 5th of "5th Avenue" is a name.
const NUMBER =
  /#?(?<!\p{N})(?!\d+(?:st|nd|rd|th)\b)\p{N}[\p{N}\p{L}/⁄–-]*(?: (?:\p{L}|bis|ter)(?!\S))?/iu;
const NUMBER_WORD = [
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve',
  '(?:thir|four|fif|six|seven|eigh|nine)teen',
  '(?:twen|thir|for|fif|six|seven|eigh|nine)ty',
  '(?:hundred|thousand)(?: and)?',
].join('|');
const NUMBER_IN_WORDS = `(?:(?:${NUMBER_WORD})(?:[ -]|$))+`;
const LEADING_NUMBER_IN_WORDS = new RegExp(`^${NUMBER_IN_WORDS}`, 'i');
const NUMBER_LABEL = '(?:no|nr|number|apt|apartment|unit|suite|flat)';
const NUMBER_LABELS = new RegExp(
  `\\b${NUMBER_LABEL}\\b\\.? ?(?=[#\\d]|[a-z]\\b)(?:[a-z]\\b)?`,
  'gi',
);
// After one of these, a number is a quantity or a name, even when it equals the house number.
const QUANTITY_SUFFIX =
  '(?:st|nd|rd|th|[ -]?(?:am|pm|h|hours?|mins?|minutes?|m|met(?:er|re)s?|ft|feet|cars?|vehicles?|spaces?|spots?|blocks?))\\b';

/** NFKC turns full-width digits and fractions into plain ones. */
function normalizeAddress(address) {
  return address
    .normalize('NFKC')
    .replace(/[^\S\n]+/g, ' ')
    .trim();
}

/** The runs of text around the numbers in each comma-separated part of `address`. */
function splitAtNumbers(address) {
  return normalizeAddress(address)
    .split(/[,;\n]/)
    .map((part) =>
      part
        .replace(NUMBER_LABELS, '')
        .trim()
        .replace(LEADING_NUMBER_IN_WORDS, '0 ')
        .split(NUMBER)
        .map((run) => run.replace(/^[^\p{L}\p{N}]+/u, '').trim()),
    );
}

/**
 * The street in a typed address: the text beside its first number. An address without a number
 * gives an empty string, because any part of it could be the name of the house.
 */
export function extractStreetName(address) {
  const parts = splitAtNumbers(address);
  const numberedIndex = parts.findIndex((runs) => runs.length > 1);
  if (numberedIndex === -1) return '';
  const candidates = parts
    .slice(numberedIndex)
    .flatMap(([beforeNumber, afterNumber, ...otherRuns]) => [
      afterNumber,
      beforeNumber,
      ...otherRuns,
    ]);
  return candidates.find(Boolean) ?? '';
}

function createHouseNumberPatterns(address) {
  const text = normalizeAddress(address);
  // Each number of the address, unless it is part of a longer number, a time, a price or "24/7".
  const patterns = (text.match(/\p{N}+/gu) ?? []).map(
    (digits) =>
      `(?<!\\d[:.,]?|[$€£¥])${digits}(?![:.,]?\\d|/7\\b|${QUANTITY_SUFFIX})(?<!24/7)(?:[a-z]\\b)?`,
  );
  const [words] = text.match(LEADING_NUMBER_IN_WORDS) ?? [];
  if (words) patterns.push(`\\b${words.trim()}\\b(?!${QUANTITY_SUFFIX})`);
  // Any number, in digits or words, that comes directly before the street.
  const [, streetWord] = text.replace(LEADING_NUMBER_IN_WORDS, '0 ').match(/\d\w* (\p{L}+)/u) ?? [];
  if (streetWord) patterns.push(`\\b(?:\\d+ |${NUMBER_IN_WORDS})(?=${streetWord}(?!\\w))`);

  return patterns.map(
    (pattern) => new RegExp(`(?:\\b${NUMBER_LABEL}\\.? ?|#)?(${pattern})[ ,/-]*`, 'gi'),
  );
}

/** The first number in `text` that gives away `address`, or undefined. */
export function findHouseNumber(text, address) {
  return createHouseNumberPatterns(address)
    .map((pattern) => pattern.exec(text.normalize('NFKC'))?.[1].trim())
    .find(Boolean);
}

/** Makes a title or rules safe for the public by removing each number that gives away `address`. */
export function removeHouseNumber(text, address) {
  if (!findHouseNumber(text, address)) return text;
  return createHouseNumberPatterns(address)
    .reduce((remainder, pattern) => remainder.replace(pattern, ''), text.normalize('NFKC'))
    .trim();
}
