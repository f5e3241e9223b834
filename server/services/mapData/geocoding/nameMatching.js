import { LRUCache } from 'lru-cache';
import { COSTS } from './costs.js';
import { listPhrases, splitWords } from './words.js';

const MAX_PHRASE_WORDS = 4;
const MIN_TYPO_LENGTH = 4;
const MIN_PREFIX_WITH_TYPO_LENGTH = 6;
// A pair of phrases is chosen over another when it covers this many more letters per unit of cost.
const LETTERS_PER_COST = 2;

/** A query or a name, in the form that `matchName` takes. */
export function createPhraseList(words) {
  return { words, phrases: listPhrases(words, MAX_PHRASE_WORDS) };
}

// Each keystroke of a search ranks nearly the same names again.
const parsedNames = new LRUCache({
  max: 10_000,
  memoMethod: (name) => createPhraseList(splitWords(name)),
});

/** Whether one inserted, deleted, replaced or swapped letter turns `typed` into `expected`. */
function differsByOneTypo(typed, expected) {
  if (expected.length < MIN_TYPO_LENGTH || Math.abs(typed.length - expected.length) > 1)
    return false;
  let index = 0;
  while (index < typed.length && typed[index] === expected[index]) index += 1;
  const typedRest = typed.slice(index);
  const expectedRest = expected.slice(index);
  const isOneEdit =
    typedRest.slice(1) === expectedRest ||
    typedRest === expectedRest.slice(1) ||
    typedRest.slice(1) === expectedRest.slice(1) ||
    typedRest === expectedRest[1] + expectedRest[0] + expectedRest.slice(2);
  // 6th Avenue is not a misspelling of 5th Avenue.
  return isOneEdit && typed.replace(/\D/g, '') === expected.replace(/\D/g, '');
}

/** The cost of reading the phrase `typed` as the phrase `expected`, or null when they are unlike. */
function comparePhrases(typed, expected) {
  if (typed.original === expected.original) return 0;
  if (typed.text === expected.text) {
    return typed.original === typed.text ? COSTS.omittedAccent : COSTS.differentSpelling;
  }
  if (typed.short === expected.short) return COSTS.abbreviation;

  const { length } = typed.text;
  const reachesLastWord = length > expected.lastWordOffset;
  if (reachesLastWord && expected.text.startsWith(typed.text)) return COSTS.prefix;
  if (differsByOneTypo(typed.text, expected.text)) return COSTS.typo;
  if (differsByOneTypo(typed.short, expected.short)) return COSTS.typo + COSTS.differentSpelling;
  const isLongPrefix =
    reachesLastWord && length >= MIN_PREFIX_WITH_TYPO_LENGTH && length < expected.text.length;
  const hasTypo =
    isLongPrefix &&
    [length - 1, length, length + 1].some((end) =>
      differsByOneTypo(typed.text, expected.text.slice(0, end)),
    );
  return hasTypo ? COSTS.prefixWithTypo : null;
}

export function overlapsAny(range, ranges) {
  return ranges.some((other) => range.start < other.end && other.start < range.end);
}

export function isCovered(index, ranges) {
  return ranges.some(({ start, end }) => start <= index && index < end);
}

/** Pairs phrases of the query with phrases of the name, best pair first, using each word once. */
function pairPhrases(typedPhrases, namePhrases) {
  const candidates = [];
  for (const typed of typedPhrases) {
    for (const expected of namePhrases) {
      const cost = comparePhrases(typed, expected);
      if (cost !== null)
        candidates.push({
          typed,
          expected,
          cost,
          gain: typed.text.length - cost * LETTERS_PER_COST,
        });
    }
  }

  const pairs = [];
  for (const candidate of candidates.sort((first, second) => second.gain - first.gain)) {
    const isTaken = pairs.some(
      ({ typed, expected }) =>
        overlapsAny(candidate.typed, [typed]) || overlapsAny(candidate.expected, [expected]),
    );
    if (!isTaken) pairs.push(candidate);
  }
  return pairs.sort((first, second) => first.expected.start - second.expected.start);
}

function sumCosts(items, getCost) {
  return items.reduce((sum, item) => sum + getCost(item), 0);
}

function getOmissionCost(word) {
  return word.isGeneric ? COSTS.omittedGenericWord : COSTS.omittedWord;
}

/**
 * Finds `name` among the query's words.
 *
 * @param {object} query The result of `createPhraseList`.
 * @param {object[]} [usedRanges] Ranges of the query's words that already have another meaning.
 * @returns {{ cost: number, ranges: object[], isComplete: boolean } | null} `ranges` are the query's
 *   words that the name explains. `isComplete` means that only generic words were left out.
 */
export function matchName(query, name, usedRanges = []) {
  const { words, phrases } = parsedNames.memo(name);
  const pairs = pairPhrases(
    query.phrases.filter((phrase) => !overlapsAny(phrase, usedRanges)),
    phrases,
  );
  if (pairs.length === 0) return null;

  const nameRanges = pairs.map((pair) => pair.expected);
  const lastPair = pairs.at(-1);
  const skippedWords = words
    .slice(0, lastPair.expected.end)
    .filter((word, index) => !isCovered(index, nameRanges));
  const endingWords = words.slice(lastPair.expected.end);
  // A half-typed name costs the same however much of it remains to be typed.
  const endingCost =
    lastPair.cost === COSTS.prefix
      ? 0
      : Math.min(sumCosts(endingWords, getOmissionCost), COSTS.omittedEnding);
  const isReordered = pairs.some(
    (pair, index) => index > 0 && pair.typed.start < pairs[index - 1].typed.start,
  );

  return {
    cost:
      sumCosts(pairs, (pair) => pair.cost) +
      sumCosts(skippedWords, getOmissionCost) +
      endingCost +
      (isReordered ? COSTS.reorderedWords : 0),
    ranges: pairs.map((pair) => pair.typed),
    isComplete: [...skippedWords, ...endingWords].every((word) => word.isGeneric),
  };
}
