// Digits with their suffix, as in 12, 12B, 12bis and 12-14. The 5th of "5th Avenue" is a name.
const NUMBER =
  /#?(?<!\p{N})(?!\d+(?:st|nd|rd|th)\b)\p{N}[\p{N}\p{L}/⁄–-]*(?: (?:\p{L}|bis|ter)(?!\S))?/iu;
const NUMBER_WORD = [
  'one|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve',
  '(?:thir|four|fif|six|seven|eigh|nine)teen',
  '(?:twen|thir|for|fif|six|seven|eigh|nine)ty',
  '(?:hundred|thousand)(?: and)?',
].join('|');
const LEADING_NUMBER_IN_WORDS = new RegExp(`^(?:(?:${NUMBER_WORD})(?:[ -]|$))+`, 'i');
const NUMBER_LABELS =
  /\b(?:no|nr|number|apt|apartment|unit|suite|flat)\b\.? ?(?=[#\d]|[a-z]\b)(?:[a-z]\b)?/gi;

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

/** Punctuation counts as a word, so that no phrase spans two sentences. */
function splitWords(text) {
  return (
    text
      .normalize('NFKC')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+|\S/gu) ?? []
  );
}

/** The last number before the street, or else the first one after it. */
function extractHouseNumber(addressWords, streetWords) {
  const streetIndex = addressWords.indexOf(streetWords[0]);
  const wordsBeforeStreet = addressWords.slice(0, streetIndex).reverse();
  return [...wordsBeforeStreet, ...addressWords].find((word) => /^\d/.test(word));
}

/**
 * The number of `address` that `text` gives as a house number: beside the street's name, or after
 * "No.", "number" or "house". Undefined for a mere quantity, such as "2 hour limit" at 2 Elm Street.
 */
export function findHouseNumber(text, address) {
  const streetWords = splitWords(extractStreetName(address));
  const number = extractHouseNumber(splitWords(address), streetWords);
  const phrases = [
    `${number} ${streetWords[0]}`,
    `${streetWords.join(' ')} ${number}`,
    `no . ${number}`,
    `number ${number}`,
    `house ${number}`,
  ];
  const paddedText = ` ${splitWords(text).join(' ')} `;
  return phrases.some((phrase) => paddedText.includes(` ${phrase} `)) ? number : undefined;
}
