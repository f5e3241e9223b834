import { LRUCache } from 'lru-cache';
import { sumBy } from '../../collections.js';
import { COSTS } from './costs.js';
import { comparePhrases } from './spelling.js';
import { countLetters, listPhrases, splitWords } from './words.js';

const MAX_PHRASE_WORDS = 4;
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
      if (cost !== null) {
        candidates.push({
          typed,
          expected,
          cost,
          gain: typed.text.length - cost * LETTERS_PER_COST,
        });
      }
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

function getOmittedWordCost(word) {
  return word.isGeneric ? COSTS.omittedGenericWord : COSTS.omittedWord;
}

/** The `cost` of the parts of a name that `pairs` leave out, and its `untypedShare` if half typed. */
function measureOmission(words, pairs) {
  const nameRanges = pairs.map((pair) => pair.expected);
  const lastPair = pairs.at(-1);
  const skippedWords = words
    .slice(0, lastPair.expected.end)
    .filter((word, index) => !isCovered(index, nameRanges));
  const skippedCost = sumBy(skippedWords, getOmittedWordCost);
  const endingCost = sumBy(words.slice(lastPair.expected.end), getOmittedWordCost);
  const endsMidWord = lastPair.cost === COSTS.prefix;
  if (!endsMidWord && endingCost < COSTS.prefix) {
    return { cost: skippedCost + endingCost, untypedShare: 0 };
  }

  // The name is half typed, which costs `prefix` once.
  const typedShare = countLetters(pairs.map((pair) => pair.typed)) / countLetters(words);
  return { cost: skippedCost + (endsMidWord ? 0 : COSTS.prefix), untypedShare: 1 - typedShare };
}

/** Whether `ranges` hold every word that is not generic or, in a name with none, most of the words. */
function coversDistinctivePart(words, ranges) {
  const omittedWords = words.filter((word, index) => !isCovered(index, ranges));
  if (words.every((word) => word.isGeneric)) return omittedWords.length < words.length / 2;
  return omittedWords.every((word) => word.isGeneric);
}

/**
 * Finds `name` among the query's words.
 *
 * @param {object} query The result of `createPhraseList`.
 * @param {object[]} [usedRanges] Ranges of the query's words that already have another meaning.
 * @returns {{ cost: number, untypedShare: number, ranges: object[], isComplete: boolean } | null}
 *   `ranges` are the query's words that the name explains. `isComplete` means that the query has all
 *   of the name that matters, in order.
 */
export function matchName(query, name, usedRanges = []) {
  const { words, phrases } = parsedNames.memo(name);
  const pairs = pairPhrases(
    query.phrases.filter((phrase) => !overlapsAny(phrase, usedRanges)),
    phrases,
  );
  if (pairs.length === 0) return null;

  const nameRanges = pairs.map((pair) => pair.expected);
  const isReordered = pairs.some(
    (pair, index) => index > 0 && pair.typed.start < pairs[index - 1].typed.start,
  );
  // Only the last word can be half typed. An earlier prefix is an unusual abbreviation.
  const lastTypedEnd = Math.max(...pairs.map((pair) => pair.typed.end));
  const shortenedPairs = pairs.filter(
    (pair) => pair.cost === COSTS.prefix && pair.typed.end < lastTypedEnd,
  );
  const respacedPairs = pairs.filter(
    ({ typed, expected }) => typed.end - typed.start !== expected.end - expected.start,
  );
  const omission = measureOmission(words, pairs);
  return {
    untypedShare: omission.untypedShare,
    cost:
      sumBy(pairs, (pair) => pair.cost) +
      shortenedPairs.length * COSTS.shortenedInnerWord +
      respacedPairs.length * COSTS.differentSpacing +
      omission.cost +
      (isReordered ? COSTS.reorderedWords : 0),
    ranges: pairs.map((pair) => pair.typed),
    isComplete: !isReordered && coversDistinctivePart(words, nameRanges),
  };
}
