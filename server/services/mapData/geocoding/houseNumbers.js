import { NUMBER_SUFFIXES } from './vocabulary.js';
import { hasDigit, splitWords } from './words.js';

const MAX_NUMBER_WORDS = 4;
const MAX_NUMBER_PART_LENGTH = 6;
// Such as 00-950, 114 55 or 100-0005.
const TWO_PART_POSTCODE = /^(\d{2} \d{3}|\d{3} \d{2}|\d{3} \d{4})$/;

/** The same key for "12a", "12 A" and "12-a", and for "12/3" and "12-3". */
function createNumberKey(words) {
  return (
    words
      .map((word) => word.text)
      .join('-')
      .replace(/(?<=[a-z])-(?=[a-z])/g, '')
      .replace(/(?<=\d)(?=[a-z])|(?<=[a-z])(?=\d)/g, '-')
      .replace(/^0+(?=\d)/, '')
      // The Dutch address register writes "bis" as "BS".
      .replace('-bis', '-bs')
  );
}

/**
 * One street's addresses by number key. A list such as "12;14" gives an entry for each number. Of
 * the elements that share a number, such as a building and its shops, the first is kept.
 */
export function indexByHouseNumber(addresses) {
  const addressesByKey = new Map();
  for (const { houseNumber: numberList, lat, lng } of addresses) {
    for (const houseNumber of numberList.split(/\s*[;,]\s*/)) {
      const key = createNumberKey(splitWords(houseNumber));
      if (key && !addressesByKey.has(key)) addressesByKey.set(key, { houseNumber, lat, lng });
    }
  }
  return addressesByKey;
}

/** Whether the word at `index` continues a house number, as in "12 b" or "12/3". */
function isNumberSuffix(words, index) {
  const [previousWord, word, nextWord] = [words[index - 1], words[index], words[index + 1]];
  if (!word || !previousWord || !hasDigit(previousWord.text)) return false;
  if (word.clauseIndex !== previousWord.clauseIndex) return false;
  if (nextWord && TWO_PART_POSTCODE.test(`${word.text} ${nextWord.text}`)) return false;
  return /^(\d{1,3}|[a-z])$/.test(word.text) || NUMBER_SUFFIXES.includes(word.text);
}

/** Every run of a query's words that could be a house number: earliest first, then longest first. */
export function listNumberCandidates(words) {
  const candidates = [];
  for (let start = 0; start < words.length; start += 1) {
    for (let end = Math.min(start + MAX_NUMBER_WORDS, words.length); end > start; end -= 1) {
      const run = words.slice(start, end);
      const isPlausible =
        run.some((word) => hasDigit(word.text)) &&
        run.every(
          (word) =>
            word.clauseIndex === run[0].clauseIndex &&
            (hasDigit(word.text) || word.text.length <= MAX_NUMBER_PART_LENGTH),
        );
      if (!isPlausible) continue;
      candidates.push({
        start,
        end,
        key: createNumberKey(run),
        isSuffix: isNumberSuffix(words, start),
        hasSuffix: isNumberSuffix(words, end),
      });
    }
  }
  return candidates;
}
